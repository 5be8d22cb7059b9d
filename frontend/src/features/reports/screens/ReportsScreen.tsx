import { ExportButtons } from '@/components/export';
import { Page } from '@/components/layout';
import { useLayout } from '@/theme';

import { PhoneReport } from '../components/PhoneReport';
import { TabletReport } from '../components/TabletReport';
import { useReport } from '../components/useReport';

export function ReportsScreen() {
  const { isPhone, isPortraitPhone } = useLayout();
  const { controls, report } = useReport();
  const ReportView = isPhone ? PhoneReport : TabletReport;
  return (
    <Page
      title="Reports"
      subtitle="Tanks, stocks and strains"
      layout={isPhone ? 'bare' : 'fixed'}
      footer={
        isPortraitPhone &&
        report &&
        report.rows.length > 0 && <ExportButtons fill createDocument={report.createDocument} />
      }
    >
      <ReportView controls={controls} report={report} />
    </Page>
  );
}
