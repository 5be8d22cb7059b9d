import { fishCountSchema, type Transfer, type TransferLine } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { findLocatedFish } from '@tankside/domain/tanks';
import { getCompletionDate } from '@tankside/domain/sync';
import {
  countExportableFish,
  shipExport,
  suggestRemovals,
  type Removal,
  type ShipErrorCode,
} from '@tankside/domain/transfers';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import {
  createNumberTextSchema,
  Field,
  FormPage,
  NumberEntry,
  useSaveForm,
  type ErrorMessages,
} from '@/components/form';
import { formatStockName, formatTankLocation } from '@/components/lab';
import { MissingRecordPage } from '@/components/layout';
import { Grid, Notice, Panel, Pill, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand, useToday } from '@/hooks';
import { useLabNavigation, type ScreenProps } from '@/navigation/routes';
import { formatFishCount } from '@/utils';

import { TransferProperties } from '../components/TransferProperties';
import { LINE_ERROR_MESSAGES } from '../services/transferText';

const COUNT_EXCEEDS_TANK_MESSAGE = 'Count exceeds fish in tank';

function countLocatedFish(state: LabState, removal: Removal): number {
  return findLocatedFish(state, removal)?.count ?? 0;
}

function createSchema(state: LabState) {
  const removalSchema = z
    .object({
      stockId: z.string(),
      tankId: z.string().nullable(),
      count: createNumberTextSchema(fishCountSchema),
    })
    .refine((removal) => removal.count <= countLocatedFish(state, removal), {
      path: ['count'],
      error: COUNT_EXCEEDS_TANK_MESSAGE,
    });
  return z.object({ removals: z.array(removalSchema) });
}

const ERROR_MESSAGES: ErrorMessages<ShipErrorCode> = {
  ...LINE_ERROR_MESSAGES,
  countExceedsTank: { message: COUNT_EXCEEDS_TANK_MESSAGE },
  removalsMismatch: {
    message:
      'Each stock’s tanks must add up to the number to ship. To ship another number, edit the export.',
  },
};

export function ShipExportScreen({ route }: ScreenProps<'ShipExport'>) {
  const transfer = useLabState().transfer.getUndeleted(route.params.transferId);
  return transfer ? <ShipForm transfer={transfer} /> : <MissingRecordPage recordName="Transfer" />;
}

function ShipForm({ transfer }: { transfer: Transfer }) {
  const state = useLabState();
  const shippingDate = getCompletionDate(transfer, useToday());
  const navigation = useLabNavigation();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const [removals] = useState(() => suggestRemovals(state, transfer));

  const form = useSaveForm({
    schema: createSchema(state),
    defaultValues: {
      removals: removals.map((removal) => ({ ...removal, count: String(removal.count) })),
    },
    save: (values) => runCommand(shipExport, { ...values, transferId: transfer.id }),
    errorMessages: ERROR_MESSAGES,
    onSaved: () => {
      navigation.goBack();
      showSnackbar(`${formatFishCount(transfer.fishCount)} shipped`);
    },
  });

  // It replaces this screen, whose fields are those of the lines before the edit.
  const openExportForm = () =>
    navigation.replace('TransferForm', { direction: 'export', transferId: transfer.id });

  return (
    <FormPage
      form={form}
      title="Ship export"
      subtitle={transfer.institution}
      submitLabel="Complete export"
    >
      <Notice
        tone="info"
        message="Check how many fish leave each tank. Completing cannot be undone."
      />
      {transfer.lines.map((line) => (
        <ShipmentPanel key={line.stockId} line={line} onEdit={openExportForm}>
          {removals.map(
            (removal, index) =>
              removal.stockId === line.stockId && (
                <Field key={removal.tankId} control={form.control} name={`removals.${index}.count`}>
                  {(field) => (
                    <NumberEntry
                      {...field}
                      label={formatTankLocation(state, removal.tankId)}
                      unit={`of ${formatFishCount(countLocatedFish(state, removal))}`}
                      isInteger
                    />
                  )}
                </Field>
              ),
          )}
        </ShipmentPanel>
      ))}
      <TransferProperties transfer={{ ...transfer, date: shippingDate }} />
    </FormPage>
  );
}

interface ShipmentPanelProps {
  line: TransferLine;
  onEdit: () => void;
  children: ReactNode;
}

function ShipmentPanel({ line, onEdit, children }: ShipmentPanelProps) {
  const state = useLabState();
  const stock = state.stock.get(line.stockId);
  const availableCount = countExportableFish(state, line.stockId);
  return (
    <Panel
      title={stock && formatStockName(state, stock)}
      accessory={<Pill tone="info" label={`${formatFishCount(line.count)} to ship`} />}
    >
      <Grid columnCount={2}>{children}</Grid>
      {availableCount < line.count && (
        <Notice
          tone="error"
          message={`This stock now has only ${formatFishCount(availableCount)}.`}
          action={{ label: 'Edit export', onPress: onEdit }}
        />
      )}
      {availableCount === line.count && (
        <Notice tone="warning" message="These are its last fish, so the stock will be archived." />
      )}
    </Panel>
  );
}
