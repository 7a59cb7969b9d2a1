import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRecentMembers } from '../../api/members';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { getVisibleData, QueryState } from '../common/QueryState';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { MemberRow } from './MemberRow';

export function RecentMembers(): ReactNode {
  const profiles = useRecentMembers(useIsFocused()).filter(getVisibleData);
  return (
    <ScreenScrollView>
      {profiles.length > 0 ? (
        <View>
          <SectionHeader title="Recently opened" />
          <RowGroup>
            {profiles.map((profile) => (
              <QueryState key={profile.data?.id} query={profile} subject="this member">
                {(member) => <MemberRow member={member} />}
              </QueryState>
            ))}
          </RowGroup>
        </View>
      ) : (
        <EmptyState
          icon="account-group-outline"
          title="Find a member"
          detail="Type at least 2 characters of a name, a member number or a phone number."
        />
      )}
    </ScreenScrollView>
  );
}
