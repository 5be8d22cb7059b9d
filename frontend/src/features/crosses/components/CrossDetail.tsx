import { setRecordDeleted } from '@tankside/domain/commands';
import type { Cross } from '@tankside/domain/model';
import { canDeleteStock, canEditCreatedRecord } from '@tankside/domain/permissions';
import { useState } from 'react';

import { useCommandAction } from '@/components/form';
import { useDeleteRecord } from '@/components/lab';
import { RecordDetail } from '@/components/layout';
import { NotesSection, Notice, Pill } from '@/components/ui';
import { InbreedingNotice } from '@/features/genealogy';
import { useCurrentUser, useDoubleTapGuard, useLabState } from '@/hooks';
import { formatDate } from '@/utils';

import { describeOutcome, formatCrossName } from '../services/crossText';
import { CrossButtons } from './CrossButtons';
import { CrossProperties } from './CrossProperties';
import { CrossSheet } from './CrossSheet';
import { useCrossActions } from './useCrossActions';

interface CrossDetailProps {
  cross: Cross;
  pageTitle?: string;
  onDeleted?: () => void;
}

export function CrossDetail({ cross, pageTitle, onDeleted }: CrossDetailProps) {
  const state = useLabState();
  const runAction = useCommandAction();
  const confirmAndDelete = useDeleteRecord();
  const user = useCurrentUser();
  const canEdit = canEditCreatedRecord(user, cross);
  const [sheetOutcome, setSheetOutcome] = useState<Cross['outcome']>();
  const actions = useCrossActions(cross, () => setSheetOutcome('eggs'), useDoubleTapGuard());
  const raisedStock = state.stock.get(cross.offspringStockId);
  const name = formatCrossName(state, cross);

  function restoreStock(id: string) {
    void runAction(
      setRecordDeleted,
      { type: 'stock', id, isDeleted: false },
      { errorMessages: {}, successMessage: 'Stock restored' },
    );
  }

  async function deleteCross() {
    const consequence = `The cross of ${formatDate(cross.setupDate)} will no longer count in its parents’ spawning record. No stock is deleted.`;
    if (await confirmAndDelete({ type: 'cross', id: cross.id }, name, consequence)) onDeleted?.();
  }

  return (
    <RecordDetail
      pageTitle={pageTitle}
      title={name}
      badge={<Pill {...describeOutcome(state, cross)} />}
      readOnlyMessage={
        !canEdit && 'Only the person who set up this cross, or a manager, can change it.'
      }
      onEdit={() => setSheetOutcome(cross.outcome)}
      onDelete={() => void deleteCross()}
      footer={actions.length > 0 && <CrossButtons actions={actions} />}
    >
      {raisedStock?.deleted && (
        <Notice
          tone="warning"
          message="The stock raised from this clutch was deleted."
          action={
            canDeleteStock(state, user, raisedStock)
              ? { label: 'Restore it', onPress: () => restoreStock(raisedStock.id) }
              : undefined
          }
        />
      )}
      <CrossProperties cross={cross} />
      <InbreedingNotice femaleParentId={cross.femaleStockId} maleParentId={cross.maleStockId} />
      <NotesSection notes={cross.notes} />
      {sheetOutcome && (
        <CrossSheet
          cross={cross}
          initialOutcome={sheetOutcome}
          onClose={() => setSheetOutcome(undefined)}
        />
      )}
    </RecordDetail>
  );
}
