import { estimateInbreeding } from '@tankside/domain/genealogy';

import { StatTile } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { formatCoefficient } from '../services/genealogyText';

const LABEL = 'Inbreeding (F)';

export function InbreedingTile({ stockId }: { stockId: string }) {
  const { isPhone } = useLayout();
  const { femaleParentId = null, maleParentId = null } = useLabState().stock.get(stockId) ?? {};
  const { coefficient, generationCount } = useLabQuery(
    estimateInbreeding,
    femaleParentId,
    maleParentId,
  );
  if (coefficient === null)
    return <StatTile label={LABEL} value="–" caption="pedigree incomplete" />;
  return (
    <StatTile
      label={LABEL}
      value={formatCoefficient(coefficient)}
      caption={isPhone ? 'estimate' : `estimate, ${formatCount(generationCount, 'generation')}`}
    />
  );
}
