import { type ReactNode, useState } from 'react';

import { type MemberNote, useMemberNotes } from '../../api/memberNotes';
import { useMemberProfile } from '../../api/members';
import { useStaff } from '../../api/staffContext';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { QueryList } from '../common/QueryList';
import { Screen } from '../common/Screen';
import { AddNoteSheet } from './notes/AddNoteSheet';
import { NoteOptionsSheet } from './notes/NoteOptionsSheet';
import { NoteRow } from './notes/NoteRow';
import { useClubTime } from './useClubTime';

export function MemberNotesScreen({
  navigation,
  route,
}: StackScreenProps<'MemberNotes'>): ReactNode {
  const { hasPermission } = useStaff();
  const { data: member } = useMemberProfile(route.params.memberId);
  const notes = useMemberNotes(route.params.memberId);
  const { timezoneLabel } = useClubTime(member?.homeClubId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedNote, setSelectedNote] = useState<MemberNote | null>(null);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notes"
          subtitle={joinDetails(member?.name, timezoneLabel)}
          onBack={navigation.goBack}
        >
          {hasPermission('notes.write') && (
            <IconButton
              variant="primary"
              icon="plus"
              label="Add note"
              onPress={() => setIsAdding(true)}
            />
          )}
        </ScreenHeader>
      }
    >
      <QueryList
        query={notes}
        subject="the notes"
        getItems={(items) => items}
        renderItem={({ item }) => (
          <Card padded={false}>
            <NoteRow note={item} clubId={member?.homeClubId} onOpenOptions={setSelectedNote} />
          </Card>
        )}
        empty={<EmptyState icon="note-outline" title="No notes yet" />}
      />
      {isAdding && member && <AddNoteSheet member={member} onClose={() => setIsAdding(false)} />}
      {selectedNote && (
        <NoteOptionsSheet note={selectedNote} onClose={() => setSelectedNote(null)} />
      )}
    </Screen>
  );
}
