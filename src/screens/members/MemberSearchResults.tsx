import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMemberSearch } from '../../api/members';
import { GroupedRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../common/QueryList';
import { MemberRow } from './MemberRow';

export function MemberSearchResults({ query }: { query: string }): ReactNode {
  const search = useMemberSearch(query, useIsFocused());
  const members = search.data ?? [];
  return (
    <QueryList
      // Each query's results start at the top.
      key={query}
      grouped
      query={search}
      subject="members"
      getItems={() => members}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === members.length - 1}>
          <MemberRow member={item} />
        </GroupedRow>
      )}
      empty={
        <EmptyState
          icon="account-search-outline"
          title="No members match"
          detail="Try a name, a member number or part of a phone number."
        />
      }
      style={search.isPlaceholderData && styles.outdated}
    />
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
