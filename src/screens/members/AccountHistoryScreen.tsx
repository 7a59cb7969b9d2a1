import type { ReactNode } from 'react';

import { useAccountHistory } from '../../api/accountActions';
import { useMemberProfile } from '../../api/members';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { QueryList } from '../common/QueryList';
import { Screen } from '../common/Screen';
import { AccountActionRow } from './actions/AccountActionRow';
import { useClubTime } from './useClubTime';

export function AccountHistoryScreen({
  navigation,
  route,
}: StackScreenProps<'AccountHistory'>): ReactNode {
  const { data: member } = useMemberProfile(route.params.memberId);
  const history = useAccountHistory(route.params.memberId);
  const { timezoneLabel } = useClubTime(member?.homeClubId);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Account history"
          subtitle={joinDetails(member?.name, timezoneLabel)}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryList
        query={history}
        subject="the account history"
        getItems={(actions) => actions}
        renderItem={({ item }) =>
          member ? (
            <Card padded={false}>
              <AccountActionRow action={item} member={member} />
            </Card>
          ) : null
        }
        empty={<EmptyState icon="history" title="No account actions yet" />}
      />
    </Screen>
  );
}
