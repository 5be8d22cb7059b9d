import { MissingRecordPage } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { CrossDetail } from '../components/CrossDetail';

export function CrossDetailScreen({ route, navigation }: ScreenProps<'CrossDetail'>) {
  const cross = useLabState().cross.getUndeleted(route.params.crossId);
  if (!cross) return <MissingRecordPage recordName="Cross" />;
  return <CrossDetail cross={cross} pageTitle="Cross" onDeleted={navigation.goBack} />;
}
