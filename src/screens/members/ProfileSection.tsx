import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';

interface ProfileSectionProps {
  title: string;
  emptyText: string;
  /** The link shows when `count` is above the number of `children`. */
  fullList?: { count: number; onOpen: () => void };
  children: ReactNode;
}

export function ProfileSection({
  title,
  emptyText,
  fullList,
  children,
}: ProfileSectionProps): ReactNode {
  const rowCount = Children.toArray(children).length;
  return (
    <View>
      <SectionHeader title={title}>
        {fullList && fullList.count > rowCount && (
          <TextLink
            label={`See all ${fullList.count}`}
            accessibilityLabel={`${title}: see all ${fullList.count}`}
            onPress={fullList.onOpen}
          />
        )}
      </SectionHeader>
      {rowCount > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <AppText color="secondary">{emptyText}</AppText>
        </Card>
      )}
    </View>
  );
}
