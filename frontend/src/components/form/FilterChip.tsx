import { useState } from 'react';

import { ChoiceChip } from '@/components/ui';

import type { FieldBinding } from './Field';
import { ChoiceSheet, type SelectChoice } from './SelectInput';

const NO_FILTER = '';

interface FilterChipProps<Value> extends FieldBinding<Value | null> {
  label: string;
  /** The choice that removes the filter, such as "Everyone". */
  noFilterLabel: string;
  choices: readonly SelectChoice<Value>[];
}

/** A chip that filters a list by one of `choices`. A null value is no filter. */
export function FilterChip<Value extends string>({
  label,
  noFilterLabel,
  choices,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === value);
  return (
    <>
      <ChoiceChip
        role="button"
        label={selectedChoice?.label ?? label}
        isSelected={selectedChoice !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet<Value | typeof NO_FILTER>
          title={label}
          choices={[{ value: NO_FILTER, label: noFilterLabel }, ...choices]}
          value={value ?? NO_FILTER}
          onPick={(pickedValue) => onChange(pickedValue === NO_FILTER ? null : pickedValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
