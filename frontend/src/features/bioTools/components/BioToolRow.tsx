import type { BioTool } from '@tankside/domain/model';

import { ListRow, type ListRowProps } from '@/components/ui';
import { formatCount, joinDetails } from '@/utils';

import { KIND_LABELS, KIND_MARKS } from '../services/bioToolKinds';

export function BioToolRow({
  tool: { kind, name, location, strainIds },
  ...rowProps
}: { tool: BioTool } & Partial<ListRowProps>) {
  return (
    <ListRow
      {...rowProps}
      {...KIND_MARKS[kind]}
      title={name}
      subtitle={joinDetails(
        KIND_LABELS[kind],
        location,
        strainIds.length > 0 && formatCount(strainIds.length, 'strain'),
      )}
    />
  );
}
