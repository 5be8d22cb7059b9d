import { canManageFacility } from '@tankside/domain/permissions';

import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { Notice, useFeedback } from '@/components/ui';
import { useAppDispatch, useAppSelector, useCurrentUser } from '@/hooks';
import { resubmitOrphanedChanges, selectPendingChanges } from '@/store';
import { formatCount } from '@/utils';

/** Explains the pending changes whose author's session has ended, and lets a manager resubmit them. */
export function OrphanedChangesNotice() {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const orphanedCount = useAppSelector(selectPendingChanges).filter(
    (change) => change.isOrphaned,
  ).length;
  const { showSnackbar, requestConfirmation } = useFeedback();
  if (orphanedCount === 0) return null;
  const countText = formatCount(orphanedCount, 'change');

  async function confirmResubmission() {
    const isConfirmed = await requestConfirmation({
      title: `Resubmit ${countText} as yours?`,
      message: `The lab’s history will name ${user.displayName} as the author.`,
      confirmLabel: 'Resubmit',
    });
    if (!isConfirmed) return;
    const result = await dispatch(resubmitOrphanedChanges());
    showSnackbar(result.ok ? `${countText} resubmitted` : SAVE_ERROR_MESSAGES[result.errorCode]);
  }

  return (
    <Notice
      tone="warning"
      title={`${countText} cannot be sent yet.`}
      message="The author has to sign in here again, or a manager can resubmit the work."
      action={
        canManageFacility(user)
          ? { label: 'Resubmit as mine', onPress: () => void confirmResubmission() }
          : undefined
      }
    />
  );
}
