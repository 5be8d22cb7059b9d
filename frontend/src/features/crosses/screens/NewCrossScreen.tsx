import { useIsFocused } from '@react-navigation/native';
import { setRecordDeleted } from '@tankside/domain/commands';
import { setUpCross } from '@tankside/domain/crosses';
import { findTankByLabel } from '@tankside/domain/integrity';
import { calendarDateSchema, idSchema } from '@tankside/domain/model';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createRequiredSchema, DateInput, Field, FormPage, useSaveForm } from '@/components/form';
import { TankPickerSheet, useUndoAction } from '@/components/lab';
import { LabelScanner } from '@/components/scanner';
import { Column, Grid, Notice, useFeedback } from '@/components/ui';
import { InbreedingNotice } from '@/features/genealogy';
import { useLabState, useRunCommand, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { PARENT_LABELS, ParentTankInput } from '../components/ParentTankInput';
import { CROSS_ERROR_MESSAGES } from '../services/errorMessages';

const SEXES = ['female', 'male'] as const;
type Sex = (typeof SEXES)[number];

const PLACEHOLDERS: Record<Sex, string> = {
  female: 'Scan it, or pick it on the rack',
  male: 'Scan it, or skip it for an incross',
};
const MIN_SCANNER_HEIGHTS = { wide: 280, stacked: 440 };
const EMPTY_TANK_MESSAGE = 'There are no fish here';

const schema = z.object({
  femaleTankId: createRequiredSchema(idSchema),
  /** Null for an incross within the females' tank. */
  maleTankId: idSchema.nullable(),
  setupDate: createRequiredSchema(calendarDateSchema),
});

export function NewCrossScreen({ route, navigation }: ScreenProps<'NewCross'>) {
  const state = useLabState();
  const today = useToday();
  const isFocused = useIsFocused();
  const { isPortraitPhone, isLandscapePhone, isWide } = useLayout();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const [scanError, setScanError] = useState<string>();
  const [pickerSex, setPickerSex] = useState<Sex>();

  const form = useSaveForm({
    schema,
    defaultValues: {
      femaleTankId: route.params?.femaleTankId ?? null,
      maleTankId: null,
      setupDate: today,
    },
    save: (values) =>
      runCommand(setUpCross, { ...values, maleTankId: values.maleTankId ?? values.femaleTankId }),
    errorMessages: CROSS_ERROR_MESSAGES,
    onSaved: ({ crossId }) => {
      navigation.goBack();
      showSnackbar(
        'Cross set up',
        createUndoAction(setRecordDeleted, { type: 'cross', id: crossId, isDeleted: true }, {}),
      );
    },
  });
  const { control } = form;
  const femaleTank = state.tank.get(useWatch({ control, name: 'femaleTankId' }));
  const maleTank = state.tank.get(useWatch({ control, name: 'maleTankId' }));
  const tanks = { female: femaleTank, male: maleTank };
  const femaleStockId = femaleTank?.stockId;
  const maleStockId = (maleTank ?? femaleTank)?.stockId;
  const scanSex = SEXES.find((sex) => !tanks[sex]);

  function setTank(sex: Sex, tankId: string) {
    setScanError(undefined);
    setPickerSex(undefined);
    form.setValue(`${sex}TankId`, tankId, { shouldDirty: true, shouldValidate: true });
  }

  function tryUseLabel(sex: Sex, labelCode: string): boolean {
    const tank = findTankByLabel(state, labelCode);
    if (!tank?.stockId) {
      setScanError(tank ? EMPTY_TANK_MESSAGE : 'Label not in this lab');
      return false;
    }
    // The camera reports a label again while it stays in view.
    if (tank !== femaleTank && tank !== maleTank) setTank(sex, tank.id);
    return true;
  }

  function swapTanks() {
    form.setValue('femaleTankId', maleTank?.id ?? null, { shouldDirty: true });
    form.setValue('maleTankId', femaleTank?.id ?? null, { shouldDirty: true });
  }

  return (
    <FormPage
      form={form}
      title="New cross"
      submitLabel={femaleTank && !maleTank ? 'Set up incross' : 'Set up cross'}
      actions={[
        femaleTank !== maleTank && {
          label: 'Swap sexes',
          icon: 'swap-vertical',
          onPress: swapTanks,
        },
      ]}
    >
      <Grid columnCount={isPortraitPhone ? 1 : 2} gap={isPortraitPhone ? 'sm' : 'md'}>
        {SEXES.map((sex) => (
          <Field key={sex} control={control} name={`${sex}TankId`}>
            {(field) => (
              <ParentTankInput
                {...field}
                sex={sex}
                placeholder={PLACEHOLDERS[sex]}
                isScanTarget={sex === scanSex}
                onPress={() => setPickerSex(sex)}
              />
            )}
          </Field>
        ))}
      </Grid>
      {femaleStockId && maleStockId && (
        <InbreedingNotice femaleParentId={femaleStockId} maleParentId={maleStockId} />
      )}
      {scanError !== undefined && <Notice tone="error" message={scanError} />}
      {scanSex && (
        <Column
          fill
          style={{
            minHeight: MIN_SCANNER_HEIGHTS[isWide || isLandscapePhone ? 'wide' : 'stacked'],
          }}
        >
          <LabelScanner
            isActive={isFocused && !pickerSex}
            submitLabel="Use tank"
            onLabel={(labelCode) => tryUseLabel(scanSex, labelCode)}
          />
        </Column>
      )}
      <Field control={control} name="setupDate">
        {(field) => <DateInput {...field} label="Set-up date" maxDate={today} />}
      </Field>
      {pickerSex && (
        <TankPickerSheet
          title={PARENT_LABELS[pickerSex]}
          initialRackId={(tanks[pickerSex] ?? femaleTank)?.rackId}
          isScannable={false}
          getRefusal={(tank) => (tank?.stockId ? undefined : EMPTY_TANK_MESSAGE)}
          onPick={(_target, tank) => tank && setTank(pickerSex, tank.id)}
          onClose={() => setPickerSex(undefined)}
        />
      )}
    </FormPage>
  );
}
