import { listChangedFields } from '@tankside/domain/sync';

/**
 * Returns the `values` that differ from `initialRecord`. An edit form saves only these, so that it
 * does not revert what synced while it was open.
 */
export function pickChangedValues<Values extends object>(
  initialRecord: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const field of listChangedFields(initialRecord, values))
    changedValues[field] = values[field];
  return changedValues;
}
