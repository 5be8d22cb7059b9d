import { useState, type ReactNode } from 'react';

import {
  ActionButton,
  DividedRows,
  IconAction,
  ListRow,
  type IconName,
  type OptionDescription,
} from '@/components/ui';
import { joinDetails } from '@/utils';

import type { InputProps } from './Field';
import { InputFrame } from './InputFrame';

interface RecordListInputProps extends InputProps<string[]> {
  icon: IconName;
  addLabel: string;
  /** Returns undefined for a record that was deleted. */
  describeRecord: (id: string) => Omit<OptionDescription, 'key'> | undefined;
  renderPicker: (props: {
    title: string;
    onPick: (id: string) => void;
    onClose: () => void;
  }) => ReactNode;
}

/** Picks several records, one at a time. Its value is their IDs. */
export function RecordListInput({
  value,
  onChange,
  icon,
  addLabel,
  describeRecord,
  renderPicker,
  ...frameProps
}: RecordListInputProps) {
  const [isOpen, setIsOpen] = useState(false);

  function renderRow(id: string) {
    const { title, subtitle } = describeRecord(id) ?? { title: 'Deleted record' };
    const removeButton = (
      <IconAction
        label={`Remove ${joinDetails(title, subtitle)}`}
        icon="close-circle"
        color="muted"
        onPress={() => onChange(value.filter((otherId) => otherId !== id))}
      />
    );
    return (
      <ListRow key={id} icon={icon} title={title} subtitle={subtitle} trailing={removeButton} />
    );
  }

  return (
    <InputFrame {...frameProps}>
      <DividedRows>{value.map(renderRow)}</DividedRows>
      <ActionButton
        variant="secondary"
        icon="add"
        label={addLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen &&
        renderPicker({
          title: addLabel,
          onPick: (id) => onChange([...new Set([...value, id])]),
          onClose: () => setIsOpen(false),
        })}
    </InputFrame>
  );
}
