import { listUnpositionedTanks } from '@tankside/domain/tanks';

import { ListRow } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils';

/** Opens Place tanks. It shows nothing if every tank has a position. */
export function PlaceTanksRow() {
  const navigation = useLabNavigation();
  const tanks = useLabQuery(listUnpositionedTanks);
  if (tanks.length === 0) return null;
  return (
    <ListRow
      variant="card"
      icon="grid-outline"
      tone="warning"
      title={`Place ${formatCount(tanks.length, 'tank')}`}
      subtitle="Fill a rack in order, or scan and tap"
      onPress={() => navigation.navigate('PlaceTanks')}
    />
  );
}
