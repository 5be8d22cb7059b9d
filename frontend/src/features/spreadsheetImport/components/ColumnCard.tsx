import {
  assignColumn,
  findColumnField,
  listColumnValues,
} from '@tankside/domain/spreadsheetImport';
import { StyleSheet } from 'react-native';

import { listChoices, SelectInput } from '@/components/form';
import { Panel, Typography } from '@/components/ui';
import { colors } from '@/theme';
import { joinDetails } from '@/utils';

import type { DraftProps } from '../services/importDraft';
import { FIELD_LABELS } from '../services/importText';

const FIELD_CHOICES = listChoices(FIELD_LABELS);
const SAMPLED_ROW_COUNT = 200;
const SAMPLE_COUNT = 4;

/** One column of the file: its header, the field that it fills, and some of its values. */
export function ColumnCard({ draft, onChange, columnIndex }: DraftProps & { columnIndex: number }) {
  const { table, columns } = draft;
  const field = findColumnField(columns, columnIndex);
  const samples = listColumnValues({ rows: table.rows.slice(0, SAMPLED_ROW_COUNT) }, columnIndex)
    .slice(0, SAMPLE_COUNT)
    .map(({ spelling }) => spelling);

  function assignField(nextField: typeof field) {
    const nextColumns = assignColumn(columns, columnIndex, nextField);
    const hasSameDates =
      nextColumns.birthDate === columns.birthDate && nextColumns.deathDate === columns.deathDate;
    onChange({ ...draft, columns: nextColumns, dateOrder: hasSameDates ? draft.dateOrder : null });
  }

  return (
    <Panel gap="xs" style={field === null && styles.unusedCard}>
      <SelectInput
        label={table.headers[columnIndex] || `Column ${columnIndex + 1}`}
        placeholder="Not imported"
        choices={FIELD_CHOICES}
        isOptional
        value={field}
        onChange={assignField}
      />
      <Typography variant="detail" color="muted" numberOfLines={1}>
        {joinDetails(...samples) || 'Empty in the first rows'}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  unusedCard: {
    backgroundColor: colors.page,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
});
