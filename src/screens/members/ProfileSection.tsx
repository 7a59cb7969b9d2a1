import { Children, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { type EmptyContent, EmptySection } from '../../components/EmptySection';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';

const COLLAPSED_ROW_COUNT = 3;

interface ProfileSectionProps {
  title: string;
  empty: EmptyContent;
  /** A screen with every row. It is linked when `count` is above the number of `children`. */
  fullList?: { count: number; onOpen: () => void };
  children: ReactNode;
}

export function ProfileSection({
  title,
  empty,
  fullList,
  children,
}: ProfileSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const toggleLabel = isExpanded ? 'Show less' : 'Show more';
  return (
    <View>
      <SectionHeader title={title}>
        {fullList && fullList.count > rows.length && (
          <TextLink
            label={`See all ${fullList.count}`}
            accessibilityLabel={`${title}: see all ${fullList.count}`}
            onPress={fullList.onOpen}
          />
        )}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <TextLink
            label={toggleLabel}
            accessibilityLabel={`${title}: ${toggleLabel}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionHeader>
      {rows.length > 0 ? (
        <RowGroup>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</RowGroup>
      ) : (
        <EmptySection {...empty} />
      )}
    </View>
  );
}
