import type { SlotPosition } from '@tankside/domain/integrity';
import type { Rack } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import {
  countRackFish,
  getTankDetail,
  listRackShelves,
  type RackSlot,
} from '@tankside/domain/tanks';
import { useState } from 'react';

import { formatStockName } from '@/components/lab';
import { Page, SplitView } from '@/components/layout';
import { EmptyView, Notice } from '@/components/ui';
import { NewTankSheet, TankPane } from '@/features/tanks';
import { RackWaterNotice } from '@/features/water';
import { useCurrentUser, useLab, useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatFishCount, joinDetails } from '@/utils';

import { ColoredRack } from './ColoredRack';
import { RoomSheet } from './RoomSheet';

export interface RackSelection {
  selectedTankId?: string;
  highlightedStockId?: string;
}

interface RackPageProps {
  rack: Rack;
  selection: RackSelection;
  onChangeSelection: (selection: RackSelection) => void;
}

export function RackPage({ rack, selection, onChangeSelection }: RackPageProps) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const shelves = useLabQuery(listRackShelves, rack);
  const canEditRack = canManageFacility(useCurrentUser());
  const { isPhone, isLandscapePhone, isWide } = useLayout();
  const isSoloMode = useLab().mode === 'solo';
  const [isRenamingRoom, setIsRenamingRoom] = useState(false);
  const [newTankPosition, setNewTankPosition] = useState<SlotPosition>();

  const { selectedTankId, highlightedStockId } = selection;
  const tankIds = shelves.flat().flatMap((slot) => slot.tank?.id ?? []);
  const selectedDetail =
    selectedTankId && tankIds.includes(selectedTankId)
      ? getTankDetail(state, selectedTankId)
      : undefined;
  const room = state.room.get(rack.roomId);
  const highlightedStock = state.stock.get(highlightedStockId);

  function openTank(tankId: string) {
    onChangeSelection({ ...selection, selectedTankId: tankId });
    if (!isWide) navigation.navigate('TankDetail', { tankId });
  }

  function openSlot({ tank, position }: RackSlot) {
    if (tank) openTank(tank.id);
    else setNewTankPosition(position);
  }

  const pane = selectedDetail ? (
    <TankPane detail={selectedDetail} onSelectTank={openTank} />
  ) : (
    <EmptyView
      icon="hand-left-outline"
      title={tankIds.length === 0 ? 'Add your first tank' : 'Choose a tank'}
      message={
        tankIds.length === 0
          ? 'Tap the slot where it stands.'
          : 'Tap a tank to see its fish, or an empty slot to put a tank there.'
      }
    />
  );

  return (
    <Page
      title={rack.name}
      subtitle={joinDetails(
        room?.name,
        !isPhone && `${rack.rows} × ${rack.cols}`,
        formatFishCount(countRackFish(shelves)),
      )}
      actions={[
        tankIds.length > 0 && {
          label: 'Print labels',
          icon: 'print-outline',
          onPress: () => navigation.navigate('PrintLabels', { tankIds }),
        },
      ]}
      menuActions={[
        canEditRack && {
          label: 'Edit rack',
          icon: 'create-outline',
          onPress: () => navigation.navigate('RackForm', { rackId: rack.id }),
        },
        // With a server, rooms are edited on the floor plan.
        isSoloMode && {
          label: 'Rename room',
          icon: 'business-outline',
          onPress: () => setIsRenamingRoom(true),
        },
      ]}
      layout="fixed"
      fitsLowWindow={isLandscapePhone}
    >
      <SplitView pane={pane}>
        <RackWaterNotice rackId={rack.id} />
        {tankIds.length === 0 && !isWide && (
          <Notice
            tone="success"
            icon="hand-left-outline"
            message="Tap a slot to add your first tank."
          />
        )}
        {highlightedStock && (
          <Notice
            tone="info"
            icon="locate-outline"
            message={formatStockName(state, highlightedStock)}
            action={{
              label: 'Show all',
              onPress: () => onChangeSelection({ ...selection, highlightedStockId: undefined }),
            }}
          />
        )}
        <ColoredRack
          rack={rack}
          shelves={shelves}
          selectedTankId={selectedTankId}
          highlightedStockId={highlightedStockId}
          onPressSlot={openSlot}
        />
      </SplitView>
      {newTankPosition && (
        <NewTankSheet
          position={newTankPosition}
          onCreated={openTank}
          onClose={() => setNewTankPosition(undefined)}
        />
      )}
      {isRenamingRoom && <RoomSheet room={room} onClose={() => setIsRenamingRoom(false)} />}
    </Page>
  );
}
