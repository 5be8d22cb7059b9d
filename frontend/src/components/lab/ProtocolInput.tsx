import { sortByText } from '@tankside/domain/search';
import type { LabState } from '@tankside/domain/state';

import { SelectInput, type SelectChoice, type SelectProps } from '@/components/form';
import { useLabQuery } from '@/hooks';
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
  return (
    <SelectInput
      {...props}
      choices={useLabQuery(listAnimalProtocolChoices)}
      emptyMessage="A manager adds animal protocols under Protocols & SOPs."
    />
  );
}
