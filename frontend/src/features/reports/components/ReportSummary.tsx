import { StyleSheet } from 'react-native';

import { Row, Typography } from '@/components/ui';

import type { Report } from '../services/createReport';

export function ReportSummary({ report }: { report: Report }) {
  return (
    <Row fill wrap align="baseline" gap="md" style={styles.summary}>
      <Typography variant="heading" role="heading">
        {report.heading}
      </Typography>
      <Typography color="muted">{report.summary}</Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: 0 },
});
