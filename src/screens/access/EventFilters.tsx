import { type ReactNode, useState } from 'react';

import type { AccessEventFilter, AccessResult } from '../../api/accessEvents';
import type { Door } from '../../api/doors';
import { Chip, ChipRow } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { MonthPicker } from '../../components/MonthPicker';
import { OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useToday } from '../../hooks/useClubClock';
import { addDays, formatDay } from '../../utils/clubTime';
import { RESULTS } from './describeEvent';
import { HistoryLimitNote } from './HistoryLimitNote';

type FilterName = keyof AccessEventFilter;

const FILTER_NAMES: FilterName[] = ['doorId', 'result', 'date'];
const FILTER_TITLES: Record<FilterName, string> = {
  doorId: 'Filter by door',
  result: 'Filter by result',
  date: 'Filter by date',
};
const UNSET_LABELS: Record<FilterName, string> = {
  doorId: 'All doors',
  result: 'Any result',
  date: 'Any date',
};

function createResultOption(value: AccessResult, detail: string) {
  const { label, icon, tone } = RESULTS[value];
  return { value, title: label, detail, leading: <IconTile icon={icon} tone={tone} /> };
}

const RESULT_OPTIONS = [
  {
    value: undefined,
    title: UNSET_LABELS.result,
    leading: <IconTile icon="format-list-bulleted" tone="neutral" />,
  },
  createResultOption('granted', 'Entries, unlocks and mode changes'),
  createResultOption('denied', 'Refused badges and unlocks'),
  createResultOption('failed', 'Commands that didn’t work'),
];

interface DateOptionsProps {
  date?: string;
  historyLimitHours?: number | null;
  onSelect: (date?: string) => void;
}

function DateOptions({ date, historyLimitHours, onSelect }: DateOptionsProps): ReactNode {
  const today = useToday();
  return (
    <>
      <ChipRow wrap>
        {[undefined, today, addDays(today, -1)].map((option) => (
          <Chip
            key={option ?? ''}
            label={option ? formatDay(option, today) : UNSET_LABELS.date}
            selected={option === date}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipRow>
      {historyLimitHours ? (
        <HistoryLimitNote hours={historyLimitHours} />
      ) : (
        <MonthPicker date={date ?? null} today={today} maxDate={today} onSelect={onSelect} />
      )}
    </>
  );
}

interface EventFiltersProps {
  filter: AccessEventFilter;
  doors: Door[];
  historyLimitHours?: number | null;
  onChange: (filter: AccessEventFilter) => void;
}

export function EventFilters({
  filter,
  doors,
  historyLimitHours,
  onChange,
}: EventFiltersProps): ReactNode {
  const today = useToday();
  const [openFilter, setOpenFilter] = useState<FilterName>();
  const valueLabels: Record<FilterName, string | undefined> = {
    doorId: filter.doorId && (doors.find(({ id }) => id === filter.doorId)?.name ?? 'One door'),
    result: filter.result && RESULTS[filter.result].label,
    date: filter.date && formatDay(filter.date, today),
  };

  const applyChange = (change: AccessEventFilter): void => {
    setOpenFilter(undefined);
    onChange({ ...filter, ...change });
  };

  return (
    <>
      <ChipRow>
        {FILTER_NAMES.map((name) => {
          const label = valueLabels[name] ?? UNSET_LABELS[name];
          return (
            <Chip
              key={name}
              label={label}
              accessibilityLabel={`${FILTER_TITLES[name]}: ${label}`}
              trailingIcon="chevron-down"
              selected={filter[name] !== undefined}
              onPress={() => setOpenFilter(name)}
            />
          );
        })}
      </ChipRow>
      {openFilter && (
        <Sheet label={FILTER_TITLES[openFilter]} onClose={() => setOpenFilter(undefined)}>
          <SheetHeader title={FILTER_TITLES[openFilter]} />
          {openFilter === 'doorId' && (
            <OptionList
              options={[
                { value: undefined, title: UNSET_LABELS.doorId },
                ...doors.map(({ id, name }) => ({ value: id, title: name })),
              ]}
              value={filter.doorId}
              onSelect={(doorId) => applyChange({ doorId })}
            />
          )}
          {openFilter === 'result' && (
            <OptionList
              options={RESULT_OPTIONS}
              value={filter.result}
              onSelect={(result) => applyChange({ result })}
            />
          )}
          {openFilter === 'date' && (
            <DateOptions
              date={filter.date}
              historyLimitHours={historyLimitHours}
              onSelect={(date) => applyChange({ date })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
