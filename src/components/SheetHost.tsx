import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasOpenSheet } from './openSheets';

/** Renders each Sheet above `children`, which screen readers cannot reach while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useHasOpenSheet();
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
