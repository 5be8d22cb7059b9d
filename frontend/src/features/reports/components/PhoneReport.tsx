import type { ReportRow, ReportType } from '@tankside/domain/reports';
import { StyleSheet } from 'react-native';

import { FilterChip, listChoices } from '@/components/form';
import { listMemberChoices } from '@/components/lab';
import { usePageInsets } from '@/components/layout';
import {
  Column,
  panelStyle,
  RecordList,
  Row,
  SegmentPicker,
  Touchable,
  Typography,
} from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import { spacing } from '@/theme';

import { describeRow, formatCell } from '../services/reportText';
import { REPORT_TYPE_LABELS } from '../services/reportViews';
import { AgeInputs } from './AgeInputs';
import { EmptyReportView } from './EmptyReportView';
import { ReportSummary } from './ReportSummary';
import { SortChip } from './SortChip';
import { useOpenRow } from './useOpenRow';
import type { ReportViewProps } from './useReport';

/** A list of cards. The filters scroll away with it, which leaves the screen to the rows. */
export function PhoneReport({ controls, report }: ReportViewProps) {
  const { horizontalPadding } = usePageInsets();
  return (
    <RecordList
      data={report?.rows ?? []}
      keyboardDismissMode="on-drag"
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <RowCard type={controls.type.value} row={item} />}
      ListHeaderComponent={<ListHeader controls={controls} report={report} />}
      ListEmptyComponent={<EmptyReportView controls={controls} report={report} />}
      contentContainerStyle={{ ...horizontalPadding, paddingVertical: spacing.lg }}
    />
  );
}

function ListHeader({ controls, report }: ReportViewProps) {
  const memberChoices = useLabQuery(listMemberChoices);
  return (
    <Column style={styles.header}>
      <SegmentPicker label="Report" choices={listChoices(REPORT_TYPE_LABELS)} {...controls.type} />
      <AgeInputs controls={controls} />
      <Row wrap>
        <FilterChip
          label="Owner"
          noFilterLabel="Everyone"
          choices={memberChoices}
          {...controls.owner}
        />
        <SortChip controls={controls} />
      </Row>
      {report && report.rows.length > 0 && (
        <Row>
          <ReportSummary report={report} />
        </Row>
      )}
    </Column>
  );
}

function RowCard({ type, row }: { type: ReportType; row: ReportRow }) {
  const state = useLabState();
  const openRow = useOpenRow(type);
  const [firstLine, secondLine] = describeRow(state, type, row);
  return (
    <Touchable onPress={() => openRow(row)} style={styles.card}>
      <Row gap="md">
        <Column fill gap="none">
          <Typography variant="strong" numberOfLines={3}>
            {formatCell(state, row, 'strain')}
          </Typography>
          <Typography variant="label" color="primary" numberOfLines={2}>
            {firstLine}
          </Typography>
          <Typography variant="detail" color="muted" numberOfLines={2}>
            {secondLine}
          </Typography>
        </Column>
        <Column gap="none" align="flex-end">
          <Typography variant="heading">{formatCell(state, row, 'fishCount')}</Typography>
          <Typography variant="small" color="muted">
            fish
          </Typography>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  card: { ...panelStyle, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
