import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { RefetchScreenContext } from './screenQueries';

/** Returns the margins of scrolling content, which clear the home bar where no tab bar does. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl + (hasTabBar ? 0 : insets.bottom),
  };
}

/** Returns the pull-to-refresh control that refetches every query of the enclosing Screen. */
export function useRefreshControl(): ScrollViewProps['refreshControl'] {
  const refetchScreen = use(RefetchScreenContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await refetchScreen();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
