import {
  createProtocolTarget,
  suggestStatus,
  type ColumnValue,
} from '@tankside/domain/spreadsheetImport';
import { useMemo, type ReactElement } from 'react';

import { listChoices, SelectInput } from '@/components/form';
import { listAnimalProtocolChoices, listMemberChoices } from '@/components/lab';
import { useLabQuery, useLabState } from '@/hooks';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import type { DraftProps } from '../services/importDraft';
import type { ImportReview } from '../services/importReview';
import { STATUS_LABELS } from '../services/importText';
import { ListPanel } from './ListPanel';

const STATUS_CHOICES = listChoices(STATUS_LABELS);

type MappingProps = DraftProps & { review: ImportReview };

interface MappingPanelProps {
  title: string;
  description?: string;
  values: readonly ColumnValue[];
  renderInput: (spelling: string, label: string) => ReactElement;
}

function MappingPanel({ values, renderInput, ...panelProps }: MappingPanelProps) {
  const { isPortraitPhone } = useLayout();
  return (
    <ListPanel
      {...panelProps}
      columnCount={isPortraitPhone ? 1 : 2}
      items={values}
      renderItem={({ spelling, rowCount }) =>
        renderInput(spelling, `${spelling} (${formatCount(rowCount, 'row')})`)
      }
    />
  );
}

export function StatusMappingPanel({ draft, onChange, review }: MappingProps) {
  const { undatedRowCount } = review.summary;
  const undatedText = `${formatCount(undatedRowCount, 'archived row has', 'archived rows have')} no death date. Those fish are booked out on their birth date, and Animal care counts their deaths on that day.`;
  return (
    <MappingPanel
      title="Statuses"
      description={undatedRowCount > 0 ? undatedText : undefined}
      values={review.statusValues}
      renderInput={(spelling, label) => {
        const status = draft.statuses.get(spelling) ?? suggestStatus(spelling) ?? null;
        return (
          <SelectInput
            label={label}
            choices={STATUS_CHOICES}
            isSearchable={false}
            value={status}
            error={status ? undefined : 'Choose what this means'}
            onChange={(nextStatus) => {
              if (nextStatus)
                onChange({ ...draft, statuses: new Map(draft.statuses).set(spelling, nextStatus) });
            }}
          />
        );
      }}
    />
  );
}

export function OwnerMappingPanel({ draft, onChange, review }: MappingProps) {
  const choices = useLabQuery(listMemberChoices);
  return (
    <MappingPanel
      title="Owners"
      description="Fish without a matching member become yours, and the name stays in their notes."
      values={review.ownerValues}
      renderInput={(spelling, label) => (
        <SelectInput
          label={label}
          placeholder="No member"
          choices={choices}
          isOptional
          value={review.mappings.ownerIds.get(spelling) ?? null}
          onChange={(ownerId) =>
            onChange({ ...draft, ownerIds: new Map(draft.ownerIds).set(spelling, ownerId) })
          }
        />
      )}
    />
  );
}

export function ProtocolMappingPanel({ draft, onChange, review }: MappingProps) {
  const state = useLabState();
  const { protocolValues } = review;
  const choices = useMemo(() => {
    const newChoices = protocolValues
      .map(({ spelling }) => createProtocolTarget(state, spelling))
      .filter(({ id }) => !state.protocol.get(id))
      .map(({ id, title }) => ({ value: id, label: title, description: 'New protocol' }));
    return [...listAnimalProtocolChoices(state), ...newChoices];
  }, [state, protocolValues]);

  function mapProtocol(spelling: string, protocolId: string | null) {
    const choice = choices.find(({ value }) => value === protocolId);
    const target = choice ? { id: choice.value, title: choice.label } : null;
    onChange({ ...draft, protocols: new Map(draft.protocols).set(spelling, target) });
  }

  return (
    <MappingPanel
      title="Animal protocols"
      values={protocolValues}
      renderInput={(spelling, label) => (
        <SelectInput
          label={label}
          placeholder="No protocol"
          choices={choices}
          isOptional
          value={review.mappings.protocols.get(spelling)?.id ?? null}
          onChange={(protocolId) => mapProtocol(spelling, protocolId)}
        />
      )}
    />
  );
}
