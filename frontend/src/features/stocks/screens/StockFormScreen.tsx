import { getFirstSource } from '@tankside/domain/genealogy';
import { fishCountSchema, idSchema, type Stock } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { editStock } from '@tankside/domain/stocks';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import {
  createNumberTextSchema,
  Field,
  FormPage,
  NumberEntry,
  pickChangedValues,
  useSaveForm,
} from '@/components/form';
import {
  formatStockName,
  pickReplacedValues,
  ProtocolInput,
  useUndoAction,
} from '@/components/lab';
import { MissingRecordPage } from '@/components/layout';
import { Notice, Panel, useFeedback } from '@/components/ui';
import { useAppDispatch, useCurrentUser, useLabState, useRunCommand } from '@/hooks';
import { useLabNavigation, type ScreenProps } from '@/navigation/routes';
import { loadStockEvents } from '@/store';

import {
  OptionalDetailsPanel,
  ParentFields,
  StrainAndBirthFields,
} from '../components/StockFields';
import { EDIT_STOCK_ERROR_MESSAGES } from '../services/errorMessages';
import { stockFieldSchemas } from '../services/stockFormSchemas';

const schema = z.object({
  ...stockFieldSchemas,
  femaleParentId: idSchema.nullable(),
  maleParentId: idSchema.nullable(),
  initialCount: createNumberTextSchema(fishCountSchema),
});

export function StockFormScreen({ route }: ScreenProps<'StockForm'>) {
  const stock = useLabState().stock.getUndeleted(route.params.stockId);
  return stock ? <StockForm stock={stock} /> : <MissingRecordPage recordName="Stock" />;
}

function StockForm({ stock }: { stock: Stock }) {
  const [initialStock] = useState(stock);
  const state = useLabState();
  const isManager = canManageFacility(useCurrentUser());
  const navigation = useLabNavigation();
  const dispatch = useAppDispatch();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const source = stock.origin === 'distributed' && getFirstSource(state, stock);

  const form = useSaveForm({
    schema,
    defaultValues: { ...initialStock, initialCount: String(initialStock.initialCount) },
    save: async (values) => {
      const loadResult = await dispatch(loadStockEvents([stock.id]));
      if (!loadResult.ok) return loadResult;
      return runCommand(editStock, {
        stockId: stock.id,
        ...pickChangedValues(initialStock, values),
      });
    },
    errorMessages: EDIT_STOCK_ERROR_MESSAGES,
    onSaved: (_value, values) => {
      navigation.goBack();
      const undoInput = { stockId: stock.id, ...pickReplacedValues(initialStock, values) };
      // Reversing `protocolId` would also move the distributed stocks that already had the new one.
      const canUndo = values.protocolId === initialStock.protocolId;
      showSnackbar(
        'Stock saved',
        canUndo ? createUndoAction(editStock, undoInput, EDIT_STOCK_ERROR_MESSAGES) : undefined,
      );
    },
  });
  const { control } = form;

  return (
    <FormProvider {...form}>
      <FormPage form={form} title="Edit stock" subtitle={formatStockName(state, stock)}>
        {source ? (
          <Notice
            tone="info"
            message={`The strain, birth date and parents come from stock ${source.code}. Correct them there.`}
            action={{
              label: 'Open that stock',
              onPress: () => navigation.push('StockDetail', { stockId: source.id }),
            }}
          />
        ) : (
          <Panel title="The fish">
            <StrainAndBirthFields />
            <ParentFields />
          </Panel>
        )}
        <OptionalDetailsPanel />
        {(isManager || initialStock.protocolId === null) && (
          <Panel title="Animal care">
            <Field control={control} name="protocolId">
              {(field) => (
                <ProtocolInput
                  {...field}
                  label="Protocol"
                  placeholder="None"
                  isOptional
                  hint={
                    initialStock.protocolId === null
                      ? 'Once it is set, only a manager can change it.'
                      : 'Only to correct a mistake, here and in its distributed stocks. At a renewal, use Move to protocol.'
                  }
                />
              )}
            </Field>
            {isManager && !source && (
              <Field control={control} name="initialCount">
                {(field) => (
                  <NumberEntry
                    {...field}
                    label="Starting count"
                    hint="Only to correct a mistake. It changes the protocol’s usage."
                    isInteger
                  />
                )}
              </Field>
            )}
          </Panel>
        )}
      </FormPage>
    </FormProvider>
  );
}
