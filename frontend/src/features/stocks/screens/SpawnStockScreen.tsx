import { MissingRecordPage } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { SpawnForm } from '../components/SpawnForm';

export function SpawnStockScreen({ route }: ScreenProps<'SpawnStock'>) {
  const { crossId, femaleParentId = null, maleParentId = null } = route.params ?? {};
  const cross = useLabState().cross.getUndeleted(crossId);
  if (crossId !== undefined && !cross) return <MissingRecordPage recordName="Cross" />;

  const parents = cross
    ? { femaleParentId: cross.femaleStockId, maleParentId: cross.maleStockId }
    : { femaleParentId, maleParentId };
  return <SpawnForm initialParents={parents} cross={cross} />;
}
