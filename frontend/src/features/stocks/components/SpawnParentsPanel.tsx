import { getSpawnDefaults } from '@tankside/domain/stocks';
import { useFormContext, useWatch } from 'react-hook-form';

import { Field, InputFrame } from '@/components/form';
import { formatStockName, StockInput } from '@/components/lab';
import { ChoiceChip, Grid, Panel, Typography } from '@/components/ui';
import { InbreedingNotice } from '@/features/genealogy';
import { useLabState } from '@/hooks';
import { useLayout } from '@/theme';

type ParentField = 'femaleParentId' | 'maleParentId';
type FormValues = Record<ParentField | 'strainId' | 'protocolId', string | null>;

/** The parents of a spawn, in the enclosing `FormProvider`. A cross fixes them. */
export function SpawnParentsPanel({ isReadOnly }: { isReadOnly: boolean }) {
  const state = useLabState();
  const { isPhone } = useLayout();
  const { control, getValues, setValue, clearErrors } = useFormContext<FormValues>();
  const [femaleParentId, maleParentId] = useWatch({
    control,
    name: ['femaleParentId', 'maleParentId'],
  });
  const isIncross = femaleParentId !== null && femaleParentId === maleParentId;

  function changeValue(name: keyof FormValues, value: string | null) {
    setValue(name, value, { shouldDirty: true });
    clearErrors(name);
  }

  /** The strain and the protocol follow the parents, unless the user has chosen others. */
  function changeParent(name: ParentField, stockId: string | null) {
    const previousDefaults = getSpawnDefaults(state, getValues());
    changeValue(name, stockId);
    if (name === 'femaleParentId' && isIncross) changeValue('maleParentId', stockId);
    const nextDefaults = getSpawnDefaults(state, getValues());
    for (const field of ['strainId', 'protocolId'] as const) {
      if (getValues(field) === previousDefaults[field]) changeValue(field, nextDefaults[field]);
    }
  }

  function renderParentField(name: ParentField, label: string) {
    return (
      <Field control={control} name={name}>
        {(field) => {
          const parent = state.stock.get(field.value);
          return isReadOnly && parent ? (
            <InputFrame label={label} error={field.error}>
              <Typography>{formatStockName(state, parent)}</Typography>
            </InputFrame>
          ) : (
            <StockInput {...field} label={label} onChange={(id) => changeParent(name, id)} />
          );
        }}
      </Field>
    );
  }

  const incrossChip = !isReadOnly && femaleParentId !== null && (
    <ChoiceChip
      label="Incross"
      icon="repeat"
      isSelected={isIncross}
      onPress={() => changeParent('maleParentId', isIncross ? null : femaleParentId)}
    />
  );
  return (
    <Panel title="Parents" accessory={incrossChip}>
      <Grid columnCount={isPhone ? 1 : 2}>
        {renderParentField('femaleParentId', 'Female parent')}
        {renderParentField('maleParentId', 'Male parent')}
      </Grid>
      {femaleParentId !== null && maleParentId !== null && (
        <InbreedingNotice femaleParentId={femaleParentId} maleParentId={maleParentId} />
      )}
    </Panel>
  );
}
