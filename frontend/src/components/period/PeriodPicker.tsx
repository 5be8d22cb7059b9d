import type { DateRange } from '@tankside/domain/dates';
import { useState } from 'react';

import { DateInput, listChoices } from '@/components/form';
import { ActionButton, Column, Grid, Row, SegmentPicker, Sheet, Typography } from '@/components/ui';
import { useToday } from '@/hooks';
import { useLayout } from '@/theme';
import { formatDate } from '@/utils';

import type { Period, PeriodPreset } from './usePeriod';

const PERIOD_CHOICES = listChoices<PeriodPreset | 'custom'>({
  thirtyDays: '30 days',
  quarter: 'Quarter',
  twelveMonths: '12 months',
  custom: 'Custom',
});

/** Returns `1 Feb 2026 – 8 Jan 2027`. */
export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** Changes the `period` that `usePeriod` returns, and shows its dates. */
export function PeriodPicker({ period }: { period: Period }) {
  const { selection, setSelection, dateRange } = period;
  const { isPortraitPhone } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row justify={isPortraitPhone ? 'center' : 'space-between'} wrap>
      <Column style={isPortraitPhone && { width: '100%' }}>
        <SegmentPicker<PeriodPreset | 'custom'>
          label="Period"
          choices={PERIOD_CHOICES}
          value={typeof selection === 'string' ? selection : 'custom'}
          onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : setSelection(value))}
        />
      </Column>
      <Typography variant="detail" color="muted">
        {formatDateRange(dateRange)}
      </Typography>
      {isSheetOpen && (
        <CustomPeriodSheet
          initialRange={dateRange}
          onApply={setSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

interface CustomPeriodSheetProps {
  initialRange: DateRange;
  onApply: (dateRange: DateRange) => void;
  onClose: () => void;
}

/** Moving one end past the other moves both, so the range is always valid. */
function CustomPeriodSheet({ initialRange, onApply, onClose }: CustomPeriodSheetProps) {
  const today = useToday();
  const [{ from, to }, setRange] = useState(initialRange);

  function applyRange() {
    onClose();
    onApply({ from, to });
  }

  return (
    <Sheet
      title="Custom period"
      subtitle="Both days are included."
      footer={<ActionButton label="Apply" onPress={applyRange} />}
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <DateInput
          label="From"
          value={from}
          maxDate={today}
          onChange={(date) => date && setRange({ from: date, to: date > to ? date : to })}
        />
        <DateInput
          label="To"
          value={to}
          maxDate={today}
          onChange={(date) => date && setRange({ from: date < from ? date : from, to: date })}
        />
      </Grid>
    </Sheet>
  );
}
