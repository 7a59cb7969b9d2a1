import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useStaff } from '../../../api/staffContext';
import { type TourAssignee, type TourSource, useTourAssignees } from '../../../api/tours';
import { RowGroup } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { ValueRow } from '../../../components/ListRow';
import { MonthPicker } from '../../../components/MonthPicker';
import { Notice } from '../../../components/Notice';
import { TextField, type TextFieldHandle } from '../../../components/TextField';
import { useNow, useTimezoneLabel, useToday } from '../../../hooks/useClubClock';
import { spacing } from '../../../theme';
import { convertToInstant, formatDay, formatTime } from '../../../utils/clubTime';
import { joinDetails } from '../../../utils/text';
import { QueryState } from '../../common/QueryState';
import { countMinutesSince, SOURCE_LABELS } from '../labels';
import { PhoneWarnings } from './PhoneWarnings';
import { TimePicker } from './TimePicker';
import {
  type DraftErrors,
  isPhoneNumber,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  type TourDraft,
} from './tourDraft';

const SOURCES: TourSource[] = ['phone', 'website', 'referral', 'walk_in', 'other'];

interface AssigneeChipsProps {
  selected: TourAssignee | null;
  onSelect: (assignee: TourAssignee | null) => void;
}

function AssigneeChips({ selected, onSelect }: AssigneeChipsProps): ReactNode {
  return (
    <QueryState compact query={useTourAssignees()} subject="the team">
      {(assignees) => (
        <ChipRow wrap>
          {[...assignees, null].map((assignee) => (
            <Chip
              key={assignee?.id ?? 'unassigned'}
              label={assignee?.name ?? 'Unassigned'}
              selected={assignee?.id === selected?.id}
              onPress={() => onSelect(assignee)}
            />
          ))}
        </ChipRow>
      )}
    </QueryState>
  );
}

interface TourFieldsProps {
  draft: TourDraft;
  errors: DraftErrors | null;
  /** The tour being edited, which is no duplicate of itself. */
  tourId?: string;
  autoFocus?: boolean;
  showStart: boolean;
  showSource: boolean;
  onChange: (draft: TourDraft) => void;
  /** Makes the name's return key submit the form. */
  onSubmit?: () => void;
}

export function TourFields({
  draft,
  errors,
  tourId,
  autoFocus,
  showStart,
  showSource,
  onChange,
  onSubmit,
}: TourFieldsProps): ReactNode {
  const { club } = useStaff();
  const today = useToday();
  const timezoneLabel = useTimezoneLabel();
  const phoneField = useRef<TextFieldHandle>(null);
  const [expandedLabel, setExpandedLabel] = useState<string | null>(null);
  const startsAt = convertToInstant(draft.start, club.timezone);
  const hasStartPassed = countMinutesSince(startsAt, useNow()) > 0;

  const updateDraft = (values: Partial<TourDraft>): void => onChange({ ...draft, ...values });
  const selectValue = (values: Partial<TourDraft>): void => {
    updateDraft(values);
    setExpandedLabel(null);
  };
  const renderRow = (label: string, value: string, picker: ReactNode): ReactNode => (
    <View>
      <ValueRow
        label={label}
        value={value}
        valueColor={label === expandedLabel ? 'accentLight' : 'text'}
        expanded={label === expandedLabel}
        onPress={() => {
          Keyboard.dismiss();
          setExpandedLabel(label === expandedLabel ? null : label);
        }}
      />
      {label === expandedLabel && <View style={styles.picker}>{picker}</View>}
    </View>
  );

  return (
    <>
      <TextField
        label="Name"
        value={draft.name}
        error={errors?.name}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={onSubmit ? 'done' : 'next'}
        submitBehavior="submit"
        onChangeText={(name) => updateDraft({ name })}
        onSubmitEditing={() => (onSubmit ? onSubmit() : phoneField.current?.focus())}
      />
      <TextField
        ref={phoneField}
        label="Phone (optional)"
        value={draft.phone}
        error={errors?.phone}
        maxLength={MAX_PHONE_LENGTH}
        autoComplete="off"
        inputMode="tel"
        enterKeyHint="done"
        onChangeText={(phone) => updateDraft({ phone })}
      />
      {isPhoneNumber(draft.phone) && <PhoneWarnings phone={draft.phone} tourId={tourId} />}
      <RowGroup>
        {showStart &&
          renderRow(
            'Date',
            formatDay(draft.start.date, today),
            <MonthPicker
              date={draft.start.date}
              today={today}
              minDate={today}
              onSelect={(date) => selectValue({ start: { ...draft.start, date } })}
            />,
          )}
        {showStart &&
          renderRow(
            'Time',
            joinDetails(formatTime(startsAt, club.timezone), timezoneLabel),
            <TimePicker value={draft.start} onChange={(start) => updateDraft({ start })} />,
          )}
        {renderRow(
          'Assigned to',
          draft.assignee?.name ?? 'Unassigned',
          <AssigneeChips
            selected={draft.assignee}
            onSelect={(assignee) => selectValue({ assignee })}
          />,
        )}
        {showSource &&
          renderRow(
            'Source',
            draft.source ? SOURCE_LABELS[draft.source] : 'Not set',
            <ChipRow wrap>
              {[...SOURCES, null].map((source) => (
                <Chip
                  key={source}
                  label={source ? SOURCE_LABELS[source] : 'Not set'}
                  selected={source === draft.source}
                  onPress={() => selectValue({ source })}
                />
              ))}
            </ChipRow>,
          )}
      </RowGroup>
      {showStart && hasStartPassed && (
        <Notice tone="warning" icon="clock-alert-outline" title="This time has already passed" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
