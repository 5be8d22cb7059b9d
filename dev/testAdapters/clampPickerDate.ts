import type { DatePickerProps } from '@/device';

/** Limits `date` to the picker's range, as the system pickers do. */
export function clampPickerDate(date: Date, { minimumDate, maximumDate }: DatePickerProps): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
