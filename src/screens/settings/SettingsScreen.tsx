import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaff } from '../../api/staffContext';
import type { Role } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow, ValueRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToday } from '../../hooks/useClubClock';
import type { StackScreenProps } from '../../navigation/routes';
import { useSessionStore } from '../../store/session';
import { spacing, type Tone } from '../../theme';
import { formatDayAndTime } from '../../utils/clubTime';
import { formatCount } from '../../utils/text';
import { SignOutButton } from '../auth/SignOutButton';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';

const ROLE_BADGES: Record<Role, { label: string; tone: Tone }> = {
  staff: { label: 'Staff', tone: 'info' },
  manager: { label: 'Manager', tone: 'violet' },
  operator: { label: 'Operator', tone: 'accent' },
};

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { user, club } = useStaff();
  const today = useToday();
  const expiresAt = useSessionStore((state) => state.session?.expiresAt);
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <ScreenScrollView>
        <Card style={styles.account}>
          <Avatar name={user.name} size={56} />
          <View style={styles.identity}>
            <View style={styles.names}>
              <AppText variant="section">{user.name}</AppText>
              <AppText variant="detail" color="secondary" numberOfLines={1} ellipsizeMode="middle">
                {user.email}
              </AppText>
            </View>
            <Badge {...ROLE_BADGES[user.role]} />
          </View>
        </Card>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="map-marker-outline" tone="accent" />}
            title="Active club"
            detail={`${club.name}, ${club.city}`}
            onPress={() => navigation.navigate('ClubPicker')}
          />
          <ListRow
            leading={<IconTile icon="shield-check-outline" tone="success" />}
            title="What you can do"
            detail={formatCount(user.permissions.length, 'permission')}
            onPress={() => navigation.navigate('Permissions')}
          />
          <ListRow
            leading={<IconTile icon="key-outline" tone="info" />}
            title="Change password"
            detail="Signs out your other devices"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        <RowGroup>
          {expiresAt && (
            <ValueRow
              label="Session ends"
              value={formatDayAndTime(expiresAt, club.timezone, today)}
            />
          )}
          <ValueRow label="App version" value={Constants.expoConfig?.version ?? ''} />
        </RowGroup>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The badge moves below a long name or email.
  identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  names: { flexGrow: 1, maxWidth: '100%', gap: 1 },
});
