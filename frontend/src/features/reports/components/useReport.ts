import {
  listReportRows,
  type ReportColumnId,
  type ReportSort,
  type ReportType,
} from '@tankside/domain/reports';
import { useMemo, useState } from 'react';

import type { FieldBinding } from '@/components/form';
import { useLabState, useToday } from '@/hooks';

import { parseAgeRange, type AgeRangeText } from '../services/ageRange';
import { createReport, type Report } from '../services/createReport';
import { REPORT_VIEWS } from '../services/reportViews';

const EMPTY_AGE_RANGE: AgeRangeText = { minAgeDays: '', maxAgeDays: '' };

export interface ReportControls {
  type: FieldBinding<ReportType>;
  minAge: FieldBinding<string>;
  maxAge: FieldBinding<string>;
  owner: FieldBinding<string | null>;
  hasFilter: boolean;
  clearFilters: () => void;
  sort: ReportSort;
  /** Sorts by `columnId`, or reverses the order if the report is already sorted by it. */
  toggleSort: (columnId: ReportColumnId) => void;
}

export interface ReportViewProps {
  controls: ReportControls;
  /** Undefined while the age range has an error. */
  report: Report | undefined;
}

export function useReport(): ReportViewProps {
  const state = useLabState();
  const today = useToday();
  const [type, setType] = useState<ReportType>('tank');
  const [ageText, setAgeText] = useState(EMPTY_AGE_RANGE);
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const [sort, setSort] = useState(getDefaultSort(type));

  const { ageRange, errors } = useMemo(() => parseAgeRange(ageText), [ageText]);
  const filter = useMemo(() => ageRange && { ...ageRange, ownerId }, [ageRange, ownerId]);
  const rows = useMemo(
    () => filter && listReportRows(state, type, filter, today),
    [state, type, filter, today],
  );
  const report = useMemo(
    () => filter && rows && createReport(state, { type, filter, sort }, rows),
    [state, type, filter, sort, rows],
  );

  function changeType(nextType: ReportType) {
    setType(nextType);
    setSort(getDefaultSort(nextType));
  }

  function bindAge(name: keyof AgeRangeText): FieldBinding<string> {
    return {
      value: ageText[name],
      error: errors[name]?.[0],
      onChange: (text) => setAgeText({ ...ageText, [name]: text }),
    };
  }

  const controls: ReportControls = {
    type: { value: type, onChange: changeType },
    minAge: bindAge('minAgeDays'),
    maxAge: bindAge('maxAgeDays'),
    owner: { value: ownerId, onChange: setOwnerId },
    hasFilter: ageText.minAgeDays !== '' || ageText.maxAgeDays !== '' || ownerId !== null,
    clearFilters() {
      setAgeText(EMPTY_AGE_RANGE);
      setOwnerId(null);
    },
    sort,
    toggleSort: (columnId) =>
      setSort({ columnId, isDescending: columnId === sort.columnId && !sort.isDescending }),
  };
  return { controls, report };
}

function getDefaultSort(type: ReportType): ReportSort {
  return { columnId: REPORT_VIEWS[type].defaultSortColumnId, isDescending: false };
}
