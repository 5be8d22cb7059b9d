import { countDaysBetween } from '@tankside/domain/dates';
import type { Tank } from '@tankside/domain/model';
import { getLifeStage } from '@tankside/domain/stocks';
import type { TankContents } from '@tankside/domain/tanks';

import { formatSexCounts, LIFE_STAGE_LABELS } from '@/components/lab';
import {
  Column,
  DividedRows,
  Grid,
  Pill,
  PropertyRow,
  Row,
  StatTile,
  Touchable,
  Typography,
} from '@/components/ui';
import { useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';
import { formatNumber, formatVolume } from '@/utils';

export function TankSummary({ tank, contents }: { tank: Tank; contents: TankContents }) {
  const navigation = useLabNavigation();
  const { assignment, stock, strain, owner, protocol } = contents;
  const ageDays = countDaysBetween(stock.birthDate, useToday());
  const sexCounts = formatSexCounts(assignment);

  return (
    <Column gap="sm">
      <Touchable
        role="link"
        hitSlop={spacing.sm}
        onPress={() => navigation.navigate('StrainDetail', { strainId: strain.id })}
      >
        {/* A zero-width space lets the name wrap between its transgenes. */}
        <Typography variant="title">{strain.name.replaceAll(';', ';\u200b')}</Typography>
      </Touchable>
      <Row wrap>
        {tank.state === 'quarantine' ? (
          <Pill tone="warning" icon="warning" label="Quarantine" />
        ) : (
          <Pill tone="success" icon="checkmark-circle" label="Active" />
        )}
        <Pill label={LIFE_STAGE_LABELS[getLifeStage(ageDays)]} />
        {sexCounts !== '' && <Pill label={sexCounts} />}
      </Row>
      <Grid columnCount={2} gap="sm">
        <StatTile
          tone="success"
          label="Fish"
          value={formatNumber(assignment.count)}
          caption={`in ${formatVolume(tank.volumeL)}`}
          onPress={() =>
            navigation.navigate('StockDetail', { stockId: stock.id, initialTab: 'History' })
          }
        />
        <StatTile
          tone="info"
          label="Age"
          value={formatNumber(ageDays)}
          caption={ageDays === 1 ? 'day' : 'days'}
        />
      </Grid>
      <DividedRows>
        <PropertyRow
          label="Stock"
          value={stock.code}
          onPress={() => navigation.navigate('StockDetail', { stockId: stock.id })}
        />
        {stock.genotype !== '' && <PropertyRow label="Genotype" value={stock.genotype} />}
        <PropertyRow label="Owner" value={owner.displayName} />
        {protocol && (
          <PropertyRow
            label="Protocol"
            value={protocol.title}
            onPress={() => navigation.navigate('ProtocolDetail', { protocolId: protocol.id })}
          />
        )}
        {stock.notes !== '' && <PropertyRow label="Notes" value={stock.notes} />}
      </DividedRows>
    </Column>
  );
}
