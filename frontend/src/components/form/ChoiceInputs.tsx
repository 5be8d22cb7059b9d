import { Switch } from 'react-native-paper';

import { ChoiceChip, ListRow, Row, SegmentPicker, type Choice } from '@/components/ui';
import { sizes } from '@/theme';

import type { InputProps } from './Field';
import { InputFrame } from './InputFrame';

interface ChoiceInputProps<Value> extends InputProps<Value> {
  choices: readonly Choice<Value>[];
}

export function ChipInput<Value>({
  label,
  hint,
  error,
  choices,
  value,
  onChange,
}: ChoiceInputProps<Value>) {
  return (
    <InputFrame label={label} hint={hint} error={error}>
      <Row role="radiogroup" aria-label={label} wrap>
        {choices.map((choice) => (
          <ChoiceChip
            key={choice.label}
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </InputFrame>
  );
}

export function SegmentInput<Value>({ hint, error, ...pickerProps }: ChoiceInputProps<Value>) {
  return (
    <InputFrame label={pickerProps.label} hint={hint} error={error}>
      <SegmentPicker {...pickerProps} minHeight={sizes.control} />
    </InputFrame>
  );
}

export function SwitchInput({ label, hint, value, onChange }: InputProps<boolean>) {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={<Switch aria-label={label} value={value} onValueChange={onChange} />}
    />
  );
}

/** Returns the entries of `labels` as choices, in order. */
export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
