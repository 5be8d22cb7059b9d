import { getQualifiedRackName, listRacks } from '@tankside/domain/facility';
import type { Rack } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { useState } from 'react';

import { ChoiceSheet, type SelectChoice } from '@/components/form';
import { ChoiceChip } from '@/components/ui';
import { useLabQuery } from '@/hooks';

export function listRackChoices(state: LabState): SelectChoice<string>[] {
  return listRacks(state).map((rack) => ({
    value: rack.id,
    label: rack.name,
    description: state.room.get(rack.roomId)?.name,
  }));
}

/** Switches between the lab's racks. A lab with one rack shows nothing. */
export function RackChip({ rack, onChange }: { rack: Rack; onChange: (rackId: string) => void }) {
  const choices = useLabQuery(listRackChoices);
  const rackName = useLabQuery(getQualifiedRackName, rack);
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length < 2) return null;
  return (
    <>
      <ChoiceChip
        role="button"
        icon="grid-outline"
        label={rackName}
        isSelected
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Rack"
          choices={choices}
          value={rack.id}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
