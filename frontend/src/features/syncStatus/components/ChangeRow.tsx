import type { LabState } from '@tankside/domain/state';

import { ListRow, Typography } from '@/components/ui';
import { useLabCalendar } from '@/hooks';
import { tones } from '@/theme';

import { describeChange } from '../services/describeChange';
import { findChangeProblem, formatAuthorship, type ListedChange } from '../services/listedChange';

interface ChangeRowProps {
  state: LabState;
  change: ListedChange;
  isSelected: boolean;
  onPress: () => void;
}

export function ChangeRow({ state, change, isSelected, onPress }: ChangeRowProps) {
  const calendar = useLabCalendar();
  const { icon, tone, title } = describeChange(state, change);
  const problem = findChangeProblem(state, change);
  return (
    <ListRow
      variant="card"
      icon={icon}
      tone={tone}
      title={title}
      subtitle={formatAuthorship(state, change, calendar)}
      footer={
        problem && (
          <Typography variant="label" style={{ color: tones[problem.tone].text }}>
            {problem.message}
          </Typography>
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
