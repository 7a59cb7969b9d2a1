import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Club } from '../../api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useClubClock';
import { colors, spacing } from '../../theme';
import { formatTime, isPhoneTimeDifferent } from '../../utils/clubTime';
import { joinDetails } from '../../utils/text';
import { useContentPadding } from '../common/scrolling';

interface ClubListProps {
  clubs: Club[];
  activeClubId?: string;
  onSelect: (clubId: string) => void;
}

export function ClubList({ clubs, activeClubId, onSelect }: ClubListProps): ReactNode {
  const now = useNow();
  return (
    <FlatList
      data={clubs}
      contentContainerStyle={[useContentPadding(), { gap: spacing.md }]}
      renderItem={({ item: { id, name, city, timezone } }) => {
        const isActive = id === activeClubId;
        const localTime =
          isPhoneTimeDifferent(timezone, now) && `${formatTime(now, timezone)} there`;
        return (
          <Card padded={false} style={isActive && { borderColor: colors.accent }}>
            <ListRow
              aria-selected={isActive}
              leading={
                <IconTile icon="map-marker-outline" tone={isActive ? 'accent' : 'neutral'} />
              }
              title={name}
              detail={joinDetails(city, localTime)}
              trailing={
                isActive ? <Icon name="check-circle" size={22} color="accent" /> : undefined
              }
              onPress={() => onSelect(id)}
              style={{ paddingVertical: spacing.cardPadding }}
            />
          </Card>
        );
      }}
    />
  );
}
