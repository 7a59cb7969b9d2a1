import { type ReactNode, useEffect, useMemo, useRef } from 'react';

import { resetClubData, useMe } from '../api/me';
import { type Staff, StaffContext } from '../api/staffContext';
import type { StaffUser } from '../api/types';
import { ChooseClubScreen } from '../screens/clubs/ChooseClubScreen';
import { NoClubScreen } from '../screens/clubs/NoClubScreen';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { selectClub } from '../session/lifecycle';
import { useSessionSync } from '../session/useSessionSync';
import { type Session, useSessionStore } from '../store/session';
import { StaffNavigator } from './StaffNavigator';

function useResetOnAccessChange(user: StaffUser): void {
  const access = [user.role, user.permissions, user.clubs.map((club) => club.id)].join();
  const previousAccess = useRef(access);
  useEffect(() => {
    if (previousAccess.current !== access) void resetClubData();
    previousAccess.current = access;
  }, [access]);
}

function ClubGate({ user }: { user: StaffUser }): ReactNode {
  const activeClubId = useSessionStore((state) => state.activeClubId);
  const club =
    user.clubs.length === 1 ? user.clubs[0] : user.clubs.find(({ id }) => id === activeClubId);
  const staff = useMemo<Staff | undefined>(
    () => club && { user, club, hasPermission: (name) => user.permissions.includes(name) },
    [user, club],
  );

  useResetOnAccessChange(user);
  // Storing the only club keeps it active when a second one is assigned.
  useEffect(() => {
    if (club && club.id !== activeClubId) selectClub(club.id);
  }, [club, activeClubId]);

  if (user.clubs.length === 0) return <NoClubScreen />;
  if (!staff) return <ChooseClubScreen clubs={user.clubs} />;
  return (
    <StaffContext value={staff}>
      <StaffNavigator key={staff.club.id} />
    </StaffContext>
  );
}

export function SignedInRoot({ apiUrl, session }: { apiUrl: string; session: Session }): ReactNode {
  const me = useMe();
  useSessionSync(apiUrl, session);
  return me.data ? <ClubGate user={me.data} /> : <ProfileLoadingScreen query={me} />;
}
