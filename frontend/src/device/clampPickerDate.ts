import type { DatePickerProps } from './inputAdapters';

/** Limits `date` to the picker's range. */
export function clampPickerDate(date: Date, { minimumDate, maximumDate }: DatePickerProps): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
