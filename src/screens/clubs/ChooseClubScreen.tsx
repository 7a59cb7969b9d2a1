import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Club } from '../../api/types';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/TextLink';
import { selectClub, signOut } from '../../session/lifecycle';
import { spacing } from '../../theme';
import { Screen } from '../common/Screen';
import { ClubList } from './ClubList';

/** The Club Picker that follows sign-in. */
export function ChooseClubScreen({ clubs }: { clubs: Club[] }): ReactNode {
  return (
    <Screen
      header={
        <View style={styles.header}>
          <TextLink label="Sign out" onPress={signOut} style={styles.signOut} />
          <AppText variant="title" role="heading">
            Choose your club
          </AppText>
          <AppText color="secondary">You can switch at any time from Home.</AppText>
        </View>
      }
    >
      <ClubList clubs={clubs} onSelect={selectClub} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: 2, paddingBottom: spacing.sm },
  signOut: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
