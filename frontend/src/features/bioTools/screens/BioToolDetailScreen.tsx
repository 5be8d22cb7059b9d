import { MissingRecordPage } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { BioToolDetail } from '../components/BioToolDetail';

export function BioToolDetailScreen({ route, navigation }: ScreenProps<'BioToolDetail'>) {
  const tool = useLabState().bioTool.getUndeleted(route.params.bioToolId);
  if (!tool) return <MissingRecordPage recordName="Biological tool" />;
  return <BioToolDetail tool={tool} pageTitle="Biological tool" onDeleted={navigation.goBack} />;
}
