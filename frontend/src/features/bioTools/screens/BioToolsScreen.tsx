import { searchBioTools } from '@tankside/domain/bioTools';
import type { BioTool } from '@tankside/domain/model';
import { useState } from 'react';

import { listChoices } from '@/components/form';
import { BIO_TOOL_KIND_LABELS } from '@/components/lab';
import { RecordListPage } from '@/components/layout';
import { EmptyView, SegmentPicker, type Action } from '@/components/ui';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils';

import { BioToolDetail } from '../components/BioToolDetail';
import { BioToolRow } from '../components/BioToolRow';

const KIND_CHOICES = listChoices({ all: 'All', ...BIO_TOOL_KIND_LABELS });

export function BioToolsScreen({ navigation }: ScreenProps<'BioTools'>) {
  const state = useLabState();
  const [kind, setKind] = useState<BioTool['kind'] | 'all'>('all');
  const toolCount = state.bioTool.getAll().length;
  const addAction: Action = {
    label: 'New tool',
    icon: 'add',
    onPress: () => navigation.navigate('BioToolForm'),
  };
  return (
    <RecordListPage<BioTool>
      title="Biological tools"
      subtitle={formatCount(toolCount, 'tool')}
      addAction={addAction}
      searchLabel="Search tools"
      searchPlaceholder="Name, location or strain"
      filters={
        <SegmentPicker label="Kind" choices={KIND_CHOICES} value={kind} onChange={setKind} />
      }
      listItems={(query) =>
        searchBioTools(state, query).filter((tool) => kind === 'all' || tool.kind === kind)
      }
      renderRow={(tool, rowProps) => <BioToolRow tool={tool} {...rowProps} />}
      renderPane={(tool) => <BioToolDetail tool={tool} />}
      onOpen={({ id }) => navigation.navigate('BioToolDetail', { bioToolId: id })}
      emptyView={
        toolCount === 0 && (
          <EmptyView
            icon="beaker-outline"
            title="No tools yet"
            message="Record where your BACs, plasmids and antibodies are stored, and which strains they belong to."
            action={addAction}
          />
        )
      }
    />
  );
}
