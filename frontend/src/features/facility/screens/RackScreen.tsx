import { MissingRecordPage } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { RackPage } from '../components/RackPage';

export function RackScreen({ route, navigation }: ScreenProps<'Rack'>) {
  const rack = useLabState().rack.getUndeleted(route.params.rackId);
  if (!rack) return <MissingRecordPage recordName="Rack" />;
  return (
    <RackPage
      key={rack.id}
      rack={rack}
      selection={route.params}
      onChangeSelection={navigation.setParams}
    />
  );
}
