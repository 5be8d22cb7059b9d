import type { ExportCell, ExportDocument, ExportTable } from './exportDocument';
import { createPrintDocument, escapeHtml, getPaperSize, type PrintDocument } from './printDocument';

const PAPER_SIDES = { letter: { short: 612, long: 792 }, a4: { short: 595, long: 842 } };

export interface ExportContext {
  labName: string;
  timeZone: string;
  /** The calendar date of the export. */
  today: string;
}

function renderTable({ title = '', columns, rows, totals, note = '' }: ExportTable): string {
  const renderRow = (cells: readonly ExportCell[]) =>
    `<tr>${columns.map((column, index) => (column.isCsvOnly ? '' : `<td>${escapeHtml(String(cells[index] ?? ''))}</td>`)).join('')}</tr>`;
  return `<h2>${escapeHtml(title)}</h2><table><thead>${renderRow(columns.map((column) => column.header))}</thead>${rows.map(renderRow).join('')}${totals ? renderRow(totals) : ''}</table><p>${escapeHtml(note)}</p>`;
}

export function renderPrintDocument(
  document: ExportDocument,
  context: ExportContext,
): PrintDocument {
  const { short, long } = PAPER_SIDES[getPaperSize(context.timeZone)];
  const details = [
    context.labName,
    context.today,
    ...document.details.map(({ label, value }) => `${label}: ${value}`),
  ];
  return createPrintDocument(
    {
      title: document.title,
      css: '',
      bodyHtml: `<h1>${escapeHtml(document.title)}</h1><p>${escapeHtml(details.join(' · '))}</p>${document.tables.map(renderTable).join('')}`,
    },
    {
      pageWidth: document.isLandscape ? long : short,
      pageHeight: document.isLandscape ? short : long,
      pageMargin: 36,
    },
  );
}
