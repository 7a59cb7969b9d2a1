import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../theme';
import { useContentPadding, useRefreshControl } from './scrolling';

/** The body of a Screen whose content has a bounded length. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      contentContainerStyle={[useContentPadding(), { gap: spacing.md }]}
    >
      {children}
    </ScrollView>
  );
}
