import { pickChangedValues } from '@/components/form';

/** Returns what `initialRecord` had in the fields that `values` change. Undo writes these back. */
export function pickReplacedValues<Values extends object>(
  initialRecord: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  return pickChangedValues({ ...initialRecord, ...values }, initialRecord);
}
