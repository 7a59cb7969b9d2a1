import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Attendee, useAttendeeCheckIn } from '../../api/schedule';
import { useStaff } from '../../api/staffContext';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { playSuccessHaptics } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';
import { formatTime } from '../../utils/clubTime';
import { ReservedMemberRow } from '../common/ReservedMemberRow';

export function AttendeeRow({ attendee }: { attendee: Attendee }): ReactNode {
  const { club } = useStaff();
  const { memberName, checkedInAt, canCheckIn, canUndoCheckIn } = attendee;
  const checkIn = useAttendeeCheckIn(attendee.id);
  // The check mark takes the place of "Check in", so a double tap must not undo by itself.
  const [isUndoShown, setIsUndoShown] = useState(false);

  const setCheckIn = async (isCheckedIn: boolean): Promise<void> => {
    const result = await checkIn.run(isCheckedIn);
    if (!result.ok) return;
    playSuccessHaptics();
    setIsUndoShown(false);
  };

  const checkMark = <Icon name="check-circle" size={28} color="success" />;
  return (
    <View style={styles.row}>
      <ReservedMemberRow
        member={attendee}
        note={checkedInAt && `Checked in ${formatTime(checkedInAt, club.timezone)}`}
        hideChevron={canCheckIn || checkedInAt !== null}
        style={styles.member}
      />
      {canCheckIn && (
        <Button
          compact
          variant="secondary"
          label="Check in"
          accessibilityLabel={`Check in ${memberName}`}
          loading={checkIn.isPending}
          onPress={() => setCheckIn(true)}
          style={styles.button}
        />
      )}
      {canUndoCheckIn && isUndoShown && (
        <Button
          compact
          destructive
          variant="secondary"
          label="Undo"
          accessibilityLabel={`Undo check-in for ${memberName}`}
          loading={checkIn.isPending}
          onPress={() => setCheckIn(false)}
        />
      )}
      {canUndoCheckIn ? (
        <Touchable
          aria-label={`${memberName} is checked in`}
          aria-expanded={isUndoShown}
          accessibilityHint="Shows the undo button"
          onPress={() => setIsUndoShown(!isUndoShown)}
          style={styles.checkMark}
        >
          {checkMark}
        </Touchable>
      ) : (
        checkedInAt && <View style={styles.checkMark}>{checkMark}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  member: { flex: 1, paddingRight: spacing.sm },
  button: { marginRight: spacing.rowPadding },
  checkMark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
