import type { WaterReading } from '@tankside/domain/model';
import { getWaterLevel } from '@tankside/domain/water';
import { useState } from 'react';

import { formatMeasurement } from '@/components/lab';
import { Column, ListRow, Typography } from '@/components/ui';
import { useLabCalendar, useLabState } from '@/hooks';
import { formatTimestamp, joinDetails } from '@/utils';

import { getReadingSourceName, LEVEL_APPEARANCES } from '../services/waterText';
import { ReadingSheet } from './ReadingSheet';

/** A past reading. It opens the reading's details, where it can be voided. */
export function ReadingRow({ reading }: { reading: WaterReading }) {
  const state = useLabState();
  const calendar = useLabCalendar();
  // An ID rather than a flag, since a virtualized list reuses this component for other readings.
  const [openReadingId, setOpenReadingId] = useState<string>();
  const { label, icon, tone } = LEVEL_APPEARANCES[getWaterLevel(state, reading)];
  const isVoided = reading.voidedAt !== null;

  return (
    <>
      <ListRow
        icon={isVoided ? 'close' : icon}
        tone={isVoided ? 'neutral' : tone}
        title={formatMeasurement(reading)}
        subtitle={joinDetails(
          getReadingSourceName(state, reading),
          state.user.get(reading.userId)?.displayName,
        )}
        isStruckThrough={isVoided}
        hasChevron={false}
        onPress={() => setOpenReadingId(reading.id)}
        trailing={
          <Column gap="none" align="flex-end">
            {(isVoided || tone === 'error') && (
              <Typography variant="tag" color={isVoided ? 'secondary' : 'error'}>
                {isVoided ? 'Voided' : label}
              </Typography>
            )}
            <Typography variant="detail" color="muted">
              {formatTimestamp(reading.at, calendar)}
            </Typography>
          </Column>
        }
      />
      {openReadingId === reading.id && (
        <ReadingSheet reading={reading} onClose={() => setOpenReadingId(undefined)} />
      )}
    </>
  );
}
