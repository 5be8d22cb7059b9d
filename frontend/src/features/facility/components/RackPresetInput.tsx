import type { RackPresetName } from '@tankside/domain/facility';

import { InputFrame, type FieldBinding } from '@/components/form';
import { ChoiceCard, Column } from '@/components/ui';

const PRESETS: { name: RackPresetName; title: string; description: string }[] = [
  { name: 'generic', title: 'Generic rack', description: 'Choose the number of shelves and slots' },
  {
    name: 'zebtecStandard',
    title: 'ZebTEC, standard tanks',
    description: 'Typically 4–6 shelves of 10 × 3.5 L',
  },
  {
    name: 'zebtecSmall',
    title: 'ZebTEC, small tanks',
    description: 'Typically 5–6 shelves of 15 × 1.1 L',
  },
];

export function RackPresetInput({ value, onChange }: FieldBinding<RackPresetName>) {
  return (
    <InputFrame label="Layout">
      <Column gap="sm" role="radiogroup" aria-label="Layout">
        {PRESETS.map(({ name, ...text }) => (
          <ChoiceCard
            key={name}
            {...text}
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </Column>
    </InputFrame>
  );
}
