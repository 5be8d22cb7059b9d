import type { RowProblem } from '@tankside/domain/spreadsheetImport';
import { StyleSheet } from 'react-native';

import { Column, EmptyView, Pill, RecordList, Row, Typography } from '@/components/ui';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils';

const SEVERITY_LABELS = { error: 'Left out', warning: 'Still imported' };

function ProblemRow({ severity, lineNumber, labelCode, message }: RowProblem) {
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row justify="space-between">
        <Typography variant="strong" numberOfLines={1}>
          {joinDetails(`Line ${lineNumber}`, labelCode)}
        </Typography>
        <Pill tone={severity} label={SEVERITY_LABELS[severity]} />
      </Row>
      <Typography variant="detail" color="secondary">
        {message}
      </Typography>
    </Column>
  );
}

export function ProblemList({ problems }: { problems: readonly RowProblem[] }) {
  if (problems.length === 0)
    return (
      <EmptyView
        icon="checkmark-done"
        title="No problems"
        message="Every row of the file can be read."
      />
    );
  return (
    <RecordList
      separator="line"
      data={problems}
      renderItem={({ item }) => <ProblemRow {...item} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
