import { canManageFacility } from '@tankside/domain/permissions';
import { sortByText } from '@tankside/domain/search';
import type { LabState } from '@tankside/domain/state';

import { SelectInput, type SelectChoice, type SelectProps } from '@/components/form';
import { useCurrentUser, useLabQuery } from '@/hooks';
import { formatDate } from '@/utils';

export function listAnimalProtocolChoices(state: LabState): SelectChoice<string>[] {
  const protocols = state.protocol
    .getAll()
    .filter((protocol) => protocol.kind === 'animalProtocol');
  return sortByText(protocols, (protocol) => protocol.title).map(({ id, title, validUntil }) => ({
    value: id,
    label: title,
    description: validUntil === null ? undefined : `Valid until ${formatDate(validUntil)}`,
  }));
}

/** Picks an animal protocol. */
export function ProtocolInput(props: SelectProps) {
  const canAddProtocol = canManageFacility(useCurrentUser());
  return (
    <SelectInput
      {...props}
      choices={useLabQuery(listAnimalProtocolChoices)}
      emptyMessage={
        canAddProtocol
          ? 'Add an animal protocol under Protocols & SOPs first.'
          : 'Ask a facility manager to add an animal protocol.'
      }
    />
  );
}
