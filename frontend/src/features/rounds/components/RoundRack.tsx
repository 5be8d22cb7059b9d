import type { RackCheck } from '@tankside/domain/rounds';
import { listRackShelves, type RackSlot } from '@tankside/domain/tanks';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getCellAppearance, RackGrid, type CellAppearance } from '@/components/rack';
import { Column, Notice, Row, Typography } from '@/components/ui';
import { formatHealthTotals } from '@/features/healthLog';
import { RackWaterPill } from '@/features/water';
import { useLabQuery, useLabState, useToday } from '@/hooks';
import { categoryTones, spacing, useLayout } from '@/theme';
import { joinDetails } from '@/utils';

import { formatSignature } from '../services/roundText';
import { RackCheckSheet } from './RackCheckSheet';

interface RoundRackProps {
  check: RackCheck;
  onPickTank: (tankId: string) => void;
  /** Shown beside the rack on a phone in landscape. */
  sideControls: ReactNode;
}

/** The rack being checked. Tanks with a finding today are marked. */
export function RoundRack({ check, onPickTank, sideControls }: RoundRackProps) {
  const { rack, signatures, findings } = check;
  const state = useLabState();
  const today = useToday();
  const { isLandscapePhone } = useLayout();
  const shelves = useLabQuery(listRackShelves, rack);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastSignature = signatures.at(-1);
  const summary = joinDetails(
    lastSignature && `Signed by ${formatSignature(state, lastSignature)}`,
    findings.length > 0 && `${formatHealthTotals(findings)} today`,
  );

  function getAppearance(slot: RackSlot): CellAppearance {
    const appearance = getCellAppearance(slot, today);
    const tankFindings = findings.filter((finding) => finding.tankId === slot.tank?.id);
    if (tankFindings.length === 0) return { ...appearance, isDimmed: !slot.contents };
    return {
      ...appearance,
      accessibilityLabel: `${appearance.accessibilityLabel}, ${formatHealthTotals(tankFindings)} today`,
      tone: categoryTones.rose,
      caption: 'Logged',
    };
  }

  function handleSlotPress({ tank, contents }: RackSlot) {
    if (tank && contents) onPickTank(tank.id);
    else if (findings.some((finding) => finding.tankId === tank?.id)) setIsSheetOpen(true);
  }

  const heading = (
    <>
      <Row>
        <Column fill gap="none">
          <Typography variant="title" role="heading" numberOfLines={1}>
            {rack.name}
          </Typography>
          <Typography variant="detail" color="muted">
            {joinDetails(state.room.get(rack.roomId)?.name, 'Tap a tank to log')}
          </Typography>
        </Column>
        <RackWaterPill rackId={rack.id} />
      </Row>
      {summary !== '' && (
        <Notice
          tone={lastSignature ? 'success' : 'info'}
          message={summary}
          action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
        />
      )}
    </>
  );
  const grid = (
    <RackGrid
      shelves={shelves}
      columnCount={rack.cols}
      getAppearance={getAppearance}
      onPressSlot={handleSlotPress}
    />
  );

  return (
    <>
      {isLandscapePhone ? (
        <Row fill gap="lg" align="stretch">
          {grid}
          <Column gap="sm" style={styles.sideColumn}>
            <ScrollView contentContainerStyle={styles.sideHeading}>{heading}</ScrollView>
            {sideControls}
          </Column>
        </Row>
      ) : (
        <>
          {heading}
          {grid}
        </>
      )}
      {isSheetOpen && (
        <RackCheckSheet check={check} date={today} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideColumn: { width: 288 },
  sideHeading: { gap: spacing.sm },
});
