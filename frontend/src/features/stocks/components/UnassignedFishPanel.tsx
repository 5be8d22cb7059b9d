import type { Stock } from '@tankside/domain/model';
import { canEditStock } from '@tankside/domain/permissions';
import { useState } from 'react';

import { ActionButton, Panel, Pill, Row, Typography } from '@/components/ui';
import { HealthEventSheet, MoveFishSheet, RecountSheet } from '@/features/tanks';
import { useCurrentUser } from '@/hooks';
import { formatFishCount } from '@/utils';

export function UnassignedFishPanel({ stock }: { stock: Stock }) {
  const canMove = canEditStock(useCurrentUser(), stock);
  const [sheetName, setSheetName] = useState<'move' | 'recount' | 'death'>();
  const sheetProps = {
    location: { stockId: stock.id, tankId: null },
    onClose: () => setSheetName(undefined),
  };

  return (
    <Panel
      title="Without a tank"
      accessory={
        <Pill tone="warning" icon="warning" label={formatFishCount(stock.unassignedCount)} />
      }
    >
      <Typography color="muted">
        {canMove
          ? 'These fish are counted, but no tank is recorded for them.'
          : 'These fish are counted, but no tank is recorded for them. Their owner or a manager can place them.'}
      </Typography>
      <Row wrap>
        {canMove && (
          <ActionButton fill label="Place in a tank" onPress={() => setSheetName('move')} />
        )}
        <ActionButton
          fill
          variant="secondary"
          label="Recount"
          onPress={() => setSheetName('recount')}
        />
        <ActionButton
          fill
          variant="secondary"
          label="Log death"
          onPress={() => setSheetName('death')}
        />
      </Row>
      {sheetName === 'move' && <MoveFishSheet {...sheetProps} />}
      {sheetName === 'recount' && <RecountSheet {...sheetProps} />}
      {sheetName === 'death' && <HealthEventSheet {...sheetProps} kind="death" />}
    </Panel>
  );
}
