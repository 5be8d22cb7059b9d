import type { Strain } from '@tankside/domain/model';
import { findMatchRange } from '@tankside/domain/search';
import { isStrainQueryLongEnough, listStrainStocks } from '@tankside/domain/strains';

import type { RecordRowProps } from '@/components/layout';
import { ListRow, Pill, type PillProps } from '@/components/ui';
import { useLabState } from '@/hooks';
import { formatCount } from '@/utils';

/** Prefers the allele or alias that explains why the strain matches `query`. */
function describeTerms({ name, alleles, aliases }: Strain, query: string): string | undefined {
  const isMatch = (term: string) => findMatchRange(term, query) !== undefined;
  if (!isMatch(name)) {
    const allele = alleles.find(isMatch);
    if (allele) return `Allele ${allele}`;
    const alias = aliases.find(isMatch);
    if (alias) return `Also ${alias}`;
  }
  if (alleles.length > 0)
    return `${alleles.length === 1 ? 'Allele' : 'Alleles'} ${alleles.join(', ')}`;
  return aliases.length > 0 ? `Also ${aliases.join(', ')}` : undefined;
}

function getStatusPill(liveStockCount: number, isDueForRenewal: boolean): PillProps {
  if (liveStockCount === 0) return { label: 'No live fish' };
  if (isDueForRenewal) return { label: 'Renew', tone: 'warning', icon: 'time' };
  return { label: formatCount(liveStockCount, 'stock'), tone: 'success' };
}

interface StrainRowProps extends RecordRowProps {
  strain: Strain;
  isDueForRenewal: boolean;
}

export function StrainRow({ strain, isDueForRenewal, query = '', ...rowProps }: StrainRowProps) {
  const liveStocks = listStrainStocks(useLabState(), strain.id, 'live');
  const activeQuery = isStrainQueryLongEnough(query) ? query : '';
  return (
    <ListRow
      {...rowProps}
      query={activeQuery}
      title={strain.name}
      subtitle={describeTerms(strain, activeQuery)}
      trailing={<Pill {...getStatusPill(liveStocks.length, isDueForRenewal)} />}
    />
  );
}
