import { listLinkedStrains } from '@tankside/domain/bioTools';
import type { BioTool } from '@tankside/domain/model';

import { BIO_TOOL_KIND_LABELS } from '@/components/lab';
import { ListRow, type ListRowProps } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { formatCount, joinDetails } from '@/utils';

import { KIND_MARKS } from '../services/bioToolKinds';

export function BioToolRow({ tool, ...rowProps }: { tool: BioTool } & Partial<ListRowProps>) {
  const { kind, name, location } = tool;
  const strainCount = useLabQuery(listLinkedStrains, tool).length;
  return (
    <ListRow
      {...rowProps}
      {...KIND_MARKS[kind]}
      title={name}
      subtitle={joinDetails(
        BIO_TOOL_KIND_LABELS[kind],
        location,
        strainCount > 0 && formatCount(strainCount, 'strain'),
      )}
    />
  );
}
