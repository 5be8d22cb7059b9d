import { listRacks } from '@tankside/domain/facility';
import type { LabState } from '@tankside/domain/state';
import {
  getReadingSourceId,
  listAlertReadings,
  listWaterAlerts,
  listWaterSystemRacks,
  listWaterSystems,
  type WaterSource,
} from '@tankside/domain/water';

import type { SelectChoice } from '@/components/form';
import { WATER_PARAM_LABELS } from '@/components/lab';
import { formatCount, joinDetails } from '@/utils';

import { getSourceName } from './waterText';

function listSources(state: LabState): WaterSource[] {
  return [...listWaterSystems(state), ...listRacks(state)];
}

function describeSource(state: LabState, source: WaterSource): string {
  if ('roomId' in source) {
    const waterSystem = state.waterSystem.get(source.waterSystemId);
    return joinDetails(state.room.get(source.roomId)?.name, waterSystem?.name);
  }
  const rackCount = listWaterSystemRacks(state, source.id).length;
  return joinDetails('Water system', formatCount(rackCount, 'rack'));
}

/** Returns the water systems, then the racks, each with its alerts. */
export function listSourceChoices(state: LabState): SelectChoice<string>[] {
  return listSources(state).map((source) => {
    const alertLabels = listAlertReadings(state, source.id).map(
      ({ param }) => WATER_PARAM_LABELS[param],
    );
    return {
      value: source.id,
      label: getSourceName(state, source),
      description: joinDetails(
        alertLabels.length > 0 && `${alertLabels.join(', ')} out of range`,
        describeSource(state, source),
      ),
    };
  });
}

/** Returns the source of the first alert, or else the first source. */
export function findDefaultSourceId(state: LabState): string | undefined {
  const [alert] = listWaterAlerts(state);
  return alert ? getReadingSourceId(alert.reading) : listSources(state)[0]?.id;
}
