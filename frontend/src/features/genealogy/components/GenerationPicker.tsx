import { MAX_GENERATION_COUNT } from '@tankside/domain/genealogy';
import { useState } from 'react';

import { ChoiceSheet, type FieldBinding } from '@/components/form';
import { ChoiceChip, Row, SegmentPicker, Typography } from '@/components/ui';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

const GENERATION_COUNTS = Array.from({ length: MAX_GENERATION_COUNT }, (_, index) => index + 1);

/** Five segments on a tablet. A phone has room only for a chip beside the zoom buttons. */
export function GenerationPicker({ value, onChange }: FieldBinding<number>) {
  const { isPhone } = useLayout();
  const [isOpen, setIsOpen] = useState(false);

  if (!isPhone) {
    return (
      <Row>
        <Typography variant="detail" color="muted" aria-hidden>
          Generations
        </Typography>
        <SegmentPicker
          label="Generations"
          choices={GENERATION_COUNTS.map((count) => ({ value: count, label: String(count) }))}
          value={value}
          onChange={onChange}
        />
      </Row>
    );
  }
  return (
    <>
      <ChoiceChip
        role="button"
        label={formatCount(value, 'generation')}
        isSelected
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Generations"
          choices={GENERATION_COUNTS.map((count) => ({
            value: String(count),
            label: formatCount(count, 'generation'),
          }))}
          value={String(value)}
          onPick={(count) => onChange(Number(count))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
