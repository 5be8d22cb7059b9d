import { MAX_COLUMN_SPAN } from '@tankside/domain/model';

import { SegmentInput, type FieldBinding } from '@/components/form';

const CHOICES = Array.from({ length: MAX_COLUMN_SPAN }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function ColumnSpanInput(binding: FieldBinding<number>) {
  return <SegmentInput {...binding} label="Width in slots" choices={CHOICES} />;
}
