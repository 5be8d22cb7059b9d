import { idSchema, type Cross, type Stock } from '@tankside/domain/model';
import { getSpawnDefaults, spawnStock, undoNewStocks } from '@tankside/domain/stocks';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  createRequiredSchema,
  DateInput,
  Field,
  FormPage,
  isFormEditing,
  NumberEntry,
  parseNumberText,
  useSaveForm,
} from '@/components/form';
import { ProtocolInput, StrainInput, TankTargetInput, useUndoAction } from '@/components/lab';
import { Grid, Notice, Panel, useFeedback } from '@/components/ui';
import { useCurrentUser, useLabState, useRunCommand, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { DELETE_STOCK_ERROR_MESSAGES, SPAWN_ERROR_MESSAGES } from '../services/errorMessages';
import { describeProtocolUsage, findProtocolWarning } from '../services/protocolText';
import { newStockFieldSchemas } from '../services/stockFormSchemas';
import { SpawnParentsPanel } from './SpawnParentsPanel';
import { OptionalDetailsPanel, OwnerField } from './StockFields';

const schema = z.object({
  ...newStockFieldSchemas,
  femaleParentId: createRequiredSchema(idSchema),
  maleParentId: createRequiredSchema(idSchema),
});

interface SpawnFormProps {
  initialParents: Pick<Stock, 'femaleParentId' | 'maleParentId'>;
  /** The cross whose clutch is raised. */
  cross: Cross | undefined;
}

export function SpawnForm({ initialParents, cross }: SpawnFormProps) {
  const state = useLabState();
  const user = useCurrentUser();
  const today = useToday();
  const { isPhone, isLargeTextPhone } = useLayout();
  const navigation = useLabNavigation();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar, requestConfirmation } = useFeedback();

  function closeStockDetail(stockId: string) {
    const { params } = navigation.getState().routes.at(-1) ?? {};
    if (params && 'stockId' in params && params.stockId === stockId) navigation.goBack();
  }

  const form = useSaveForm({
    schema,
    defaultValues: {
      ...initialParents,
      ...getSpawnDefaults(state, initialParents),
      birthDate: cross?.fertilizationDate ?? today,
      count: String(cross?.viableEmbryoCount ?? ''),
      target: null,
      ownerId: user.id,
      genotype: '',
      code: '',
      notes: '',
    },
    confirmSave: async (values) => {
      const warning = findProtocolWarning(state, values, today);
      // `spawnStock` refuses a blocked spawn, so only an excess needs a question.
      if (!warning || warning.isBlocked) return true;
      return requestConfirmation({
        title: 'Go over the approved limit?',
        message: warning.message,
        confirmLabel: 'Create anyway',
        isDestructive: true,
      });
    },
    save: (values) => runCommand(spawnStock, { ...values, crossId: cross?.id }),
    errorMessages: SPAWN_ERROR_MESSAGES,
    onSaved: ({ stockId, tankIds, newTankIds }, { count }) => {
      navigation.replace('StockDetail', { stockId, filledTankIds: tankIds });
      const undoAction = createUndoAction(
        undoNewStocks,
        { stockIds: [stockId], newTankIds },
        DELETE_STOCK_ERROR_MESSAGES,
        () => closeStockDetail(stockId),
      );
      // A clutch is raised only once, so its stock is corrected rather than undone.
      showSnackbar(
        `Stock of ${formatCount(count, 'embryo')} created`,
        cross ? undefined : undoAction,
      );
    },
  });
  const { control } = form;
  const [protocolId, countText] = useWatch({ control, name: ['protocolId', 'count'] });
  const parentStrainIds = useWatch({ control, name: ['femaleParentId', 'maleParentId'] }).flatMap(
    (parentId) => state.stock.get(parentId)?.strainId ?? [],
  );
  const count = parseNumberText(countText) ?? 0;
  const warning = isFormEditing(form) && findProtocolWarning(state, { protocolId, count }, today);

  return (
    <FormProvider {...form}>
      <FormPage
        form={form}
        title="New spawned stock"
        subtitle={cross ? 'Raise the clutch of a cross' : 'Embryos from live parents'}
        submitLabel="Create stock"
        summary={
          warning && (
            <Notice tone={warning.isBlocked ? 'error' : 'warning'} message={warning.message} />
          )
        }
      >
        <SpawnParentsPanel isReadOnly={cross !== undefined} />
        <Panel title="The clutch">
          <Grid columnCount={isLargeTextPhone ? 1 : 2}>
            <Field control={control} name="birthDate">
              {(field) => <DateInput {...field} label="Spawn date" maxDate={today} />}
            </Field>
            <Field control={control} name="count">
              {(field) => <NumberEntry {...field} label="Embryos" isInteger />}
            </Field>
          </Grid>
          <Grid columnCount={isPhone ? 1 : 2}>
            <Field control={control} name="target">
              {(field) => <TankTargetInput {...field} label="Tank" />}
            </Field>
            <Field control={control} name="strainId">
              {(field) => <StrainInput {...field} label="Strain" suggestedIds={parentStrainIds} />}
            </Field>
          </Grid>
          <Field control={control} name="protocolId">
            {(field) => (
              <ProtocolInput
                {...field}
                label="Protocol"
                placeholder="None"
                hint={describeProtocolUsage(state, field.value)}
                isOptional
              />
            )}
          </Field>
        </Panel>
        <OptionalDetailsPanel>
          <OwnerField />
        </OptionalDetailsPanel>
      </FormPage>
    </FormProvider>
  );
}
