import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { SheetHeader } from './SheetHeader';

interface ConfirmPromptProps {
  title: string;
  /** Says what will happen. */
  detail: string;
  leading?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** The content of a Sheet, or of one step in it, that asks for confirmation. */
export function ConfirmPrompt({
  title,
  detail,
  leading,
  confirmLabel,
  cancelLabel = 'Go back',
  destructive,
  loading,
  onConfirm,
  onCancel,
  children,
}: ConfirmPromptProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <SheetHeader title={title} leading={leading} />
      <AppText color="secondary">{detail}</AppText>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'secondary' : 'primary'}
          destructive={destructive}
          loading={loading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" disabled={loading} onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
