import { formatRecordName } from '@/components/lab';
import { Page } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useAppSelector, useLabQuery } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { selectSyncSummary } from '@/store';
import { joinDetails } from '@/utils';

import { RevisionList } from '../components/RevisionList';

const RECORD_TYPE_LABELS = { tank: 'Tank', stock: 'Stock', strain: 'Strain', protocol: 'Protocol' };

export function ChangeHistoryScreen({ route, navigation }: ScreenProps<'ChangeHistory'>) {
  const { recordType, recordId } = route.params;
  const recordName = useLabQuery(formatRecordName, recordType, recordId);
  const hasPendingChanges = useAppSelector((state) => selectSyncSummary(state).pendingCount > 0);

  return (
    <Page
      title="Change history"
      subtitle={joinDetails(RECORD_TYPE_LABELS[recordType], recordName)}
      layout="fixed"
      isNarrow
    >
      {recordType === 'stock' && (
        <Notice
          tone="info"
          message="Deaths, moves and recounts are listed with the stock."
          action={{
            label: 'Show',
            onPress: () =>
              navigation.push('StockDetail', { stockId: recordId, initialTab: 'History' }),
          }}
        />
      )}
      {/* The list reloads when the server has received this device's changes. */}
      <RevisionList
        key={`${recordId}:${hasPendingChanges}`}
        recordType={recordType}
        recordId={recordId}
      />
    </Page>
  );
}
