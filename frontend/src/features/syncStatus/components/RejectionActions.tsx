import type { LabState } from '@tankside/domain/state';

import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { ActionButton, Row, Typography, useFeedback } from '@/components/ui';
import { useAppDispatch, useAppSelector, useCurrentUser } from '@/hooks';
import {
  canResolveChange,
  discardChange,
  retryChange,
  selectDependantChanges,
  type RejectedChange,
} from '@/store';
import { formatCount } from '@/utils';

import { describeChange } from '../services/describeChange';

const MAX_NAMED_DEPENDANT_COUNT = 5;

interface RejectionActionsProps {
  state: LabState;
  change: RejectedChange;
  onResolved: () => void;
}

export function RejectionActions({ state, change, onResolved }: RejectionActionsProps) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const dependants = useAppSelector((rootState) => selectDependantChanges(rootState, change.id));
  const { showSnackbar, requestConfirmation } = useFeedback();
  if (!canResolveChange(user, change)) {
    return (
      <Typography variant="detail" color="muted">
        Its author or a manager can retry or discard it.
      </Typography>
    );
  }

  const isOverwrite = change.rejection.code === 'staleVersion';

  async function sendAgain() {
    const overwriteConfirmation = {
      title: 'Replace the lab’s version?',
      message: `“${describeChange(state, change).title}” is written over what the lab has now.`,
      confirmLabel: 'Replace',
    };
    if (isOverwrite && !(await requestConfirmation(overwriteConfirmation))) return;
    const result = await dispatch(retryChange(change.id));
    showSnackbar(result.ok ? 'Change queued again' : SAVE_ERROR_MESSAGES[result.errorCode]);
    onResolved();
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${dependants.length === 0 ? 'this change' : formatCount(dependants.length + 1, 'change')}?`,
      message: formatDiscardMessage(state, change, dependants),
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch(discardChange(change.id));
    showSnackbar(result.ok ? 'Discarded' : SAVE_ERROR_MESSAGES[result.errorCode]);
    onResolved();
  }

  return (
    <>
      {isOverwrite && (
        <Typography variant="detail" color="muted">
          Retry writes this change over the lab’s version. Discard keeps the lab’s.
        </Typography>
      )}
      {dependants.length > 0 && (
        <Typography variant="detail" color="muted">
          Retry and Discard include{' '}
          {formatCount(dependants.length, 'change that depends', 'changes that depend')} on this
          one.
        </Typography>
      )}
      <Row>
        <ActionButton
          fill
          variant="dangerSecondary"
          icon="trash-outline"
          label="Discard"
          onPress={() => void confirmDiscard()}
        />
        <ActionButton fill icon="refresh" label="Retry" onPress={() => void sendAgain()} />
      </Row>
    </>
  );
}

function formatDiscardMessage(
  state: LabState,
  change: RejectedChange,
  dependants: readonly RejectedChange[],
): string {
  const message = `“${describeChange(state, change).title}” is removed for good.`;
  if (dependants.length === 0) return message;
  const titles = dependants
    .slice(0, MAX_NAMED_DEPENDANT_COUNT)
    .map((dependant) => describeChange(state, dependant).title);
  const unnamedCount = dependants.length - titles.length;
  if (unnamedCount > 0) titles.push(formatCount(unnamedCount, 'more change'));
  return [`${message} So is what depends on it:`, ...titles].join('\n• ');
}
