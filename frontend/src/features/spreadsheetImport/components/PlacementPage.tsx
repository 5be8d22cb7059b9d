import { isRackLimitReached } from '@tankside/domain/facility';
import type { SlotPosition } from '@tankside/domain/integrity';
import type { Rack, Tank } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { planRackFill, type Placement } from '@tankside/domain/spreadsheetImport';
import { useState } from 'react';

import { formatSlotLocation, formatTankName, RackChip } from '@/components/lab';
import { Page, SplitView } from '@/components/layout';
import { ActionButton, Column, Notice, Row, SegmentPicker, Sheet } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { PlacementGrid } from './PlacementGrid';
import { ScanTankSheet } from './ScanTankSheet';
import { UnplacedTankList } from './UnplacedTankList';
import { usePlaceTanks } from './usePlaceTanks';

export const PLACEMENT_TITLE = 'Place tanks';

const LIST_PANE_WIDTH = 260;

const MODES = [
  { value: 'fill', label: 'Fill in order' },
  { value: 'scan', label: 'Scan and tap' },
] as const;

type Mode = (typeof MODES)[number]['value'];

function getInstruction(
  mode: Mode,
  selectedTank: Tank | undefined,
  placementCount: number,
): string {
  if (mode === 'scan')
    return selectedTank
      ? `${formatTankName(selectedTank)}: tap its slot.`
      : 'Scan a tank, or pick it from the list.';
  return placementCount > 0
    ? 'The blue tanks go here in label order. Tap a slot to start there.'
    : 'No slot is free from here on. Choose another slot or rack.';
}

export function PlacementPage({ tanks, defaultRack }: { tanks: Tank[]; defaultRack: Rack }) {
  const state = useLabState();
  const user = useCurrentUser();
  const navigation = useLabNavigation();
  const placeTanks = usePlaceTanks();
  const { isWide, isLandscapePhone } = useLayout();
  const [mode, setMode] = useState<Mode>('fill');
  const [rackId, setRackId] = useState<string>();
  const [startPosition, setStartPosition] = useState<SlotPosition>();
  const [selection, setSelection] = useState<{ tankId: string; isScanned: boolean }>();
  const [openSheetName, setOpenSheetName] = useState<'scanner' | 'list'>();

  const rack = state.rack.getUndeleted(rackId) ?? defaultRack;
  const selectedTank = tanks.find((tank) => tank.id === selection?.tankId);
  const tanksToFill = selectedTank ? tanks.slice(tanks.indexOf(selectedTank)) : tanks;
  const start = startPosition?.rackId === rack.id ? startPosition : undefined;
  const placements = mode === 'fill' ? planRackFill(state, rack, tanksToFill, start) : [];
  const tankCountText = formatCount(placements.length, 'tank');
  const closeSheet = () => setOpenSheetName(undefined);

  function selectTank(tank: Tank, isScanned = false) {
    setSelection({ tankId: tank.id, isScanned });
    closeSheet();
  }

  function savePlacements(newPlacements: Placement[], successMessage: string): Promise<boolean> {
    // The save can make another rack the default, and this one must stay in view.
    setRackId(rack.id);
    return placeTanks(newPlacements, successMessage);
  }

  function openRackForm() {
    setRackId(undefined);
    navigation.navigate('RackForm');
  }

  async function placeSelectedTank(position: SlotPosition) {
    if (!selectedTank) return;
    const isSaved = await savePlacements(
      [{ tankId: selectedTank.id, position }],
      `${formatTankName(selectedTank)} placed at ${formatSlotLocation(state, position)}`,
    );
    if (isSaved && selection?.isScanned) setOpenSheetName('scanner');
  }

  const instruction = (
    <Notice tone="info" message={getInstruction(mode, selectedTank, placements.length)} />
  );
  const tankList = (
    <UnplacedTankList tanks={tanks} selectedTank={selectedTank} onPick={selectTank} />
  );
  const footer = (
    <Row>
      {!isWide && (
        <ActionButton
          variant="secondary"
          label={mode === 'fill' ? 'First tank' : 'Pick a tank'}
          onPress={() => setOpenSheetName('list')}
        />
      )}
      {mode === 'fill' ? (
        <ActionButton
          fill
          label={`Place ${tankCountText}`}
          isDisabled={placements.length === 0}
          onPress={() => void savePlacements(placements, `${tankCountText} placed on ${rack.name}`)}
        />
      ) : (
        <ActionButton
          fill
          icon="scan"
          label="Scan a tank"
          onPress={() => setOpenSheetName('scanner')}
        />
      )}
    </Row>
  );

  return (
    <Page
      title={PLACEMENT_TITLE}
      subtitle={`${formatCount(tanks.length, 'tank')} without a position`}
      layout="fixed"
      hasScanButton={false}
      actions={[
        canManageFacility(user) &&
          !isRackLimitReached(state) && { label: 'Add rack', icon: 'add', onPress: openRackForm },
      ]}
      footer={footer}
    >
      <SplitView
        paneWidth={LIST_PANE_WIDTH}
        pane={
          <Column fill style={{ padding: spacing.md }}>
            {tankList}
          </Column>
        }
      >
        <Row justify="space-between" wrap>
          <SegmentPicker label="How to place" choices={MODES} value={mode} onChange={setMode} />
          {isLandscapePhone && <Column fill>{instruction}</Column>}
          <RackChip rack={rack} onChange={setRackId} />
        </Row>
        {!isLandscapePhone && instruction}
        <PlacementGrid
          rack={rack}
          placements={placements}
          onPressSlot={({ position }) =>
            mode === 'fill' ? setStartPosition(position) : void placeSelectedTank(position)
          }
        />
      </SplitView>
      {openSheetName === 'scanner' && (
        <ScanTankSheet
          tanks={tanks}
          onPick={(tank) => selectTank(tank, true)}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'list' && (
        <Sheet title="Tanks without a position" size="tall" onClose={closeSheet}>
          {tankList}
        </Sheet>
      )}
    </Page>
  );
}
