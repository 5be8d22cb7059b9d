import type { Experiment } from '@tankside/domain/model';
import { canEditCreatedRecord } from '@tankside/domain/permissions';

import { StockRow, useDeleteRecord } from '@/components/lab';
import { RecordDetail } from '@/components/layout';
import {
  Column,
  DividedRows,
  NotesSection,
  PagedRows,
  PropertyRow,
  SectionLabel,
} from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';
import { formatDate } from '@/utils';

interface ExperimentDetailProps {
  experiment: Experiment;
  pageTitle?: string;
  onDeleted?: () => void;
}

export function ExperimentDetail({ experiment, pageTitle, onDeleted }: ExperimentDetailProps) {
  const { id, title, protocolId } = experiment;
  const state = useLabState();
  const navigation = useLabNavigation();
  const confirmAndDelete = useDeleteRecord();
  const canEdit = canEditCreatedRecord(useCurrentUser(), experiment);
  const creatorName = state.user.get(experiment.createdBy)?.displayName ?? '';
  const stocks = experiment.stockIds.flatMap((stockId) => state.stock.getUndeleted(stockId) ?? []);

  async function deleteExperiment() {
    if (
      await confirmAndDelete(
        { type: 'experiment', id },
        title,
        'Its stocks and its protocol are kept.',
      )
    )
      onDeleted?.();
  }

  return (
    <RecordDetail
      pageTitle={pageTitle}
      title={title}
      readOnlyMessage={!canEdit && `Only ${creatorName} or a manager can change this experiment.`}
      onEdit={() => navigation.navigate('ExperimentForm', { experimentId: id })}
      onDelete={() => void deleteExperiment()}
    >
      <DividedRows>
        <PropertyRow
          label="Protocol"
          value={state.protocol.get(protocolId)?.title ?? ''}
          onPress={() => navigation.navigate('ProtocolDetail', { protocolId })}
        />
        <PropertyRow label="Start date" value={formatDate(experiment.start)} />
        <PropertyRow label="Created by" value={creatorName} />
      </DividedRows>
      <NotesSection notes={experiment.notes} />
      <Column gap="xs" style={{ paddingTop: spacing.sm }}>
        <SectionLabel>Stocks</SectionLabel>
        <PagedRows
          items={stocks}
          renderRow={(stock) => <StockRow key={stock.id} stock={stock} />}
          emptyMessage="No stocks yet."
        />
      </Column>
    </RecordDetail>
  );
}
