import { setRecordDeleted } from '@tankside/domain/commands';
import type { Stock } from '@tankside/domain/model';
import { useState } from 'react';

import { useCommandAction } from '@/components/form';
import { MissingRecordPage, Page } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLabNavigation, type ScreenProps } from '@/navigation/routes';

import { SpawnForm } from '../components/SpawnForm';

export function SpawnStockScreen({ route }: ScreenProps<'SpawnStock'>) {
  const { crossId, femaleParentId = null, maleParentId = null } = route.params ?? {};
  const state = useLabState();
  const cross = state.cross.getUndeleted(crossId);
  // Read once, since saving the form creates this stock.
  const [raisedStock] = useState(() => state.stock.get(cross?.offspringStockId));

  if (crossId !== undefined && !cross) return <MissingRecordPage recordName="Cross" />;
  if (raisedStock) return <RaisedClutchPage stock={raisedStock} />;
  const parents = cross
    ? { femaleParentId: cross.femaleStockId, maleParentId: cross.maleStockId }
    : { femaleParentId, maleParentId };
  return <SpawnForm initialParents={parents} cross={cross} />;
}

/** A clutch becomes one stock, so a deleted one is restored rather than created again. */
function RaisedClutchPage({ stock }: { stock: Stock }) {
  const navigation = useLabNavigation();
  const runAction = useCommandAction();
  const openStock = () => navigation.replace('StockDetail', { stockId: stock.id });

  async function restoreAndOpenStock() {
    const isRestored = await runAction(
      setRecordDeleted,
      { type: 'stock', id: stock.id, isDeleted: false },
      { errorMessages: {}, successMessage: 'Stock restored' },
    );
    if (isRestored) openStock();
  }

  return (
    <Page title="New spawned stock" layout="fixed">
      <EmptyView
        icon="fish-outline"
        title="This clutch was already raised"
        message={
          stock.deleted
            ? `It became stock ${stock.code}, which was then deleted. Restore it, and correct it if needed.`
            : `It became stock ${stock.code}.`
        }
        action={
          stock.deleted
            ? { label: 'Restore stock', onPress: () => void restoreAndOpenStock() }
            : { label: 'Open stock', onPress: openStock }
        }
      />
    </Page>
  );
}
