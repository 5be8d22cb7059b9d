import { estimateInbreeding } from '@tankside/domain/genealogy';

import { Notice } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { formatCount } from '@/utils';

import { formatCoefficient } from '../services/genealogyText';

/** The coefficient after one full-sibling mating, which is routine. More gets a warning. */
const SINGLE_INCROSS_COEFFICIENT = 0.25;

interface InbreedingNoticeProps {
  femaleParentId: string | null;
  maleParentId: string | null;
}

/** The coefficient that the offspring of two stocks would have. Empty until both are chosen. */
export function InbreedingNotice({ femaleParentId, maleParentId }: InbreedingNoticeProps) {
  const { coefficient, generationCount } = useLabQuery(
    estimateInbreeding,
    femaleParentId,
    maleParentId,
  );
  if (femaleParentId === null || maleParentId === null) return null;
  if (coefficient === null) {
    return (
      <Notice
        tone="neutral"
        icon="git-network-outline"
        title="Inbreeding (F): pedigree incomplete."
        message="Not all grandparents are on record."
      />
    );
  }
  const isHigh = coefficient > SINGLE_INCROSS_COEFFICIENT;
  const basis = `Estimate from ${formatCount(generationCount, 'generation')}.`;
  return (
    <Notice
      tone={isHigh ? 'warning' : 'info'}
      icon={isHigh ? 'warning-outline' : 'git-network-outline'}
      title={`Inbreeding (F): ${formatCoefficient(coefficient)}.`}
      message={isHigh ? `${basis} Consider an outcross.` : basis}
    />
  );
}
