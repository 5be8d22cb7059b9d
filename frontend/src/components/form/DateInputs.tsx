import { endOfDay, formatISO, parseISO } from 'date-fns';
import { useState } from 'react';

import { useAdapters } from '@/device';
import { useLabCalendar, useToday } from '@/hooks';
import { formatDate, formatTimestamp } from '@/utils';

import type { InputProps } from './Field';
import { PickerButton } from './PickerInput';
import type { SelectProps } from './SelectInput';

interface DateInputProps extends SelectProps {
  minDate?: string;
  maxDate?: string;
}

/** Picks a calendar date. */
export function DateInput({
  value,
  onChange,
  minDate,
  maxDate,
  isOptional,
  ...buttonProps
}: DateInputProps) {
  const { DatePicker } = useAdapters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="calendar-outline"
        valueText={value === null ? undefined : formatDate(value)}
        onClear={isOptional ? () => onChange(null) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isVisible={isOpen}
        mode="date"
        value={parseISO(value ?? today)}
        minimumDate={minDate === undefined ? undefined : parseISO(minDate)}
        maximumDate={maxDate === undefined ? undefined : endOfDay(parseISO(maxDate))}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(formatISO(date, { representation: 'date' }));
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

/** Picks a timestamp in the past. Null is "Now". */
export function PastTimeInput({ value, onChange, ...buttonProps }: InputProps<string | null>) {
  const { DatePicker } = useAdapters();
  const calendar = useLabCalendar();
  const [isOpen, setIsOpen] = useState(false);
  const [openedAt, setOpenedAt] = useState(() => new Date());

  function openPicker() {
    setOpenedAt(new Date());
    setIsOpen(true);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="calendar-outline"
        valueText={value === null ? 'Now' : formatTimestamp(value, calendar)}
        onClear={value === null ? undefined : () => onChange(null)}
        onPress={openPicker}
      />
      <DatePicker
        isVisible={isOpen}
        mode="datetime"
        value={value === null ? openedAt : parseISO(value)}
        maximumDate={openedAt}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(date.toISOString());
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
