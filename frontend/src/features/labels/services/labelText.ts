import { countLabelsPerPage, type LabelFormat, type LabelFormatId } from '@tankside/domain/labels';

import { formatCount } from '@/utils';

export const FORMAT_DESCRIPTIONS: Record<LabelFormatId, string> = {
  dymo30252: 'Roll · 89 × 28 mm',
  brotherDk11209: 'Roll · 62 × 29 mm',
  avery5160: 'Letter sheet · 67 × 25 mm',
  averyL7160: 'A4 sheet · 64 × 38 mm',
};

/** Returns `12 labels on 2 sheets`, or `12 labels` for a roll. */
export function formatJobSize(labelCount: number, format: LabelFormat, startIndex: number): string {
  const labelsText = formatCount(labelCount, 'label');
  const labelsPerPage = countLabelsPerPage(format);
  if (labelsPerPage === 1 || labelCount === 0) return labelsText;
  return `${labelsText} on ${formatCount(Math.ceil((startIndex + labelCount) / labelsPerPage), 'sheet')}`;
}
