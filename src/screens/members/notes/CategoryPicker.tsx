import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { NoteCategory } from '../../../api/memberNotes';
import { FieldLabel } from '../../../components/TextField';
import { colors, fonts, radius, sizes, spacing, typography } from '../../../theme';
import { NOTE_CATEGORIES } from './categories';

// iOS draws a wheel; this height shows the selected row and its neighbors.
const WHEEL_HEIGHT = 96;

interface CategoryPickerProps {
  value: NoteCategory;
  onChange: (value: NoteCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  // Without this gesture, turning the wheel drags the sheet.
  const wheelGesture = useMemo(() => Gesture.Native().disallowInterruption(true), []);
  return (
    <View style={styles.field}>
      <FieldLabel>Category</FieldLabel>
      <GestureDetector gesture={wheelGesture}>
        <View collapsable={false} style={styles.box}>
          <Picker
            accessibilityLabel="Category"
            mode="dropdown"
            selectedValue={value}
            onValueChange={(category) => onChange(category)}
            dropdownIconColor={colors.secondary}
            style={[styles.text, styles.picker]}
            itemStyle={[styles.text, styles.wheel]}
          >
            {Object.entries(NOTE_CATEGORIES).map(([category, { label }]) => (
              <Picker.Item key={category} value={category} label={label} />
            ))}
          </Picker>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    paddingHorizontal: spacing.rowPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  text: { color: colors.text, fontFamily: fonts.regular, fontSize: typography.body.fontSize },
  picker: { minHeight: sizes.control - 2, borderWidth: 0, backgroundColor: colors.background },
  wheel: { height: WHEEL_HEIGHT },
});
