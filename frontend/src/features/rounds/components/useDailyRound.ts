import type { Rack } from '@tankside/domain/model';
import { findNextRackId, listTodaysChecks, signRack } from '@tankside/domain/rounds';
import { useState } from 'react';

import { useCommandAction } from '@/components/form';
import { useVoidEvents } from '@/components/lab';
import { useDoubleTapGuard, useLabQuery, useToday } from '@/hooks';

import { CHECK_APPEARANCES } from '../services/roundText';

interface RoundStep {
  date: string;
  rackId: string | undefined;
  isFed: boolean;
}

export type DailyRound = ReturnType<typeof useDailyRound>;

/** Today's checks and the rack that the user is at. `currentCheck` is undefined once all are signed. */
export function useDailyRound() {
  const today = useToday();
  const checks = useLabQuery(listTodaysChecks, today);
  const runAction = useCommandAction();
  const { createUndoAction } = useVoidEvents();
  // The next rack appears under the same button, so a double tap would sign it unseen.
  const tapGuard = useDoubleTapGuard();
  // In state, so that the rack on screen does not change when another device signs it.
  const [step, setStep] = useState<RoundStep>();
  const rackId = step?.date === today ? step.rackId : undefined;
  const isFed = step?.isFed ?? true;
  const openRack = (id: string | undefined) => setStep({ date: today, rackId: id, isFed: true });
  const toggleFed = () => setStep({ date: today, rackId, isFed: !isFed });

  const currentCheck = checks.find(({ rack }) => rack.id === rackId);
  const firstUnsignedRackId = findNextRackId(checks);
  if (!currentCheck && firstUnsignedRackId !== undefined) openRack(firstUnsignedRackId);

  function openNextRack() {
    tapGuard.startInterval();
    openRack(findNextRackId(checks, rackId));
  }

  async function signAndAdvance(rack: Rack) {
    if (tapGuard.isWithinInterval()) return;
    const { label } = CHECK_APPEARANCES[isFed ? 'fed' : 'notFed'];
    const isSaved = await runAction(
      signRack,
      { rackId: rack.id, isFed },
      {
        errorMessages: { rackNotFound: { message: 'This rack was deleted.' } },
        successMessage: `${rack.name} ${label.toLowerCase()}`,
        createUndo: ({ eventId }) =>
          createUndoAction({ eventType: 'roundEvent', eventIds: [eventId] }, () =>
            openRack(rack.id),
          ),
      },
    );
    if (isSaved) openNextRack();
  }

  return { checks, currentCheck, isFed, toggleFed, openRack, openNextRack, signAndAdvance };
}
