import { listExperiments } from '@tankside/domain/experiments';

import { RelatedRecordsPanel } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { ExperimentRow } from './ExperimentRow';

/** The experiments of a stock, or else of a protocol. */
export function ExperimentsPanel({
  stockId,
  protocolId,
}: {
  stockId?: string;
  protocolId?: string;
}) {
  const navigation = useLabNavigation();
  return (
    <RelatedRecordsPanel
      title="Experiments"
      items={useLabQuery(listExperiments, stockId ?? protocolId)}
      renderRow={(experiment) => (
        <ExperimentRow
          key={experiment.id}
          experiment={experiment}
          hasProtocolTitle={stockId !== undefined}
          onPress={() => navigation.navigate('ExperimentDetail', { experimentId: experiment.id })}
        />
      )}
      emptyMessage={`No experiment uses this ${stockId ? 'stock' : 'protocol'} yet.`}
      addAction={{
        label: 'Add an experiment',
        onPress: () => navigation.navigate('ExperimentForm', { stockId, protocolId }),
      }}
    />
  );
}
