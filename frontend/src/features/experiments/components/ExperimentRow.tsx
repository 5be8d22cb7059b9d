import type { Experiment } from '@tankside/domain/model';

import { ListRow, Pill, type ListRowProps } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { formatCount, formatDate, joinDetails } from '@/utils';

export function ExperimentRow({
  experiment,
  hasProtocolTitle = true,
  ...rowProps
}: { experiment: Experiment; hasProtocolTitle?: boolean } & Partial<ListRowProps>) {
  const protocol = useLabState().protocol.get(experiment.protocolId);
  const isPlanned = experiment.start > useToday();
  return (
    <ListRow
      {...rowProps}
      icon="flask-outline"
      title={experiment.title}
      subtitle={joinDetails(
        formatDate(experiment.start),
        formatCount(experiment.stockIds.length, 'stock'),
        hasProtocolTitle && protocol?.title,
      )}
      trailing={isPlanned && <Pill label="Planned" tone="info" />}
    />
  );
}
