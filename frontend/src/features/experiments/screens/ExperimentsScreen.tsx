import { createExperimentSearch } from '@tankside/domain/experiments';

import { RecordListPage } from '@/components/layout';
import { EmptyView, type Action } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils';

import { ExperimentDetail } from '../components/ExperimentDetail';
import { ExperimentRow } from '../components/ExperimentRow';

export function ExperimentsScreen({ navigation }: ScreenProps<'Experiments'>) {
  const experimentCount = useLabState().experiment.getAll().length;
  const searchExperiments = useLabQuery(createExperimentSearch);
  const addAction: Action = {
    label: 'New experiment',
    icon: 'add',
    onPress: () => navigation.navigate('ExperimentForm'),
  };
  return (
    <RecordListPage
      title="Experiments"
      subtitle={formatCount(experimentCount, 'experiment')}
      addAction={addAction}
      searchLabel="Search experiments"
      searchPlaceholder="Title, protocol, strain or stock"
      listItems={searchExperiments}
      renderRow={(experiment, rowProps) => <ExperimentRow experiment={experiment} {...rowProps} />}
      renderPane={(experiment) => <ExperimentDetail experiment={experiment} />}
      onOpen={({ id }) => navigation.navigate('ExperimentDetail', { experimentId: id })}
      emptyView={
        experimentCount === 0 && (
          <EmptyView
            icon="flask-outline"
            title="No experiments yet"
            message="Record which stocks an experiment uses, and under which protocol."
            action={addAction}
          />
        )
      }
    />
  );
}
