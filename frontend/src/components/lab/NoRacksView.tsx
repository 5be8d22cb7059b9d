import { canManageFacility } from '@tankside/domain/permissions';

import { EmptyView, type IconName } from '@/components/ui';
import { useCurrentUser } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

/** The empty state of a screen that needs a rack. `message` says why. */
export function NoRacksView({ icon, message }: { icon: IconName; message: string }) {
  const navigation = useLabNavigation();
  const canAddRack = canManageFacility(useCurrentUser());
  return (
    <EmptyView
      icon={icon}
      title="No racks yet"
      message={`${message} ${canAddRack ? 'Add one to start.' : 'Ask a manager to add one.'}`}
      action={
        canAddRack && {
          label: 'Add rack',
          icon: 'add',
          onPress: () => navigation.navigate('RackForm'),
        }
      }
    />
  );
}
