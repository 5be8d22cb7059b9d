import {
  calendarDateSchema,
  codeSchema,
  idSchema,
  notesSchema,
  positiveFishCountSchema,
  shortTextSchema,
} from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { addStock, deleteStock } from '@tankside/domain/stocks';
import { z } from 'zod';

import {
  CodeEntry,
  createNumberTextSchema,
  createRequiredSchema,
  DateInput,
  Field,
  FormPage,
  NumberEntry,
  TextEntry,
  useCommandAction,
  useSaveForm,
} from '@/components/form';
import {
  MemberInput,
  ProtocolInput,
  requiredTankTargetSchema,
  SEX_COUNT_ERROR_MESSAGES,
  SexCountFields,
  sexCountSchemas,
  StockInput,
  StrainInput,
  TANK_TARGET_ERROR_MESSAGES,
  TankTargetInput,
} from '@/components/lab';
import { Grid, Panel, useFeedback } from '@/components/ui';
import { useCurrentUser, useLab, useRunCommand, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatFishCount } from '@/utils';

import { DELETE_STOCK_ERROR_MESSAGES, STOCK_FIELD_ERROR_MESSAGES } from '../services/errorMessages';

const schema = z.object({
  strainId: createRequiredSchema(idSchema),
  birthDate: createRequiredSchema(calendarDateSchema),
  count: createNumberTextSchema(positiveFishCountSchema),
  ...sexCountSchemas,
  target: requiredTankTargetSchema,
  genotype: shortTextSchema,
  code: codeSchema,
  protocolId: idSchema.nullable(),
  ownerId: createRequiredSchema(idSchema),
  femaleParentId: idSchema.nullable(),
  maleParentId: idSchema.nullable(),
  notes: notesSchema,
});

export function AddStockScreen({ route, navigation }: ScreenProps<'AddStock'>) {
  const { tankId, strainId = null } = route.params ?? {};
  const user = useCurrentUser();
  const canChooseOwner = useLab().mode === 'server' && canManageFacility(user);
  const today = useToday();
  const columnCount = useLayout().isPhone ? 1 : 2;
  const runCommand = useRunCommand();
  const runAction = useCommandAction();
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
    onSaved: ({ stockId }, { count }) => {
      navigation.goBack();
      showSnackbar(`Stock of ${formatFishCount(count)} added`, {
        label: 'Undo',
        onPress: () =>
          void runAction(
            deleteStock,
            { stockId },
            { errorMessages: DELETE_STOCK_ERROR_MESSAGES, successMessage: 'Undone' },
          ),
      });
    },
  });
  const { control } = form;

  return (
    <FormPage
      form={form}
      title="Add a stock"
      subtitle="Fish that you already have"
      submitLabel="Add stock"
    >
      <Panel title="The fish">
        <Grid columnCount={columnCount}>
          <Field control={control} name="strainId">
            {(field) => <StrainInput {...field} label="Strain" />}
          </Field>
          <Field control={control} name="birthDate">
            {(field) => <DateInput {...field} label="Birth date" maxDate={today} />}
          </Field>
          <Field control={control} name="target">
            {(field) => <TankTargetInput {...field} label="Tank" />}
          </Field>
          <Field control={control} name="count">
            {(field) => <NumberEntry {...field} label="Number of fish" isInteger />}
          </Field>
        </Grid>
        <SexCountFields control={control} />
      </Panel>
      <Panel title="Optional details">
        <Grid columnCount={columnCount}>
          <Field control={control} name="genotype">
            {(field) => <CodeEntry {...field} label="Genotype" placeholder="het, GFP+" />}
          </Field>
          <Field control={control} name="code">
            {(field) => (
              <CodeEntry {...field} label="Stock code" placeholder="From the birth date" />
            )}
          </Field>
          <Field control={control} name="femaleParentId">
            {(field) => (
              <StockInput
                {...field}
                label="Female parent"
                placeholder="Unknown"
                includesArchived
                isOptional
              />
            )}
          </Field>
          <Field control={control} name="maleParentId">
            {(field) => (
              <StockInput
                {...field}
                label="Male parent"
                placeholder="Unknown"
                includesArchived
                isOptional
              />
            )}
          </Field>
          <Field control={control} name="protocolId">
            {(field) => <ProtocolInput {...field} label="Protocol" placeholder="None" isOptional />}
          </Field>
          {canChooseOwner && (
            <Field control={control} name="ownerId">
              {(field) => <MemberInput {...field} label="Owner" />}
            </Field>
          )}
        </Grid>
        <Field control={control} name="notes">
          {(field) => <TextEntry {...field} label="Notes" multiline />}
        </Field>
      </Panel>
    </FormPage>
  );
}
