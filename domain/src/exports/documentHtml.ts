import { mapInBatches, memoizeByText, type Checkpoint } from '../collections';
import {
  createHeadingBlock,
  createRowBlock,
  createStyleSheet,
  createTableStartBlock,
  createTextBlock,
  joinBlocks,
  SPACER,
  TABLE_END,
} from './documentBlocks';
import type { ExportContext, ExportDocument, ExportTable } from './exportDocument';
import { PageWriter } from './PageWriter';
import { createPrintDocument, escapeHtml, getPaperSize, type PrintDocument } from './printDocument';
import { layoutTable } from './tableLayout';

/** Lengths are in points. */
const PAPER_SIDES = { letter: { short: 612, long: 792 }, a4: { short: 595, long: 842 } };
const PAGE_MARGIN = 36;

/** Includes a tolerance for the print engine's rounding. */
const FOOTER_HEIGHT = 26;
/** A titled table starts on the next page unless this many of its rows fit. */
const MIN_ROW_COUNT_UNDER_TITLE = 4;

async function writeTable(
  writer: PageWriter,
  table: ExportTable,
  width: number,
  context: ExportContext,
  checkpoint?: Checkpoint,
): Promise<void> {
  const formatDate = memoizeByText(context.formatDate);
  const layout = await layoutTable(table, width, { ...context, formatDate }, checkpoint);
  const tableStart = createTableStartBlock(layout);
  const rows = await mapInBatches(
    layout.rows,
    (row) => createRowBlock(layout, row, 'body'),
    checkpoint,
  );
  // One block, so that the totals and the note are never alone on a page.
  const ending = joinBlocks([
    ...rows.slice(-1),
    ...(layout.totals ? [createRowBlock(layout, layout.totals, 'totals')] : []),
    TABLE_END,
    createTextBlock('p', rows.length === 0 ? 'Nothing to report.' : '', width),
    createTextBlock('p', table.note ?? '', width),
  ]);
  const blocks = [...rows.slice(0, -1), ending];

  const opening = joinBlocks([SPACER, createTextBlock('h2', table.title ?? '', width), tableStart]);
  const firstBlocks = blocks.slice(0, table.title ? MIN_ROW_COUNT_UNDER_TITLE : 1);
  if (!writer.canFit(opening, ...firstBlocks)) writer.startPage();
  writer.writeBlock(opening);
  for (const block of blocks) {
    if (!writer.canFit(block)) {
      writer.writeBlock(TABLE_END);
      writer.startPage();
      writer.writeBlock(tableStart);
    }
    writer.writeBlock(block);
  }
}

/**
 * Lays `document` out on pages. The page breaks are computed here because WebKit, which prints on
 * iOS, neither repeats a table's header nor numbers pages.
 */
export async function renderPrintDocument(
  document: ExportDocument,
  context: ExportContext,
  checkpoint?: Checkpoint,
): Promise<PrintDocument> {
  const { short, long } = PAPER_SIDES[getPaperSize(context.timeZone)];
  const [pageWidth, pageHeight] = document.isLandscape ? [long, short] : [short, long];
  const contentWidth = pageWidth - 2 * PAGE_MARGIN;
  const contentHeight = pageHeight - 2 * PAGE_MARGIN - FOOTER_HEIGHT;

  const writer = new PageWriter(contentHeight);
  writer.writeBlock(createHeadingBlock(document, context, contentWidth));
  for (const table of document.tables)
    await writeTable(writer, table, contentWidth, context, checkpoint);

  const footerText = [context.labName, document.title, context.formatDate(context.today)].join(
    ' · ',
  );
  const pages = writer.listPages();
  const sections = pages.map(
    (html, index) => `<section><div class="content">${html}</div>
<footer><span>${escapeHtml(footerText)}</span><span>Page ${index + 1} of ${pages.length}</span></footer></section>`,
  );
  return createPrintDocument(
    {
      title: document.title,
      css: createStyleSheet(context, contentHeight),
      bodyHtml: sections.join(''),
    },
    { pageWidth, pageHeight, pageMargin: PAGE_MARGIN },
  );
}
