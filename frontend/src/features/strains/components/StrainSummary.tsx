import { countDaysBetween } from '@tankside/domain/dates';
import type { Strain } from '@tankside/domain/model';
import { getStrainColony } from '@tankside/domain/stocks';

import {
  Column,
  DividedRows,
  Grid,
  Notice,
  PropertyRow,
  StatTile,
  Typography,
} from '@/components/ui';
import { useLabQuery, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount, formatNumber } from '@/utils';

import { useRenewalStrainIds } from './useRenewalStrainIds';

export function StrainSummary({ strain }: { strain: Strain }) {
  const navigation = useLabNavigation();
  const today = useToday();
  const { liveStocks, fishCount, tankCount } = useLabQuery(getStrainColony, strain.id);
  const isDueForRenewal = useRenewalStrainIds().has(strain.id);
  const [youngestStock] = liveStocks;
  const youngestAgeDays = countDaysBetween(youngestStock?.birthDate ?? today, today);

  return (
    <Column>
      {youngestStock && isDueForRenewal && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="Due for renewal."
          message="Breed this strain before its fish stop spawning."
          action={{
            label: 'New spawn',
            onPress: () => navigation.navigate('SpawnStock', { femaleParentId: youngestStock.id }),
          }}
        />
      )}
      {youngestStock && (
        <Grid columnCount={2} gap="sm">
          <StatTile
            tone="success"
            label="Live fish"
            value={formatNumber(fishCount)}
            caption={`in ${formatCount(tankCount, 'tank')}`}
            onPress={() => navigation.push('Stocks', { strainId: strain.id })}
          />
          <StatTile
            tone="info"
            label="Youngest stock"
            value={formatNumber(youngestAgeDays)}
            caption={youngestAgeDays === 1 ? 'day' : 'days'}
            onPress={() => navigation.navigate('StockDetail', { stockId: youngestStock.id })}
          />
        </Grid>
      )}
      {strain.description !== '' && <Typography color="secondary">{strain.description}</Typography>}
      <DividedRows>
        <PropertyRow label="Genotype" value={strain.genotype || 'Not recorded'} />
        {strain.alleles.length > 0 && (
          <PropertyRow label="Alleles" value={strain.alleles.join(', ')} />
        )}
        {strain.aliases.length > 0 && (
          <PropertyRow label="Also called" value={strain.aliases.join('\n')} />
        )}
      </DividedRows>
    </Column>
  );
}
