import type { HealthEvent } from '@tankside/domain/model';
import { useState } from 'react';

import { formatStockName, formatTankLocation } from '@/components/lab';
import { DividedRows, ListRow, Sheet } from '@/components/ui';
import { HealthEventSheet } from '@/features/tanks';
import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

/** Asks what was found in a stocked tank, then logs it. */
export function FindingSheet({ tankId, onClose }: { tankId: string; onClose: () => void }) {
  const navigation = useLabNavigation();
  const state = useLabState();
  // Fixed while the sheet is open, since the death of its last fish empties the tank.
  const [stock] = useState(() => state.stock.get(state.tank.get(tankId)?.stockId));
  const [kind, setKind] = useState<HealthEvent['kind']>();

  function openTank() {
    onClose();
    navigation.navigate('TankDetail', { tankId });
  }

  if (!stock) return null;
  if (kind)
    return (
      <HealthEventSheet kind={kind} location={{ tankId, stockId: stock.id }} onClose={onClose} />
    );
  return (
    <Sheet
      title={formatTankLocation(state, tankId)}
      subtitle={formatStockName(state, stock)}
      onClose={onClose}
    >
      <DividedRows>
        <ListRow
          icon="remove-circle-outline"
          tone="error"
          title="Log death"
          onPress={() => setKind('death')}
        />
        <ListRow
          icon="medkit-outline"
          tone="warning"
          title="Log sickness"
          onPress={() => setKind('sickness')}
        />
        <ListRow icon="fish-outline" title="Open tank" onPress={openTank} />
      </DividedRows>
    </Sheet>
  );
}
