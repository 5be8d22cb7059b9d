import type { Stock } from '@tankside/domain/model';
import { canEditStock } from '@tankside/domain/permissions';
import { useState } from 'react';

import { ActionButton, Panel, Pill, Row, Typography } from '@/components/ui';
import { HealthEventSheet, MoveFishSheet, RecountSheet } from '@/features/tanks';
import { useCurrentUser } from '@/hooks';
import { useLayout } from '@/theme';
import { formatFishCount } from '@/utils';

export function UnassignedFishPanel({ stock }: { stock: Stock }) {
  const canMove = canEditStock(useCurrentUser(), stock);
  const { isPhone } = useLayout();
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
          <ActionButton
            fill={isPhone}
            label="Place in a tank"
            onPress={() => setSheetName('move')}
          />
        )}
        <ActionButton
          fill={isPhone}
          variant="secondary"
          label="Recount"
          onPress={() => setSheetName('recount')}
        />
        <ActionButton
          fill={isPhone}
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
