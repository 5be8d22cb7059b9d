import type { WaterParam } from '@tankside/domain/model';
import {
  findLastReading,
  isReadingStale,
  listAlertReadings,
  type WaterSource,
} from '@tankside/domain/water';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceSheet } from '@/components/form';
import { Page } from '@/components/layout';
import { ActionButton, ChoiceChip, Column, Notice, Row, type Action } from '@/components/ui';
import { useLab, useLabCalendar, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { joinDetails } from '@/utils';

import { listSourceChoices } from '../services/waterSources';
import { formatReadingTime, getSourceName, STALE_WATER_MESSAGE } from '../services/waterText';
import { NewReadingPanel, NewReadingSheet } from './NewReadingForms';
import { ParamTiles } from './ParamTiles';
import { ReadingChartPanel } from './ReadingChartPanel';

/** A longer name would crowd the title out of the header. */
const MAX_HEADER_NAME_LENGTH = 24;

interface WaterSourcePageProps {
  source: WaterSource;
  onChangeSource: (sourceId: string) => void;
}

export function WaterSourcePage({ source, onChangeSource }: WaterSourcePageProps) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const calendar = useLabCalendar();
  const isSoloMode = useLab().mode === 'solo';
  const { isPhone, isLandscapePhone, isWide, isPortraitPhone } = useLayout();
  const findAlertParam = (sourceId: string) => listAlertReadings(state, sourceId)[0]?.param;
  const [param, setParam] = useState<WaterParam>(() => findAlertParam(source.id) ?? 'temp');
  const [openSheet, setOpenSheet] = useState<'source' | 'reading'>();

  const sourceName = getSourceName(state, source);
  const lastReading = findLastReading(state, source.id);
  const hasOtherSources = state.rack.getAll().length + state.waterSystem.getAll().length > 1;
  const closeSheet = () => setOpenSheet(undefined);

  function changeSource(sourceId: string) {
    onChangeSource(sourceId);
    setParam(findAlertParam(sourceId) ?? param);
  }

  const newReadingAction: Required<Action> = {
    label: 'New reading',
    icon: 'add',
    onPress: () => setOpenSheet('reading'),
  };
  const footer = (
    <Row>
      {isPortraitPhone && hasOtherSources && (
        <Column style={styles.sourceChip}>
          <ChoiceChip
            role="button"
            label={sourceName}
            isSelected
            onPress={() => setOpenSheet('source')}
          />
        </Column>
      )}
      <ActionButton fill {...newReadingAction} />
    </Row>
  );

  return (
    <Page
      title="Water quality"
      subtitle={joinDetails(
        sourceName,
        lastReading
          ? `Last reading ${formatReadingTime(lastReading, calendar)}`
          : 'No readings yet',
      )}
      actions={[
        !isPortraitPhone &&
          hasOtherSources && {
            label:
              isLandscapePhone || sourceName.length > MAX_HEADER_NAME_LENGTH
                ? 'Rack or system'
                : sourceName,
            icon: 'chevron-down',
            onPress: () => setOpenSheet('source'),
          },
        isLandscapePhone && newReadingAction,
      ]}
      menuActions={[
        {
          label: 'History and export',
          icon: 'time-outline',
          onPress: () => navigation.navigate('WaterReadings'),
        },
        {
          label: 'Water ranges',
          icon: 'options-outline',
          onPress: () => navigation.navigate('WaterRanges'),
        },
        !isSoloMode && {
          label: 'Water systems',
          icon: 'git-network-outline',
          onPress: () => navigation.navigate('WaterSystems'),
        },
      ]}
      footer={!isWide && !isLandscapePhone && footer}
    >
      {lastReading && isReadingStale(state, lastReading, calendar.today) && (
        <Notice tone="warning" message={STALE_WATER_MESSAGE} />
      )}
      <ParamTiles sourceId={source.id} selectedParam={param} onSelect={setParam} />
      <Column style={[styles.panels, isWide && styles.widePanels]}>
        <ReadingChartPanel sourceId={source.id} param={param} />
        {/* Hidden rather than unmounted, so that rotating a tablet keeps what was typed. */}
        {!isPhone && (
          <Row align="stretch" style={!isWide && styles.hidden}>
            <NewReadingPanel source={source} />
          </Row>
        )}
      </Column>
      {openSheet === 'reading' && <NewReadingSheet source={source} onClose={closeSheet} />}
      {openSheet === 'source' && (
        <ChoiceSheet
          title="Rack or water system"
          choices={listSourceChoices(state)}
          value={source.id}
          onPick={changeSource}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  sourceChip: { maxWidth: '50%' },
  panels: { flexGrow: 1 },
  widePanels: { flexDirection: 'row' },
  hidden: { display: 'none' },
});
