import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { sendRequest } from './client';
import { MEMBERS_KEY } from './members';
import { getPagingOptions } from './paging';
import type { Schemas } from './types';
import { useWrite, type Write } from './useWrite';

export type MemberNote = Schemas['MemberNoteResponse'];
export type NoteCategory = Schemas['NoteCategory'];
export type NoteValues = Pick<MemberNote, 'category' | 'body'>;

export function useMemberNotes(memberId: string): UseInfiniteQueryResult<MemberNote[]> {
  return useInfiniteQuery({
    queryKey: [...MEMBERS_KEY, 'notes', memberId],
    queryFn: ({ pageParam, signal }) =>
      sendRequest('get', '/members/{member_id}/notes', {
        path: { member_id: memberId },
        query: { cursor: pageParam },
        signal,
      }),
    ...getPagingOptions<MemberNote>(),
  });
}

export function useCreateNote(memberId: string): Write<NoteValues, MemberNote> {
  return useWrite({
    send: (values, id) =>
      sendRequest('post', '/members/{member_id}/notes', {
        path: { member_id: memberId },
        body: { id, ...values },
      }),
    invalidates: [MEMBERS_KEY],
  });
}

export function useUpdateNote(noteId: string): Write<NoteValues, MemberNote> {
  return useWrite({
    send: (body) => sendRequest('patch', '/notes/{note_id}', { path: { note_id: noteId }, body }),
    invalidates: [MEMBERS_KEY],
  });
}

export function useDeleteNote(noteId: string): Write<void, void> {
  return useWrite({
    send: () => sendRequest('delete', '/notes/{note_id}', { path: { note_id: noteId } }),
    invalidates: [MEMBERS_KEY],
  });
}
