import { describeMissingColumns, getDateOrderOptions } from '@tankside/domain/spreadsheetImport';
import { useMemo } from 'react';

import { ChipInput, useScreenDiscardGuard } from '@/components/form';
import { Column, Grid, Notice, Typography } from '@/components/ui';
import { useToday } from '@/hooks';
import { useLayout } from '@/theme';

import { createDraft, type DraftProps } from '../services/importDraft';
import { ColumnCard } from './ColumnCard';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportPage } from './ImportPage';

interface ColumnsStepProps extends DraftProps {
  onBack: () => void;
  onContinue: () => void;
}

export function ColumnsStep({ draft, onChange, onBack, onContinue }: ColumnsStepProps) {
  const { fileName, tables, table, columns } = draft;
  const { birthDate, deathDate } = columns;
  const today = useToday();
  const { isPortraitPhone, isWide } = useLayout();
  useScreenDiscardGuard({ isDirty: true, hasSaved: () => false });

  const { orders, example } = useMemo(
    () => getDateOrderOptions(table, { birthDate, deathDate }, today),
    [table, birthDate, deathDate, today],
  );
  const dateOrder = orders.length === 1 ? orders[0] : draft.dateOrder;
  const missingColumnsMessage = describeMissingColumns(columns);
  const maxColumnCount = isWide ? 3 : 2;

  function confirmColumns() {
    onChange({ ...draft, dateOrder: dateOrder ?? null });
    onContinue();
  }

  return (
    <ImportPage
      stepName="Columns"
      draft={draft}
      onBack={onBack}
      action={{
        label: 'Review',
        isDisabled: !dateOrder || missingColumnsMessage !== undefined,
        onPress: confirmColumns,
      }}
    >
      {tables.length > 1 && (
        <ChipInput
          label="Sheet"
          choices={tables.map((value) => ({ value, label: value.name }))}
          value={table}
          onChange={(nextTable) => onChange(createDraft(fileName, tables, nextTable))}
        />
      )}
      {missingColumnsMessage !== undefined && (
        <Notice tone="warning" title={missingColumnsMessage} message="Choose it below." />
      )}
      {example && orders.length > 1 && (
        <DateOrderQuestion
          exampleText={example.spelling}
          orders={orders}
          value={draft.dateOrder}
          onChange={(order) => onChange({ ...draft, dateOrder: order })}
        />
      )}
      <Column gap="none">
        <Typography variant="heading" role="heading">
          What does each column hold?
        </Typography>
        <Typography color="muted">
          {`${Object.keys(columns).length} of ${table.headers.length} columns will be imported.`}
        </Typography>
      </Column>
      <Grid columnCount={isPortraitPhone ? 1 : maxColumnCount}>
        {table.headers.map((_, columnIndex) => (
          <ColumnCard
            key={columnIndex}
            draft={draft}
            onChange={onChange}
            columnIndex={columnIndex}
          />
        ))}
      </Grid>
    </ImportPage>
  );
}
