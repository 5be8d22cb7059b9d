import type { Confirmation } from '@/components/ui';
import type { SyncSummary } from '@/store';
import { formatCount } from '@/utils';

export function createSignOutConfirmation({ connection, pendingCount }: SyncSummary): Confirmation {
  const dataMessage =
    pendingCount > 0
      ? `This device keeps ${formatCount(pendingCount, 'pending change')} and syncs as soon as it can, even while signed out.`
      : 'The lab’s records stay on this device for the next sign-in.';
  if (connection !== 'offline') {
    return { title: 'Sign out?', message: dataMessage, confirmLabel: 'Sign out' };
  }
  return {
    title: 'Sign out while offline?',
    message: `Nobody can sign in on this device until the lab server is reachable. ${dataMessage}`,
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}
