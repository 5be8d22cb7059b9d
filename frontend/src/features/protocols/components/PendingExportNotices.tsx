import type { Stock } from '@tankside/domain/model';
import { listPendingExports } from '@tankside/domain/transfers';

import { Notice } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

/** A move archives `stocks`, after which an export that lists one of them has no fish to ship. */
export function PendingExportNotices({ stocks }: { stocks: readonly Stock[] }) {
  const navigation = useLabNavigation();

  return useLabQuery(listPendingExports, stocks).map(({ id: transferId, institution }) => (
    <Notice
      key={transferId}
      tone="warning"
      title={`Pending export to ${institution}.`}
      message="Ship it first, or edit it after the move to list the new stocks."
      action={{
        label: 'Open export',
        onPress: () => navigation.navigate('TransferDetail', { transferId }),
      }}
    />
  ));
}
