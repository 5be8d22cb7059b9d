import { countDaysBetween } from '@tankside/domain/dates';
import type { Stock } from '@tankside/domain/model';
import { getLifeStage } from '@tankside/domain/stocks';

import { formatStockName, LIFE_STAGE_LABELS } from '@/components/lab';
import { DividedRows, NotesSection, Panel, Pill, PropertyRow, Row } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatDate } from '@/utils';

import { ORIGIN_LABELS } from '../services/stockText';

export function StockProperties({ stock }: { stock: Stock }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const lifeStage = getLifeStage(countDaysBetween(stock.birthDate, useToday()));
  const { strainId, ownerId, femaleParentId, maleParentId } = stock;
  const protocol = state.protocol.get(stock.protocolId);
  const isIncross = femaleParentId !== null && femaleParentId === maleParentId;
  const statusPills = stock.status === 'live' && (
    <Row>
      <Pill tone="success" icon="checkmark-circle" label="Live" />
      <Pill label={LIFE_STAGE_LABELS[lifeStage]} />
    </Row>
  );

  return (
    <Panel title="Details" gap="xs" accessory={statusPills}>
      <DividedRows>
        <PropertyRow
          label="Strain"
          value={state.strain.get(strainId)?.name ?? ''}
          onPress={() => navigation.navigate('StrainDetail', { strainId })}
        />
        {stock.genotype !== '' && <PropertyRow label="Genotype" value={stock.genotype} />}
        <PropertyRow label="Born" value={formatDate(stock.birthDate)} />
        <OriginRow stock={stock} />
        <StockLinkRow label={isIncross ? 'Incross of' : 'Female parent'} stockId={femaleParentId} />
        {!isIncross && <StockLinkRow label="Male parent" stockId={maleParentId} />}
        <PropertyRow
          label="Owner"
          value={state.user.get(ownerId)?.displayName ?? ''}
          onPress={() => navigation.push('Stocks', { ownerId })}
        />
        <PropertyRow
          label="Protocol"
          value={protocol?.title ?? 'None'}
          onPress={
            protocol && (() => navigation.navigate('ProtocolDetail', { protocolId: protocol.id }))
          }
        />
      </DividedRows>
      <NotesSection notes={stock.notes} />
    </Panel>
  );
}

function OriginRow({ stock }: { stock: Stock }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  if (stock.origin === 'distributed')
    return <StockLinkRow label="Distributed from" stockId={stock.sourceStockId} />;

  const transfer = state.transfer
    .getAll()
    .find(({ direction, stockIds }) => direction === 'import' && stockIds.includes(stock.id));
  if (!transfer) return <PropertyRow label="Origin" value={ORIGIN_LABELS[stock.origin]} />;
  return (
    <PropertyRow
      label="Imported from"
      value={transfer.institution}
      onPress={() => navigation.navigate('TransferDetail', { transferId: transfer.id })}
    />
  );
}

function StockLinkRow({ label, stockId }: { label: string; stockId: string | null }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const stock = state.stock.get(stockId);
  if (!stock) return <PropertyRow label={label} value="Unknown" />;
  return (
    <PropertyRow
      label={label}
      value={formatStockName(state, stock)}
      onPress={() => navigation.push('StockDetail', { stockId: stock.id })}
    />
  );
}
