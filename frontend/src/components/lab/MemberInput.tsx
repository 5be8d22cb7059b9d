import { sortByText } from '@tankside/domain/search';
import type { LabState } from '@tankside/domain/state';

import { SelectInput, type SelectChoice, type SelectProps } from '@/components/form';
import { useLabQuery } from '@/hooks';

import { ROLE_LABELS } from './labText';

/** Lists every member, deactivated ones too, since they can still own stocks. */
export function listMemberChoices(
  state: LabState,
): (SelectChoice<string> & { isActive: boolean })[] {
  return sortByText(state.user.getAll(), (user) => user.displayName).map((user) => ({
    value: user.id,
    label: user.displayName,
    description: user.active ? ROLE_LABELS[user.role] : 'Deactivated',
    isActive: user.active,
  }));
}

export function MemberInput({
  includesDeactivated,
  ...props
}: SelectProps & { includesDeactivated?: boolean }) {
  const choices = useLabQuery(listMemberChoices).filter(
    (choice) => includesDeactivated || choice.isActive || choice.value === props.value,
  );
  return <SelectInput {...props} choices={choices} isSearchable />;
}
