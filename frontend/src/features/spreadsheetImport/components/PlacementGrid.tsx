import { formatPosition } from '@tankside/domain/facility';
import type { Rack } from '@tankside/domain/model';
import type { Placement } from '@tankside/domain/spreadsheetImport';
import { putRows } from '@tankside/domain/state';
import { listRackShelves, type RackSlot } from '@tankside/domain/tanks';

import { getCellAppearance, RackGrid, type CellAppearance } from '@/components/rack';
import { useLabState, useToday } from '@/hooks';
import { categoryTones } from '@/theme';

interface PlacementGridProps {
  rack: Rack;
  /** Drawn on the rack, but not saved yet. */
  placements: readonly Placement[];
  onPressSlot: (slot: RackSlot) => void;
}

/** A rack whose tanks show their labels. */
export function PlacementGrid({ rack, placements, onPressSlot }: PlacementGridProps) {
  const state = useLabState();
  const today = useToday();
  const previewTanks = placements.flatMap(({ tankId, position }) => {
    const tank = state.tank.get(tankId);
    return tank ? { ...tank, ...position } : [];
  });
  const previewTankIds = new Set(previewTanks.map(({ id }) => id));

  function getAppearance(slot: RackSlot): CellAppearance {
    const appearance = getCellAppearance(slot, today);
    if (!slot.tank) return appearance;
    const title = slot.tank.labelCode ?? appearance.title;
    if (!previewTankIds.has(slot.tank.id)) return { ...appearance, title };
    const accessibilityLabel = `Slot ${formatPosition(slot.position)}, planned for ${title}`;
    return { ...appearance, title, accessibilityLabel, tone: categoryTones.blue };
  }

  return (
    <RackGrid
      key={rack.id}
      shelves={listRackShelves(putRows(state, 'tank', previewTanks), rack)}
      columnCount={rack.cols}
      getAppearance={getAppearance}
      onPressSlot={onPressSlot}
    />
  );
}
