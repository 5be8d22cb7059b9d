import { idSchema } from '@tankside/domain/model';
import { addStock, undoNewStocks } from '@tankside/domain/stocks';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Field,
  FormPage,
  isFormEditing,
  NumberEntry,
  parseNumberText,
  useSaveForm,
} from '@/components/form';
import {
  ProtocolInput,
  SEX_COUNT_ERROR_MESSAGES,
  SexCountFields,
  sexCountSchemas,
  TANK_TARGET_ERROR_MESSAGES,
  TankTargetInput,
  useUndoAction,
} from '@/components/lab';
import { Grid, Panel, useFeedback } from '@/components/ui';
import { ProtocolLimitNotice } from '@/features/protocols';
import { useCurrentUser, useRunCommand } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatFishCount } from '@/utils';

import {
  OptionalDetailsPanel,
  OwnerField,
  ParentFields,
  StrainAndBirthFields,
} from '../components/StockFields';
import { DELETE_STOCK_ERROR_MESSAGES, STOCK_FIELD_ERROR_MESSAGES } from '../services/errorMessages';
import { newStockFieldSchemas } from '../services/stockFormSchemas';

const schema = z.object({
  ...newStockFieldSchemas,
  ...sexCountSchemas,
  femaleParentId: idSchema.nullable(),
  maleParentId: idSchema.nullable(),
});

export function AddStockScreen({ route, navigation }: ScreenProps<'AddStock'>) {
  const { tankId, strainId = null } = route.params ?? {};
  const user = useCurrentUser();
  const columnCount = useLayout().isPhone ? 1 : 2;
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();

  const form = useSaveForm({
    schema,
    defaultValues: {
      strainId,
      birthDate: null,
      count: '',
      femaleCount: '',
      maleCount: '',
      target: tankId ? { tankId } : null,
      genotype: '',
      code: '',
      protocolId: null,
      ownerId: user.id,
      femaleParentId: null,
      maleParentId: null,
      notes: '',
    },
    save: (values) => runCommand(addStock, values),
    errorMessages: {
      ...STOCK_FIELD_ERROR_MESSAGES,
      ...TANK_TARGET_ERROR_MESSAGES,
      ...SEX_COUNT_ERROR_MESSAGES,
    },
    onSaved: ({ stockId, newTankIds }, { count }) => {
      navigation.goBack();
      showSnackbar(
        `Stock of ${formatFishCount(count)} added`,
        createUndoAction(
          undoNewStocks,
          { stockIds: [stockId], newTankIds },
          DELETE_STOCK_ERROR_MESSAGES,
        ),
      );
    },
  });
  const { control } = form;
  const [protocolId, countText] = useWatch({ control, name: ['protocolId', 'count'] });

  return (
    <FormProvider {...form}>
      <FormPage
        form={form}
        title="Add a stock"
        subtitle="Fish that you already have"
        submitLabel="Add stock"
        summary={
          isFormEditing(form) && (
            <ProtocolLimitNotice
              protocolId={protocolId}
              addedCount={parseNumberText(countText) ?? 0}
            />
          )
        }
      >
        <Panel title="The fish">
          <StrainAndBirthFields />
          <Grid columnCount={columnCount}>
            <Field control={control} name="target">
              {(field) => <TankTargetInput {...field} label="Tank" />}
            </Field>
            <Field control={control} name="count">
              {(field) => <NumberEntry {...field} label="Number of fish" isInteger />}
            </Field>
          </Grid>
          <SexCountFields control={control} />
        </Panel>
        <OptionalDetailsPanel>
          <ParentFields />
          <Grid columnCount={columnCount}>
            <Field control={control} name="protocolId">
              {(field) => (
                <ProtocolInput {...field} label="Protocol" placeholder="None" isOptional />
              )}
            </Field>
            <OwnerField />
          </Grid>
        </OptionalDetailsPanel>
      </FormPage>
    </FormProvider>
  );
}
