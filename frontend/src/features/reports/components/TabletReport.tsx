import { StyleSheet, View } from 'react-native';

import { ExportButtons } from '@/components/export';
import { listChoices, SegmentInput } from '@/components/form';
import { MemberInput } from '@/components/lab';
import { Panel, Row } from '@/components/ui';
import { spacing, useLayout } from '@/theme';

import { REPORT_TYPE_LABELS } from '../services/reportViews';
import { AgeInputs } from './AgeInputs';
import { EmptyReportView } from './EmptyReportView';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';
import type { ReportViewProps } from './useReport';

export function TabletReport({ controls, report }: ReportViewProps) {
  const { isWide } = useLayout();
  return (
    <>
      <Panel>
        <Row wrap gap="lg" align="flex-start">
          <View style={!isWide && styles.fullWidth}>
            <SegmentInput
              label="Report"
              choices={listChoices(REPORT_TYPE_LABELS)}
              {...controls.type}
            />
          </View>
          <View style={styles.ages}>
            <AgeInputs controls={controls} />
          </View>
          <View style={styles.owner}>
            <MemberInput
              label="Owner"
              placeholder="Everyone"
              isOptional
              includesDeactivated
              {...controls.owner}
            />
          </View>
        </Row>
      </Panel>
      <Panel fill padding="none" gap="none">
        {report && report.rows.length > 0 ? (
          <>
            <Row gap="md" style={styles.toolbar}>
              <ReportSummary report={report} />
              <ExportButtons createDocument={report.createDocument} />
            </Row>
            <ReportTable controls={controls} rows={report.rows} />
          </>
        ) : (
          <EmptyReportView controls={controls} report={report} />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  ages: { flex: 5 },
  owner: { flex: 3 },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
