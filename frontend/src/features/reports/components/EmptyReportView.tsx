import { EmptyView, NoMatchesView } from '@/components/ui';
import { useLabNavigation } from '@/navigation/routes';

import type { ReportViewProps } from './useReport';

export function EmptyReportView({ controls, report }: ReportViewProps) {
  const navigation = useLabNavigation();
  if (controls.hasFilter) {
    return (
      <NoMatchesView
        message={
          report ? 'No live fish match these filters.' : 'Correct the age range to see the report.'
        }
        action={{ label: 'Clear filters', onPress: controls.clearFilters }}
      />
    );
  }
  return (
    <EmptyView
      icon="document-text-outline"
      title="No fish to report yet"
      message="Add a stock, and its tanks, age and count appear here, ready to export."
      action={{ label: 'Add a stock', icon: 'add', onPress: () => navigation.navigate('AddStock') }}
    />
  );
}
