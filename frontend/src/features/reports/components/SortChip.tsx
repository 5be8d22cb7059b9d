import { getReportColumn } from '@tankside/domain/reports';
import { useState } from 'react';

import { ChoiceSheet } from '@/components/form';
import { ChoiceChip } from '@/components/ui';

import { REPORT_VIEWS } from '../services/reportViews';
import type { ReportControls } from './useReport';

/** Stands in for the column headers on a phone. */
export function SortChip({ controls: { type, sort, toggleSort } }: { controls: ReportControls }) {
  const [isOpen, setIsOpen] = useState(false);
  const orderHint = `${sort.isDescending ? 'Descending' : 'Ascending'}. Tap to reverse.`;
  const choices = REPORT_VIEWS[type.value].columns.map(({ columnId }) => ({
    value: columnId,
    label: getReportColumn(columnId).header,
    description: columnId === sort.columnId ? orderHint : undefined,
  }));
  return (
    <>
      <ChoiceChip
        role="button"
        label={`Sort: ${getReportColumn(sort.columnId).header}`}
        icon={sort.isDescending ? 'arrow-down' : 'arrow-up'}
        isSelected={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Sort by"
          choices={choices}
          value={sort.columnId}
          onPick={toggleSort}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
