import type { ProtocolStats } from '@tankside/domain/api';

import { ExportButtons } from '@/components/export';
import { formatDateRange } from '@/components/period';
import { DividedRows, PropertyRow, Sheet } from '@/components/ui';
import { useAppSelector, useLabQuery, useToday } from '@/hooks';
import { selectSyncSummary } from '@/store';
import { formatCount } from '@/utils';

import { createAnimalCareReport } from '../services/createAnimalCareReport';
import { OfflineNotice } from './OfflineNotice';

export function ReportSheet({ stats, onClose }: { stats: ProtocolStats; onClose: () => void }) {
  const { connection, lastSyncedAt } = useAppSelector(selectSyncSummary);
  const offlineSince = connection === 'offline' ? lastSyncedAt : null;
  const report = useLabQuery(createAnimalCareReport, stats, useToday(), offlineSince);
  return (
    <Sheet
      title={report.title}
      subtitle={formatDateRange(stats)}
      footer={<ExportButtons createDocument={() => report} fill />}
      onClose={onClose}
    >
      <OfflineNotice />
      <DividedRows>
        {report.tables.map(({ title = '', rows }) => (
          <PropertyRow key={title} label={title} value={formatCount(rows.length, 'row')} />
        ))}
      </DividedRows>
    </Sheet>
  );
}
