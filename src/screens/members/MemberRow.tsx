import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, Text } from 'react-native';

import type { MemberProfile, MemberSearchResult } from '../../api/members';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../theme';
import { MemberStatusChip } from './MemberStatusChip';

function renderSegments(segments: Schemas['TextSegment'][]): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

/** Shows the member number, or the phone number when only that one matched. */
function renderIdentifier({ memberNumber, phone }: MemberSearchResult['highlights']): ReactNode {
  const isPhoneMatch =
    phone.some(({ isMatch }) => isMatch) && !memberNumber.some(({ isMatch }) => isMatch);
  return isPhoneMatch ? renderSegments(phone) : <>#{renderSegments(memberNumber)}</>;
}

export const MemberRow = memo(function MemberRow({
  member,
}: {
  member: MemberSearchResult | MemberProfile;
}): ReactNode {
  const navigation = useNavigation();
  const highlights = 'highlights' in member ? member.highlights : undefined;
  const openProfile = (): void => {
    Keyboard.dismiss();
    navigation.navigate('MemberProfile', { memberId: member.id });
  };
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={highlights ? renderSegments(highlights.name) : member.name}
      detail={
        <>
          {member.homeClubName} ·{' '}
          {highlights ? renderIdentifier(highlights) : `#${member.memberNumber}`}
        </>
      }
      trailing={<MemberStatusChip status={member.status} />}
      onPress={openProfile}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 66 },
  match: { color: colors.accentLight },
});
