import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoRacksView, TankPickerSheet } from '@/components/lab';
import { Page, SplitView } from '@/components/layout';
import { ChoiceChip, Column, EmptyView, Panel, Row, Sheet } from '@/components/ui';
import { formatHealthTotals } from '@/features/healthLog';
import { useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';

import { FindingSheet } from '../components/FindingSheet';
import { RoundMeter, RoundRackList } from '../components/RoundProgress';
import { RoundRack } from '../components/RoundRack';
import { SignRackButtons } from '../components/SignRackButtons';
import { useDailyRound } from '../components/useDailyRound';
import { formatDayName } from '../services/roundText';

export function DailyRoundScreen({ navigation }: ScreenProps<'DailyRound'>) {
  const today = useToday();
  const { isWide, isLandscapePhone } = useLayout();
  const isStacked = !isWide && !isLandscapePhone;
  const round = useDailyRound();
  const { checks, currentCheck } = round;
  const [openSheet, setOpenSheet] = useState<'racks' | 'scanner'>();
  const [findingTankId, setFindingTankId] = useState<string>();
  const closeSheet = () => setOpenSheet(undefined);

  if (checks.length === 0) {
    return (
      <Page title="Daily round" layout="fixed">
        <NoRacksView icon="checkmark-done-outline" message="A round checks each rack, every day." />
      </Page>
    );
  }

  const sheetAction = {
    label: 'Month’s sheet',
    icon: 'calendar-outline',
    onPress: () => navigation.navigate('RoundSheet'),
  } as const;
  const findingsText = formatHealthTotals(checks.flatMap((check) => check.findings));
  const rackList = (
    <RoundRackList
      checks={checks}
      currentRackId={currentCheck?.rack.id}
      onPick={(rackId) => {
        closeSheet();
        round.openRack(rackId);
      }}
    />
  );
  const progress = (
    <Row gap="lg">
      <Column fill>
        <RoundMeter checks={checks} />
      </Column>
      <ChoiceChip
        role="button"
        label="All racks"
        isSelected={false}
        onPress={() => setOpenSheet('racks')}
      />
    </Row>
  );
  const signButtons = currentCheck && <SignRackButtons round={round} check={currentCheck} />;

  return (
    <Page
      title="Daily round"
      subtitle={formatDayName(today)}
      actions={[
        sheetAction,
        { label: 'Scan a tank', icon: 'scan-outline', onPress: () => setOpenSheet('scanner') },
      ]}
      hasScanButton={false}
      layout="fixed"
      fitsLowWindow={isLandscapePhone}
      footer={isStacked && signButtons}
    >
      <SplitView
        pane={
          <Column fill style={styles.pane}>
            <RoundMeter checks={checks} />
            {rackList}
            {signButtons}
          </Column>
        }
      >
        {isStacked && progress}
        {currentCheck ? (
          <RoundRack
            key={currentCheck.rack.id}
            check={currentCheck}
            onPickTank={setFindingTankId}
            sideControls={
              <>
                {progress}
                {signButtons}
              </>
            }
          />
        ) : (
          <Panel fill>
            <EmptyView
              icon="checkmark-done"
              title="Round complete"
              message={`Every rack is signed for today.\n${findingsText || 'No deaths or sickness'}`}
              action={{ ...sheetAction, label: 'See the month’s sheet' }}
              secondaryAction={
                findingsText !== '' && {
                  label: 'See today’s findings',
                  onPress: () => navigation.navigate('HealthLog', { from: today, to: today }),
                }
              }
            />
          </Panel>
        )}
      </SplitView>
      {openSheet === 'racks' && (
        <Sheet title="Today’s round" size="tall" onClose={closeSheet}>
          {rackList}
        </Sheet>
      )}
      {openSheet === 'scanner' && (
        <TankPickerSheet
          title="Scan a tank"
          initialMode="scan"
          initialRackId={currentCheck?.rack.id}
          getRefusal={(tank) => (tank?.stockId ? undefined : 'There are no fish here')}
          onPick={(_target, tank) => {
            closeSheet();
            setFindingTankId(tank?.id);
          }}
          onClose={closeSheet}
        />
      )}
      {findingTankId !== undefined && (
        <FindingSheet
          key={findingTankId}
          tankId={findingTankId}
          onClose={() => setFindingTankId(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pane: { padding: spacing.lg },
});
