import { formatZonedTime, parseZonedTime } from '@tankside/domain/dates';
import { endOfDay, format, formatISO, parseISO } from 'date-fns';
import { useState } from 'react';

import { useAdapters } from '@/device';
import { useLabCalendar, useToday } from '@/hooks';
import { formatDate, formatTimestamp } from '@/utils';

import type { InputProps } from './Field';
import { PickerButton } from './PickerInput';
import type { SelectProps } from './SelectInput';

const LOCAL_TIME_PATTERN = "yyyy-MM-dd'T'HH:mm:ss.SSS";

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

/** Picks a timestamp in the past, in the lab's time zone. Null is "Now". */
export function PastTimeInput({ value, onChange, ...buttonProps }: InputProps<string | null>) {
  const { DatePicker } = useAdapters();
  const calendar = useLabCalendar();
  const [isOpen, setIsOpen] = useState(false);
  const [openedAt, setOpenedAt] = useState(() => new Date().toISOString());

  function openPicker() {
    setOpenedAt(new Date().toISOString());
    setIsOpen(true);
  }

  // The picker uses the device's time zone, which can differ from the lab's.
  function toPickerDate(timestamp: string): Date {
    return parseISO(formatZonedTime(timestamp, calendar.timeZone, LOCAL_TIME_PATTERN));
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
        value={toPickerDate(value ?? openedAt)}
        maximumDate={toPickerDate(openedAt)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(parseZonedTime(format(date, LOCAL_TIME_PATTERN), calendar.timeZone));
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
