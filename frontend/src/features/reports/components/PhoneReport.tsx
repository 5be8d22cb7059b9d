import type { ReportRow, ReportType } from '@tankside/domain/reports';
import { StyleSheet, View } from 'react-native';

import { ExportButtons } from '@/components/export';
import { FilterChip, listChoices, SegmentInput } from '@/components/form';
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
import { spacing, useLayout } from '@/theme';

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

/** In landscape it also has the export buttons, since a footer would leave no room for rows. */
function ListHeader({ controls, report }: ReportViewProps) {
  const memberChoices = useLabQuery(listMemberChoices);
  const { isLandscapePhone } = useLayout();
  const typeProps = { label: 'Report', choices: listChoices(REPORT_TYPE_LABELS), ...controls.type };
  const hasRows = report && report.rows.length > 0;
  return (
    <Column style={styles.header}>
      {!isLandscapePhone && <SegmentPicker {...typeProps} />}
      <Row gap="lg" align="flex-start">
        {isLandscapePhone && <SegmentInput {...typeProps} />}
        <Column fill>
          <AgeInputs controls={controls} />
        </Column>
      </Row>
      <Row wrap>
        <FilterChip
          label="Owner"
          noFilterLabel="Everyone"
          choices={memberChoices}
          {...controls.owner}
        />
        <SortChip controls={controls} />
        {isLandscapePhone && hasRows && (
          <View style={styles.exportButtons}>
            <ExportButtons createDocument={report.createDocument} />
          </View>
        )}
      </Row>
      {hasRows && (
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
  exportButtons: { marginLeft: 'auto' },
  card: { ...panelStyle, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
