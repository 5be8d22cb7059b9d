import { listLinkedTools } from '@tankside/domain/bioTools';

import { RelatedRecordsPanel } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { BioToolRow } from './BioToolRow';

export function LinkedToolsPanel({ strainId }: { strainId: string }) {
  const navigation = useLabNavigation();
  return (
    <RelatedRecordsPanel
      title="Biological tools"
      items={useLabQuery(listLinkedTools, strainId)}
      renderRow={(tool) => (
        <BioToolRow
          key={tool.id}
          tool={tool}
          onPress={() => navigation.navigate('BioToolDetail', { bioToolId: tool.id })}
        />
      )}
      emptyMessage="No BAC, plasmid or antibody is linked to this strain yet."
      addAction={{
        label: 'Add a tool',
        onPress: () => navigation.navigate('BioToolForm', { strainId }),
      }}
    />
  );
}
