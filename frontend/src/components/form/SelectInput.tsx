import { createSearch } from '@tankside/domain/search';

import { EmptyView, OptionSheet, type Choice } from '@/components/ui';

import type { InputProps } from './Field';
import { PickerInput } from './PickerInput';

/** A longer list gets a search box. */
const MAX_UNSEARCHABLE_CHOICE_COUNT = 7;

export interface SelectChoice<Value> extends Choice<Value> {
  description?: string;
}

/** The props of an input that picks one record or choice; `value` is null while there is none. */
export interface SelectProps<Value = string> extends InputProps<Value | null> {
  placeholder?: string;
  /** Adds a button that clears the value. */
  isOptional?: boolean;
}

const searchChoices = createSearch<SelectChoice<unknown>>((choice) => [choice.label]);

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly SelectChoice<Value>[];
  value: Value | null;
  isSearchable?: boolean;
  /** Says what to do when there are no choices. */
  emptyMessage?: string;
  onPick: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of `choices`, then closes. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  value,
  isSearchable = choices.length > MAX_UNSEARCHABLE_CHOICE_COUNT,
  emptyMessage = '',
  onPick,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <OptionSheet
      title={title}
      searchLabel={isSearchable ? 'Search' : undefined}
      listOptions={(query) => searchChoices(choices, query) as SelectChoice<Value>[]}
      describeOption={(choice) => ({
        key: choice.value,
        title: choice.label,
        subtitle: choice.description,
      })}
      selectedKey={value}
      renderEmpty={
        choices.length === 0
          ? () => (
              <EmptyView
                icon="file-tray-outline"
                tone="neutral"
                title="Nothing to choose yet"
                message={emptyMessage}
              />
            )
          : undefined
      }
      onPick={(choice) => {
        onClose();
        onPick(choice.value);
      }}
      onClose={onClose}
    />
  );
}

export function SelectInput<Value extends string>({
  choices,
  value,
  onChange,
  isOptional,
  isSearchable,
  emptyMessage,
  ...inputProps
}: SelectProps<Value> &
  Pick<ChoiceSheetProps<Value>, 'choices' | 'isSearchable' | 'emptyMessage'>) {
  return (
    <PickerInput
      {...inputProps}
      valueText={choices.find((choice) => choice.value === value)?.label}
      onClear={isOptional ? () => onChange(null) : undefined}
      renderPicker={(closePicker) => (
        <ChoiceSheet
          title={inputProps.label}
          choices={choices}
          value={value}
          isSearchable={isSearchable}
          emptyMessage={emptyMessage}
          onPick={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
