import { type ReactNode, useState } from 'react';

import { useStaff } from '../../api/staffContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isSearchable, SearchField } from '../../components/SearchField';
import { Screen } from '../common/Screen';
import { MemberSearchResults } from './MemberSearchResults';
import { RecentMembers } from './RecentMembers';

export function MembersScreen(): ReactNode {
  const { user, club } = useStaff();
  const [query, setQuery] = useState('');
  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title="Members"
            subtitle={user.clubs.length > 1 ? `Across your ${user.clubs.length} clubs` : club.name}
          />
          <SearchField
            label="Search members"
            placeholder="Name, number or phone"
            onSearch={setQuery}
          />
        </>
      }
    >
      {isSearchable(query) ? <MemberSearchResults query={query} /> : <RecentMembers />}
    </Screen>
  );
}
