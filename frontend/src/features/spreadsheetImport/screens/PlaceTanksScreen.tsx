import { canManageFacility } from '@tankside/domain/permissions';
import { findEmptiestRack, listTanksToPlace } from '@tankside/domain/spreadsheetImport';

import { Page } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useCurrentUser, useLabQuery } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { PLACEMENT_TITLE, PlacementPage } from '../components/PlacementPage';

export function PlaceTanksScreen({ navigation }: ScreenProps<'PlaceTanks'>) {
  const user = useCurrentUser();
  const canAddRack = canManageFacility(user);
  const tanks = useLabQuery(listTanksToPlace, user);
  const defaultRack = useLabQuery(findEmptiestRack);
  if (tanks.length > 0 && defaultRack)
    return <PlacementPage tanks={tanks} defaultRack={defaultRack} />;

  return (
    <Page title={PLACEMENT_TITLE} layout="fixed">
      {tanks.length === 0 ? (
        <EmptyView
          icon="checkmark-done"
          title="No tanks left to place"
          message="Every tank that you can move has its position on a rack."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <EmptyView
          icon="grid-outline"
          title="No racks yet"
          message={
            canAddRack
              ? 'Add a rack for the tanks to stand on.'
              : 'The tanks need a rack to stand on. A manager can add one.'
          }
          action={
            canAddRack && {
              label: 'Add rack',
              icon: 'add',
              onPress: () => navigation.navigate('RackForm'),
            }
          }
        />
      )}
    </Page>
  );
}
