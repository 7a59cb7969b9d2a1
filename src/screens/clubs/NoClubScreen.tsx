import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '../../api/me';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SignOutButton } from '../auth/SignOutButton';

export function NoClubScreen(): ReactNode {
  const me = useMe();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="map-marker-off-outline"
        title="You’re not assigned to a club"
        detail="Your account is approved. Ask your administrator to add you to a club."
      >
        <Button
          icon="refresh"
          label="Check again"
          loading={me.isFetching}
          onPress={() => void me.refetch()}
        />
        <SignOutButton />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
