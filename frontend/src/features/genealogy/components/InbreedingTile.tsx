import type { Stock } from '@tankside/domain/model';

import { StatTile } from '@/components/ui';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { formatCoefficient } from '../services/genealogyText';
import { useInbreedingEstimate } from './useInbreedingEstimate';

export function InbreedingTile({ stock, onPress }: { stock: Stock; onPress: () => void }) {
  const { isPhone } = useLayout();
  const estimate = useInbreedingEstimate(stock.femaleParentId, stock.maleParentId);
  const tileProps = { label: 'Inbreeding (F)', onPress };
  if (!estimate) return <StatTile {...tileProps} value="–" caption="estimating…" />;

  const { coefficient, generationCount } = estimate;
  if (coefficient === null)
    return <StatTile {...tileProps} value="–" caption="pedigree incomplete" />;
  return (
    <StatTile
      {...tileProps}
      value={formatCoefficient(coefficient)}
      caption={isPhone ? 'estimate' : `estimate, ${formatCount(generationCount, 'generation')}`}
    />
  );
}
