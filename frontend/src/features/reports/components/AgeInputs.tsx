import { NumberEntry } from '@/components/form';
import { Grid } from '@/components/ui';

import type { ReportControls } from './useReport';

const AGE_INPUT_PROPS = {
  unit: 'days',
  placeholder: 'Any',
  isInteger: true,
  maxLength: 5,
  returnKeyType: 'done',
} as const;

export function AgeInputs({ controls }: { controls: ReportControls }) {
  return (
    <Grid columnCount={2} gap="lg">
      <NumberEntry label="Age from" {...AGE_INPUT_PROPS} {...controls.minAge} />
      <NumberEntry label="Age to" {...AGE_INPUT_PROPS} {...controls.maxAge} />
    </Grid>
  );
}
