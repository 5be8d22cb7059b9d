import { listLinkedStrains } from '@tankside/domain/bioTools';
import type { BioTool } from '@tankside/domain/model';

import { BIO_TOOL_KIND_LABELS, useDeleteRecord } from '@/components/lab';
import { RecordDetail } from '@/components/layout';
import {
  Column,
  DividedRows,
  ListRow,
  NotesSection,
  Pill,
  PagedRows,
  PropertyRow,
  SectionLabel,
} from '@/components/ui';
import { useLabCalendar, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';
import { formatTimestamp, joinDetails } from '@/utils';

import { KIND_MARKS } from '../services/bioToolKinds';

interface BioToolDetailProps {
  tool: BioTool;
  pageTitle?: string;
  onDeleted?: () => void;
}

export function BioToolDetail({ tool, pageTitle, onDeleted }: BioToolDetailProps) {
  const { id, name, kind } = tool;
  const state = useLabState();
  const calendar = useLabCalendar();
  const navigation = useLabNavigation();
  const confirmAndDelete = useDeleteRecord();
  const strains = listLinkedStrains(state, tool);

  async function deleteTool() {
    if (await confirmAndDelete({ type: 'bioTool', id }, name, 'Its linked strains are kept.'))
      onDeleted?.();
  }

  return (
    <RecordDetail
      pageTitle={pageTitle}
      title={name}
      badge={<Pill label={BIO_TOOL_KIND_LABELS[kind]} {...KIND_MARKS[kind]} />}
      onEdit={() => navigation.navigate('BioToolForm', { bioToolId: id })}
      onDelete={() => void deleteTool()}
    >
      <DividedRows>
        <PropertyRow label="Storage location" value={tool.location || 'Not recorded'} />
        <PropertyRow
          label="Updated"
          value={joinDetails(
            formatTimestamp(tool.updatedAt, calendar),
            state.user.get(tool.updatedBy)?.displayName,
          )}
        />
      </DividedRows>
      <NotesSection notes={tool.notes} />
      <Column gap="xs" style={{ paddingTop: spacing.sm }}>
        <SectionLabel>Linked strains</SectionLabel>
        <PagedRows
          items={strains}
          renderRow={(strain) => (
            <ListRow
              key={strain.id}
              icon="git-branch-outline"
              title={strain.name}
              subtitle={joinDetails(...strain.alleles)}
              onPress={() => navigation.navigate('StrainDetail', { strainId: strain.id })}
            />
          )}
          emptyMessage="No linked strains."
        />
      </Column>
    </RecordDetail>
  );
}
