import type { Transfer } from '@tankside/domain/model';
import { sumFishCounts } from '@tankside/domain/stocks';
import { receiveImport, type Arrival, type ReceiveErrorCode } from '@tankside/domain/transfers';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Field,
  FormPage,
  isFormEditing,
  SwitchInput,
  useSaveForm,
  type ErrorMessages,
} from '@/components/form';
import { MissingRecordPage } from '@/components/layout';
import { Panel, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';
import { useLabNavigation, type ScreenProps } from '@/navigation/routes';
import { formatFishCount, formatNumber } from '@/utils';

import { ArrivalFields } from '../components/ArrivalFields';
import { ImportLimitNotices } from '../components/ImportLimitNotices';
import {
  getReceiveFormValues,
  listArrivedLines,
  receiveFormSchema,
} from '../services/receiveFormSchema';

const ERROR_MESSAGES: ErrorMessages<ReceiveErrorCode> = {
  targetNotFound: { message: 'One of the tanks is no longer in use.' },
  targetOccupied: { message: 'A tank is chosen twice, or now holds another stock.' },
  nothingArrived: { message: 'If no fish arrived alive, cancel the import instead.' },
  linesChanged: { message: 'Someone changed this import. Go back and open it again.' },
  birthDateInFuture: { message: 'A birth date cannot be in the future.' },
};

export function ReceiveImportScreen({ route }: ScreenProps<'ReceiveImport'>) {
  // The form's rows follow the lines as they were when it opened.
  const [transfer] = useState(useLabState().transfer.getUndeleted(route.params.transferId));
  return transfer ? (
    <ReceiveForm transfer={transfer} />
  ) : (
    <MissingRecordPage recordName="Transfer" />
  );
}

function ReceiveForm({ transfer }: { transfer: Transfer }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const runCommand = useRunCommand();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const [defaultValues] = useState(() => getReceiveFormValues(state, transfer));

  /** An excess is usually a typing error, or a second tank whose fish are still in the first's count. */
  async function confirmExcess(arrivals: readonly Arrival[]): Promise<boolean> {
    const messages = transfer.lines.flatMap(({ stockId, strainId, count }) => {
      const arrival = arrivals.find((other) => other.stockId === stockId);
      const arrivedCount = sumFishCounts(arrival?.placements ?? []);
      if (arrivedCount <= count) return [];
      return `${state.strain.get(strainId)?.name}: ${formatFishCount(arrivedCount)} entered, ${formatNumber(count)} expected.`;
    });
    return (
      messages.length === 0 ||
      requestConfirmation({
        title: 'More fish than expected?',
        message: messages.join('\n'),
        confirmLabel: 'Receive them',
      })
    );
  }

  const form = useSaveForm({
    schema: receiveFormSchema,
    defaultValues,
    confirmSave: (values) => confirmExcess(values.arrivals),
    save: (values) => runCommand(receiveImport, { ...values, transferId: transfer.id }),
    errorMessages: ERROR_MESSAGES,
    onSaved: ({ tankIds }, { arrivals }) => {
      const fishCount = sumFishCounts(arrivals.flatMap((arrival) => arrival.placements));
      navigation.goBack();
      showSnackbar(`${formatFishCount(fishCount)} received`, {
        label: 'Print labels',
        onPress: () => navigation.navigate('PrintLabels', { tankIds }),
      });
    },
  });

  const arrivals = useWatch({ control: form.control, name: 'arrivals' });

  return (
    <FormPage
      form={form}
      title="Receive import"
      subtitle={transfer.institution}
      submitLabel="Complete import"
    >
      {isFormEditing(form) && <ImportLimitNotices lines={listArrivedLines(transfer, arrivals)} />}
      <Panel padding="rows">
        <Field control={form.control} name="isQuarantined">
          {(field) => (
            <SwitchInput
              {...field}
              label="Quarantine these tanks"
              hint="End it later from each tank"
            />
          )}
        </Field>
      </Panel>
      {transfer.lines.map((line, index) => (
        <ArrivalFields key={line.stockId} control={form.control} index={index} line={line} />
      ))}
    </FormPage>
  );
}
