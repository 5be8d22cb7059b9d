import { recordWaterReadings, type WaterSource } from '@tankside/domain/water';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSaveForm } from '@/components/form';
import { useVoidEvents } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useLabQuery, useRunCommand } from '@/hooks';
import { formatCount, joinDetails } from '@/utils';

import { READING_ERROR_MESSAGES } from '../services/errorMessages';
import {
  listMeasurements,
  mapWaterParams,
  parseReadingText,
  readingSchema,
} from '../services/waterForms';
import { getSourceName } from '../services/waterText';

export type ReadingForm = ReturnType<typeof useReadingForm>;

/** The form for new readings of `source`, with the valid measurements typed so far. */
export function useReadingForm(source: WaterSource, onSaved?: () => void) {
  const sourceName = useLabQuery(getSourceName, source);
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const { createUndoAction } = useVoidEvents();

  const form = useSaveForm({
    schema: readingSchema,
    defaultValues: { ...mapWaterParams(() => ''), at: null },
    isRepeatable: true,
    save: ({ at, ...values }) =>
      runCommand(recordWaterReadings, {
        sourceId: source.id,
        measurements: listMeasurements(values),
        at,
      }),
    errorMessages: READING_ERROR_MESSAGES,
    onSaved: ({ eventIds }) => {
      Keyboard.dismiss();
      onSaved?.();
      showSnackbar(
        joinDetails(`${formatCount(eventIds.length, 'reading')} saved`, sourceName),
        createUndoAction({ eventType: 'waterReading', eventIds }),
      );
    },
  });

  const { at = null, ...texts } = useWatch({ control: form.control });
  const measurements = listMeasurements(
    mapWaterParams((param) => parseReadingText(param, texts[param])),
  );
  const submitLabel =
    measurements.length > 1 ? `Save ${measurements.length} readings` : 'Save reading';
  const subtitle = joinDetails(sourceName, 'Fill in only what you measured');
  return { form, source, measurements, at, subtitle, submitLabel };
}
