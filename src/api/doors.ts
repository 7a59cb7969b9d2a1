import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendRequest } from './client';
import { replaceCachedRow } from './replaceCachedRow';
import { useStaff } from './staffContext';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

export type Door = Schemas['DoorResponse'];
export type DoorMode = Schemas['DoorMode'];
export type UnlockCommand = Schemas['UnlockCommandResponse'];

// One second more than the server's deadline for the controller.
const UNLOCK_TIMEOUT_MS = 6000;

function getAffectedKeys({ clubId }: Door): string[][] {
  return [
    ['doors', clubId],
    ['accessEvents', clubId],
  ];
}

export function useDoors(): UseQueryResult<Door[]> {
  const { club } = useStaff();
  return useQuery({
    queryKey: ['doors', club.id],
    queryFn: ({ signal }) =>
      sendRequest('get', '/clubs/{club_id}/doors', { path: { club_id: club.id }, signal }),
    meta: { persist: true },
  });
}

/** A command that failed or timed out is a successful response: check its `status`. */
export function useUnlockDoor(door: Door): Write<void, UnlockCommand> {
  const { club } = useStaff();
  return useWrite({
    send: () =>
      sendRequest('post', '/doors/{door_id}/unlock', {
        path: { door_id: door.id },
        body: { clubId: club.id },
        timeout: UNLOCK_TIMEOUT_MS,
      }),
    invalidates: getAffectedKeys(door),
  });
}

export function useChangeDoorMode(door: Door): Write<DoorMode, void> {
  return useWrite({
    send: async (mode) => {
      const updatedDoor = await sendRequest('patch', '/doors/{door_id}/mode', {
        path: { door_id: door.id },
        body: { mode },
      });
      replaceCachedRow(['doors', door.clubId], updatedDoor);
    },
    invalidates: getAffectedKeys(door),
  });
}
