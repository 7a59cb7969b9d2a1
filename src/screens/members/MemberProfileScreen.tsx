import { type ReactNode, useEffect } from 'react';

import { addRecentMember, useMemberProfile } from '../../api/members';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { openContactLink } from '../common/openContactLink';
import { getVisibleData, QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { ProfileContent } from './ProfileContent';

export function MemberProfileScreen({
  navigation,
  route,
}: StackScreenProps<'MemberProfile'>): ReactNode {
  const { memberId } = route.params;
  const profile = useMemberProfile(memberId);
  const { phone, email } = getVisibleData(profile) ?? {};

  useEffect(() => addRecentMember(memberId), [memberId]);

  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack}>
          {phone ? (
            <IconButton
              icon="phone-outline"
              label="Call"
              onPress={() => openContactLink('tel', phone)}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="email-outline"
              label="Send email"
              onPress={() => openContactLink('mailto', email)}
            />
          ) : null}
        </ScreenHeader>
      }
    >
      <ScreenScrollView>
        <QueryState query={profile} subject="this member">
          {(member) => <ProfileContent member={member} />}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
