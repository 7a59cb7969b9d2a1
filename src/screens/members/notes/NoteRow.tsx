import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemberNote } from '../../../api/memberNotes';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useClubTime } from '../useClubTime';
import { NOTE_CATEGORIES } from './categories';

interface NoteRowProps {
  note: MemberNote;
  /** The club whose timezone dates the note. */
  clubId: string | undefined;
  onOpenOptions: (note: MemberNote) => void;
}

export function NoteRow({ note, clubId, onOpenOptions }: NoteRowProps): ReactNode {
  const { formatInstant } = useClubTime(clubId);
  const isNarrow = useIsNarrow();
  const timestamp = joinDetails(formatInstant(note.createdAt), note.editedAt && 'Edited');
  const byline = joinDetails(note.authorName, timestamp);
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Badge {...NOTE_CATEGORIES[note.category]} />
        <AppText variant="caption" color="tertiary" style={styles.byline}>
          {isNarrow ? `${note.authorName}\n${timestamp}` : byline}
        </AppText>
        {(note.canEdit || note.canDelete) && (
          <View style={styles.options}>
            <IconButton
              variant="plain"
              icon="dots-horizontal"
              label={`Note options: ${byline}`}
              onPress={() => onOpenOptions(note)}
            />
          </View>
        )}
      </View>
      <AppText selectable>{note.body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.cardPadding, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  byline: { flex: 1 },
  options: { marginHorizontal: -spacing.sm },
});
