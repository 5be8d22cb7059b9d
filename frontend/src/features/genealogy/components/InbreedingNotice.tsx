import { Notice } from '@/components/ui';
import { formatCount } from '@/utils';

import { formatCoefficient } from '../services/genealogyText';
import { useInbreedingEstimate } from './useInbreedingEstimate';

/** The coefficient after one full-sibling mating, which is routine. More gets a warning. */
const SINGLE_INCROSS_COEFFICIENT = 0.25;

interface InbreedingNoticeProps {
  femaleParentId: string;
  maleParentId: string;
}

/** The coefficient that the offspring of two stocks would have. */
export function InbreedingNotice({ femaleParentId, maleParentId }: InbreedingNoticeProps) {
  const estimate = useInbreedingEstimate(femaleParentId, maleParentId);
  if (!estimate)
    return <Notice tone="neutral" icon="git-network-outline" message="Estimating inbreeding…" />;

  const { coefficient, generationCount } = estimate;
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
