import type { WaterParam } from '@tankside/domain/model';
import { getRackWaterStatus, getWaterLevel } from '@tankside/domain/water';

import { formatWaterNumber, WATER_PARAM_LABELS } from '@/components/lab';
import { Pill } from '@/components/ui';
import { useLabQuery, useLabState, useToday } from '@/hooks';

import { LEVEL_APPEARANCES } from '../services/waterText';

const SHORT_PARAM_LABELS: Record<WaterParam, string> = {
  ...WATER_PARAM_LABELS,
  temp: 'Temp.',
  conductivity: 'Cond.',
  DO: 'Oxygen',
};

export function RackWaterPill({ rackId }: { rackId: string }) {
  const state = useLabState();
  const { kind, alertReadings } = useLabQuery(getRackWaterStatus, rackId, useToday());
  const [reading] = alertReadings;

  if (alertReadings.length > 1)
    return <Pill tone="error" icon="water" label={`${alertReadings.length} alerts`} />;
  if (reading) {
    const label = `${SHORT_PARAM_LABELS[reading.param]} ${formatWaterNumber(reading)}`;
    return <Pill {...LEVEL_APPEARANCES[getWaterLevel(state, reading)]} label={label} />;
  }
  if (kind === 'ok') return <Pill tone="success" label="Water OK" />;
  if (kind === 'stale') return <Pill tone="warning" label="No recent reading" />;
  return <Pill label="No readings" />;
}
