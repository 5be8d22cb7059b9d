import { addCalendarDays, getDayStart } from '@tankside/domain/dates';
import { hasSicknessSince, SICKNESS_MARK_DAYS } from '@tankside/domain/health';
import type { Rack } from '@tankside/domain/model';
import type { RackSlot } from '@tankside/domain/tanks';
import { useMemo, useState } from 'react';

import { listChoices } from '@/components/form';
import { getCellAppearance, RackGrid, type CellAppearance } from '@/components/rack';
import { Column, Legend, Row, SegmentPicker } from '@/components/ui';
import { useLab, useLabState, useToday } from '@/hooks';
import { useLayout } from '@/theme';

import { COLORING_LABELS, createRackColoring, type ColoringMode } from '../services/rackColoring';

interface ColoredRackProps {
  rack: Rack;
  shelves: RackSlot[][];
  selectedTankId: string | undefined;
  /** Dims the tanks that do not hold this stock. */
  highlightedStockId: string | undefined;
  onPressSlot: (slot: RackSlot) => void;
}

/** The rack grid with its choice of colouring and its legend. */
export function ColoredRack({
  rack,
  shelves,
  selectedTankId,
  highlightedStockId,
  onPressSlot,
}: ColoredRackProps) {
  const state = useLabState();
  const lab = useLab();
  const today = useToday();
  const { isPortraitPhone } = useLayout();
  const [mode, setMode] = useState<ColoringMode>('state');
  const sicknessStart = useMemo(
    () => getDayStart(addCalendarDays(today, 1 - SICKNESS_MARK_DAYS), lab.timeZone),
    [today, lab.timeZone],
  );

  const slots = shelves.flat();
  const coloring = createRackColoring(mode, slots, lab, today);
  const focusedSlot = slots.find(
    ({ tank }) =>
      tank && (selectedTankId ? tank.id === selectedTankId : tank.stockId === highlightedStockId),
  );

  function getAppearance(slot: RackSlot): CellAppearance {
    const { tank, contents } = slot;
    return {
      ...getCellAppearance(slot, today),
      ...(tank && contents && coloring.getOverrides(contents, tank.volumeL)),
      hasSickness: contents && hasSicknessSince(state, contents.assignment, sicknessStart),
      isSelected: tank !== undefined && tank.id === selectedTankId,
      isDimmed: highlightedStockId !== undefined && tank?.stockId !== highlightedStockId,
    };
  }

  return (
    <Column fill>
      <Row justify="space-between" wrap>
        <Column style={isPortraitPhone && { flexGrow: 1 }}>
          <SegmentPicker
            label="Colour by"
            choices={listChoices(COLORING_LABELS)}
            value={mode}
            onChange={setMode}
          />
        </Column>
        <Legend
          items={coloring.categories.map(({ label, tone }) => ({
            label,
            color: tone.surface,
            borderColor: tone.border,
          }))}
        />
      </Row>
      <RackGrid
        shelves={shelves}
        columnCount={rack.cols}
        getAppearance={getAppearance}
        focusedPosition={focusedSlot?.position}
        onPressSlot={onPressSlot}
      />
    </Column>
  );
}
