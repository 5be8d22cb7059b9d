import { MissingRecordPage } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { ExperimentDetail } from '../components/ExperimentDetail';

export function ExperimentDetailScreen({ route, navigation }: ScreenProps<'ExperimentDetail'>) {
  const experiment = useLabState().experiment.getUndeleted(route.params.experimentId);
  if (!experiment) return <MissingRecordPage recordName="Experiment" />;
  return (
    <ExperimentDetail
      experiment={experiment}
      pageTitle="Experiment"
      onDeleted={navigation.goBack}
    />
  );
}
