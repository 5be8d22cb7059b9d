import type { WaterReading } from '@tankside/domain/model';
import { getWaterLevel, getWaterRange } from '@tankside/domain/water';

import { EventSheet, formatMeasurement } from '@/components/lab';
import { PropertyRow } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import {
  formatWaterRangeWithUnit,
  getReadingSourceName,
  LEVEL_APPEARANCES,
} from '../services/waterText';

export function ReadingSheet({ reading, onClose }: { reading: WaterReading; onClose: () => void }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const sourceName = getReadingSourceName(state, reading);
  const rack = state.rack.getUndeleted(reading.rackId);

  function openRack(rackId: string) {
    onClose();
    navigation.navigate('Rack', { rackId });
  }

  return (
    <EventSheet
      eventType="waterReading"
      event={reading}
      title={formatMeasurement(reading)}
      subtitle={LEVEL_APPEARANCES[getWaterLevel(state, reading)].label}
      location={sourceName}
      onClose={onClose}
    >
      <PropertyRow
        label={reading.rackId === null ? 'Water system' : 'Rack'}
        value={sourceName}
        onPress={rack && (() => openRack(rack.id))}
      />
      <PropertyRow
        label="Range"
        value={formatWaterRangeWithUnit(reading.param, getWaterRange(state, reading.param))}
      />
    </EventSheet>
  );
}
