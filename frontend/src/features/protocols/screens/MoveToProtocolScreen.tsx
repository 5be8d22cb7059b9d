import {
  countFishNewToProtocol,
  moveToProtocol,
  type MoveToProtocolErrorCode,
} from '@tankside/domain/animalCare';
import { sumDisplayCounts } from '@tankside/domain/counts';
import { idSchema, type Stock } from '@tankside/domain/model';
import { listLiveProtocolStocks } from '@tankside/domain/protocols';
import type { LabState } from '@tankside/domain/state';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  createRequiredSchema,
  Field,
  FormPage,
  SelectInput,
  useSaveForm,
  type ErrorMessages,
} from '@/components/form';
import { formatStockName, listAnimalProtocolChoices } from '@/components/lab';
import { DividedRows, ListRow, Panel, PropertyRow, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';
import type { LabRoutes, ScreenProps } from '@/navigation/routes';
import { formatCount, formatFishCount } from '@/utils';

import { PendingExportNotices } from '../components/PendingExportNotices';
import { ProtocolLimitNotice } from '../components/ProtocolLimitNotice';

const schema = z.object({ protocolId: createRequiredSchema(idSchema) });

const ERROR_MESSAGES: ErrorMessages<MoveToProtocolErrorCode> = {
  protocolNotFound: { field: 'protocolId', message: 'This protocol was deleted' },
  protocolExpired: { field: 'protocolId', message: 'Choose a protocol that is still valid' },
  nothingToMove: { message: 'There are no live fish to move.' },
};

function listMovedStocks(
  state: LabState,
  { stockId, sourceProtocolId }: LabRoutes['MoveToProtocol'],
): readonly Stock[] {
  if (stockId === undefined)
    return sourceProtocolId ? listLiveProtocolStocks(state, sourceProtocolId) : [];
  const stock = state.stock.getUndeleted(stockId);
  return stock ? [stock] : [];
}

export function MoveToProtocolScreen({ route, navigation }: ScreenProps<'MoveToProtocol'>) {
  const state = useLabState();
  const runCommand = useRunCommand();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const stocks = listMovedStocks(state, route.params);
  const singleStock = state.stock.get(route.params.stockId);
  const source = state.protocol.get(route.params.sourceProtocolId ?? singleStock?.protocolId);
  const fishText = formatFishCount(sumDisplayCounts(stocks));
  const getTitle = (id: string) => state.protocol.get(id)?.title ?? '';

  const form = useSaveForm({
    schema,
    defaultValues: { protocolId: null },
    confirmSave: ({ protocolId }) =>
      requestConfirmation({
        title: `Move ${fishText}?`,
        message: `They will count towards ${getTitle(protocolId)}.`,
        confirmLabel: 'Move',
      }),
    save: ({ protocolId }) =>
      runCommand(moveToProtocol, { protocolId, stockIds: stocks.map((stock) => stock.id) }),
    errorMessages: ERROR_MESSAGES,
    onSaved: ({ tankIds }, { protocolId }) => {
      navigation.replace('ProtocolStocks', { protocolId, scope: 'live' });
      showSnackbar(`${fishText} moved`, {
        label: 'Print labels',
        onPress: () => navigation.navigate('PrintLabels', { tankIds }),
      });
    },
  });
  const targetId = useWatch({ control: form.control, name: 'protocolId' });

  return (
    <FormPage
      form={form}
      title="Move to protocol"
      subtitle="For a renewal or a new study"
      submitLabel={`Move ${fishText}`}
    >
      <PendingExportNotices stocks={stocks} />
      <Panel padding="rows">
        <DividedRows>
          <PropertyRow label="From" value={source?.title ?? 'No protocol'} />
          <PropertyRow
            label="What moves"
            value={`${fishText} in ${singleStock ? formatStockName(state, singleStock) : formatCount(stocks.length, 'live stock')}`}
          />
        </DividedRows>
      </Panel>
      <Panel>
        <Field control={form.control} name="protocolId">
          {(field) => (
            <SelectInput
              {...field}
              label="New protocol"
              choices={listAnimalProtocolChoices(state).filter(({ value }) => value !== source?.id)}
              emptyMessage="Add the new animal protocol under Protocols & SOPs first."
            />
          )}
        </Field>
        {targetId !== null && (
          <ProtocolLimitNotice
            protocolId={targetId}
            addedCount={countFishNewToProtocol(state, stocks, targetId)}
          />
        )}
      </Panel>
      <Panel title="What happens" gap="xs">
        <DividedRows>
          <ListRow
            icon="grid-outline"
            title="The fish stay in their tanks"
            subtitle="Each tank gets a new stock, with the same strain, age, parents and owner."
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="The new protocol counts the survivors"
            subtitle={source && 'The old one keeps its usage and its deaths.'}
          />
          <ListRow
            icon="pricetag-outline"
            title="Labels still scan"
            subtitle="Print them again to show the new stock codes."
          />
        </DividedRows>
      </Panel>
    </FormPage>
  );
}
