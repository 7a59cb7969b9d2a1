import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemberNote } from '../../api/memberNotes';
import type { MemberProfile } from '../../api/members';
import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ValueRow } from '../../components/ListRow';
import { spacing } from '../../theme';
import { AccountActionRow } from './actions/AccountActionRow';
import { AccountActionsSheet } from './actions/AccountActionsSheet';
import { CheckInRow, UpcomingBookingRow } from './ActivityRows';
import { MemberSummary } from './MemberSummary';
import { AddNoteSheet } from './notes/AddNoteSheet';
import { NoteOptionsSheet } from './notes/NoteOptionsSheet';
import { NoteRow } from './notes/NoteRow';
import { ProfileSection } from './ProfileSection';
import { useClubTime } from './useClubTime';

export function ProfileContent({ member }: { member: MemberProfile }): ReactNode {
  const navigation = useNavigation();
  const { hasPermission } = useStaff();
  const { timezoneLabel } = useClubTime(member.homeClubId);
  const [openSheet, setOpenSheet] = useState<'addNote' | 'accountActions' | null>(null);
  const [selectedNote, setSelectedNote] = useState<MemberNote | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <MemberSummary member={member} />
      <View style={styles.buttons}>
        {hasPermission('notes.write') && (
          <Button
            compact
            icon="note-plus-outline"
            label="Add note"
            onPress={() => setOpenSheet('addNote')}
            style={styles.button}
          />
        )}
        {member.allowedActions.length > 0 && (
          <Button
            compact
            variant="secondary"
            icon="tune-variant"
            label="Account actions"
            onPress={() => setOpenSheet('accountActions')}
            style={styles.button}
          />
        )}
      </View>

      <View style={styles.sections}>
        <ProfileSection
          title="Notes"
          empty={{ icon: 'note-outline', title: 'No notes yet' }}
          fullList={{
            count: member.noteCount,
            onOpen: () => navigation.navigate('MemberNotes', { memberId: member.id }),
          }}
        >
          {member.notes.map((note) => (
            <NoteRow
              key={note.id}
              note={note}
              clubId={member.homeClubId}
              onOpenOptions={setSelectedNote}
            />
          ))}
        </ProfileSection>
        <ProfileSection
          title="Upcoming bookings"
          empty={{ icon: 'calendar-blank-outline', title: 'Nothing booked' }}
        >
          {member.upcomingBookings.map((booking) => (
            <UpcomingBookingRow key={booking.id} booking={booking} />
          ))}
        </ProfileSection>
        <ProfileSection
          title="Recent check-ins"
          empty={{ icon: 'exit-to-app', title: 'No check-ins yet' }}
        >
          {member.recentCheckIns.map((checkIn) => (
            <CheckInRow key={checkIn.id} checkIn={checkIn} />
          ))}
        </ProfileSection>
        <ProfileSection
          title="Account history"
          empty={{ icon: 'history', title: 'No account actions yet' }}
          fullList={{
            count: member.accountActionCount,
            onOpen: () => navigation.navigate('AccountHistory', { memberId: member.id }),
          }}
        >
          {member.accountActions.map((action) => (
            <AccountActionRow key={action.id} action={action} member={member} />
          ))}
        </ProfileSection>
        <ProfileSection
          title="Contact"
          empty={{ icon: 'phone-off-outline', title: 'No phone number or email address' }}
        >
          {member.phone ? <ValueRow label="Phone" value={member.phone} /> : null}
          {member.email ? <ValueRow label="Email" value={member.email} /> : null}
        </ProfileSection>
      </View>
      {timezoneLabel && (
        <AppText variant="detail" color="tertiary" centered>
          Times at {member.homeClubName} are {timezoneLabel}.
        </AppText>
      )}

      {openSheet === 'addNote' && <AddNoteSheet member={member} onClose={closeSheet} />}
      {openSheet === 'accountActions' && (
        <AccountActionsSheet member={member} onClose={closeSheet} />
      )}
      {selectedNote && (
        <NoteOptionsSheet note={selectedNote} onClose={() => setSelectedNote(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 160 },
  sections: { gap: spacing.sm, marginTop: -spacing.xs },
});
