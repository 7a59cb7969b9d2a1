import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { useContentPadding } from './scrolling';

// Room below the focused field for a link and the submit button.
const KEYBOARD_CLEARANCE = 140;

/** The body of a Screen with text fields. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentPadding(), styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
});
