import type { Transfer } from '@tankside/domain/model';

import { MissingRecordPage, Page } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { TransferView } from '../components/TransferView';
import { useTransferFrame } from '../components/useTransferFrame';

export function TransferDetailScreen({ route }: ScreenProps<'TransferDetail'>) {
  const transfer = useLabState().transfer.getUndeleted(route.params.transferId);
  return transfer ? (
    <TransferPage transfer={transfer} />
  ) : (
    <MissingRecordPage recordName="Transfer" />
  );
}

function TransferPage({ transfer }: { transfer: Transfer }) {
  return (
    <Page layout="fixed" isNarrow {...useTransferFrame(transfer)}>
      <TransferView transfer={transfer} />
    </Page>
  );
}
