import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type RefObject, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import type { TextInput as GestureTextInput } from 'react-native-gesture-handler';

import { colors, fonts, radius, sizes, spacing, typography } from '../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { IsInSheetContext, useSurfaceStyle } from './surface';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldHandle = GestureTextInput;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string | null;
  hint?: string;
  ref?: RefObject<TextFieldHandle | null>;
}

export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="detail" weight="medium" color="secondary">
      {children}
    </AppText>
  );
}

export function TextField({
  label,
  hideLabel,
  icon,
  leading,
  trailing,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[
          styles.box,
          useSurfaceStyle(),
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {icon && <Icon name={icon} color="tertiary" />}
        {leading}
        <Input
          aria-label={label}
          accessibilityHint={message}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.tertiary}
          selectionColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {message ? (
        <AppText
          variant="detail"
          color={error ? 'danger' : 'tertiary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowPadding,
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  // Past maxHeight the text scrolls inside the field, so the button below stays above the keyboard.
  multiline: {
    minHeight: 84,
    maxHeight: 128,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
