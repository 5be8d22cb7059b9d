import { ChipInput, type FieldBinding } from '@/components/form';
import { Panel } from '@/components/ui';
import { formatNumber } from '@/utils';

/**
 * The device's web view holds a whole job in memory. This many labels cover the largest rack, and
 * fill the last sheet of every format.
 */
export const MAX_LABELS_PER_JOB = 630;

/** Picks the part of a long list of tanks to print. `value` is the index of its first tank. */
export function PrintJobPanel({
  tankCount,
  ...binding
}: FieldBinding<number> & { tankCount: number }) {
  if (tankCount <= MAX_LABELS_PER_JOB) return null;
  const choices = [];
  for (let offset = 0; offset < tankCount; offset += MAX_LABELS_PER_JOB) {
    const lastNumber = Math.min(offset + MAX_LABELS_PER_JOB, tankCount);
    choices.push({
      value: offset,
      label: `${formatNumber(offset + 1)}–${formatNumber(lastNumber)}`,
    });
  }
  return (
    <Panel>
      <ChipInput
        label={`Print the ${formatNumber(tankCount)} labels in parts`}
        choices={choices}
        {...binding}
      />
    </Panel>
  );
}
