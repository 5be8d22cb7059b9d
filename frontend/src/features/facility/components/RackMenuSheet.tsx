import { deleteRack, hasRackFish } from '@tankside/domain/facility';
import { listRackTanks } from '@tankside/domain/integrity';
import type { Rack } from '@tankside/domain/model';

import { useCommandAction } from '@/components/form';
import { MenuSheet } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils';

import { RACK_ERROR_MESSAGES } from '../services/errorMessages';

interface RackMenuSheetProps {
  rack: Rack;
  onStartMove: () => void;
  onClose: () => void;
}

export function RackMenuSheet({ rack, onStartMove, onClose }: RackMenuSheetProps) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const runAction = useCommandAction();

  function confirmDeletion() {
    const tankCount = listRackTanks(state, rack.id).length;
    const confirmation = {
      title: `Delete ${rack.name}?`,
      message:
        tankCount === 0
          ? 'It has no tanks, and will leave the floor plan.'
          : `Its ${formatCount(tankCount, 'empty tank')} will be retired.`,
      confirmLabel: 'Delete rack',
      isDestructive: true,
    };
    void runAction(
      deleteRack,
      { rackId: rack.id },
      {
        // With fish the command refuses and says why, so there is nothing to confirm.
        confirmation: hasRackFish(state, rack.id) ? undefined : confirmation,
        errorMessages: RACK_ERROR_MESSAGES,
        successMessage: `${rack.name} deleted`,
      },
    );
  }

  return (
    <MenuSheet
      title={rack.name}
      onClose={onClose}
      actions={[
        {
          label: 'Move rack',
          description: 'To another place or room',
          icon: 'move-outline',
          onPress: onStartMove,
        },
        {
          label: 'Rename or resize',
          icon: 'create-outline',
          onPress: () => navigation.navigate('RackForm', { rackId: rack.id }),
        },
        {
          label: 'Delete rack',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
