import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../api/staffContext';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTimezoneLabel } from '../../hooks/useClubClock';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useClockStore } from '../../store/clock';
import { spacing } from '../../theme';
import { getPartOfDay } from '../../utils/clubTime';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';

export function HomeHeader(): ReactNode {
  const navigation = useNavigation();
  const { user, club } = useStaff();
  const partOfDay = useClockStore(({ now }) => getPartOfDay(now, club.timezone));
  const isNarrow = useIsNarrow();
  const clubLabel = joinDetails(club.name, useTimezoneLabel() ?? club.city);
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Touchable
          aria-label={`${clubLabel}. Switch club`}
          onPress={() => navigation.navigate('ClubPicker')}
          style={styles.club}
        >
          <AppText
            variant="detail"
            weight="semibold"
            color="accentLight"
            numberOfLines={1}
            style={styles.clubLabel}
          >
            {clubLabel}
          </AppText>
          <Icon name="chevron-down" size={16} color="accentLight" />
        </Touchable>
        <AppText
          variant={isNarrow ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          style={!isNarrow && styles.greeting}
        >
          Good {partOfDay.toLowerCase()}, {getFirstName(user.name)}
        </AppText>
      </View>
      <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
        <Avatar name={user.name} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start' },
  // The bottom padding extends the touch target over the greeting.
  club: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingBottom: 26,
    marginBottom: -26,
  },
  clubLabel: { flexShrink: 1 },
  greeting: { fontSize: 26 },
});
