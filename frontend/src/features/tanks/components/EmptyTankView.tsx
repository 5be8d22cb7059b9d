import type { Tank } from '@tankside/domain/model';
import { useState } from 'react';

import { EmptyView } from '@/components/ui';
import { useLabNavigation } from '@/navigation/routes';

import { PlaceLabelSheet } from './PlaceLabelSheet';

/** What Tank Detail shows for a tank without fish. */
export function EmptyTankView({ tank }: { tank: Tank }) {
  const navigation = useLabNavigation();
  if (tank.state === 'retired') return <RetiredTankView labelCode={tank.labelCode} />;
  const isQuarantined = tank.state === 'quarantine';
  return (
    <EmptyView
      icon={isQuarantined ? 'warning-outline' : 'fish-outline'}
      tone={isQuarantined ? 'warning' : 'success'}
      title={isQuarantined ? 'Empty, in quarantine' : 'This tank is empty'}
      message="Add the fish that live here, or move fish in from another tank."
      action={{
        label: 'Add a stock',
        icon: 'add',
        onPress: () => navigation.navigate('AddStock', { tankId: tank.id }),
      }}
    />
  );
}

function RetiredTankView({ labelCode }: Pick<Tank, 'labelCode'>) {
  const [isPlacing, setIsPlacing] = useState(false);
  return (
    <>
      <EmptyView
        icon="archive-outline"
        tone="neutral"
        title="This tank is retired"
        message="It is no longer on a rack. Its history is kept."
        action={
          labelCode !== null && { label: 'Reuse this tank', onPress: () => setIsPlacing(true) }
        }
      />
      {isPlacing && labelCode !== null && (
        <PlaceLabelSheet labelCode={labelCode} onClose={() => setIsPlacing(false)} />
      )}
    </>
  );
}
