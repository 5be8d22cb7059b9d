import type { ExportContext, ExportDocument } from './exportDocument';
import type { Block } from './PageWriter';
import { escapeHtml, PRINT_FONT_FAMILY } from './printDocument';
import {
  CELL_PADDING,
  FONT_SIZE,
  LINE_HEIGHT,
  NUMBER_PADDING_RIGHT,
  RULE_WIDTH,
  type RowLayout,
  type TableLayout,
} from './tableLayout';
import { wrapText } from './textLayout';

/** Lengths are in points. */
const TEXT_STYLES = {
  h1: { fontSize: 18, lineHeight: 24, paddingTop: 0, paddingBottom: 0 },
  h2: { fontSize: 11, lineHeight: 15, paddingTop: 3, paddingBottom: 4.5 },
  p: { fontSize: 9, lineHeight: 12, paddingTop: 3, paddingBottom: 0 },
};
const SPACER_HEIGHT = 12;

export const SPACER: Block = { html: '<div class="spacer"></div>', height: SPACER_HEIGHT };
export const TABLE_END: Block = { html: '</tbody></table>', height: 0 };

export function createStyleSheet({ colors }: ExportContext, contentHeight: number): string {
  const textRules = Object.entries(TEXT_STYLES).map(
    ([tag, style]) =>
      `${tag} { font-size: ${style.fontSize}pt; line-height: ${style.lineHeight}pt; padding: ${style.paddingTop}pt 0 ${style.paddingBottom}pt; }`,
  );
  return `
body { font-family: ${PRINT_FONT_FAMILY}; font-size: ${FONT_SIZE}pt; line-height: ${LINE_HEIGHT}pt; color: ${colors.text}; overflow-wrap: anywhere; }
${textRules.join('\n')}
h1 { color: ${colors.primary}; }
p, footer { color: ${colors.muted}; }
strong { color: ${colors.text}; }
.content { min-height: ${contentHeight}pt; }
.spacer { height: ${SPACER_HEIGHT}pt; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${CELL_PADDING}pt; border-bottom: ${RULE_WIDTH}pt solid ${colors.border}; text-align: left; vertical-align: top; white-space: pre; }
th { color: ${colors.primary}; background: ${colors.tint}; border-color: ${colors.primary}; vertical-align: bottom; }
.totals td { background: ${colors.tint}; border-color: ${colors.primary}; }
.totals, .name { font-weight: bold; }
.number { text-align: right; padding-right: ${NUMBER_PADDING_RIGHT}pt; }
footer { display: flex; justify-content: space-between; gap: 24pt; padding-top: 9pt; white-space: nowrap; }
footer :first-child { overflow: hidden; text-overflow: ellipsis; }`;
}

export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map((block) => block.html).join(''),
    height: blocks.reduce((sum, block) => sum + block.height, 0),
  };
}

/** Returns an empty block for an empty `text`. `innerHtml` is `text` with any markup. */
export function createTextBlock(
  tag: keyof typeof TEXT_STYLES,
  text: string,
  width: number,
  innerHtml = escapeHtml(text),
): Block {
  if (text === '') return { html: '', height: 0 };
  const { fontSize, lineHeight, paddingTop, paddingBottom } = TEXT_STYLES[tag];
  const lineCount = wrapText(text, width / fontSize).length;
  return {
    html: `<${tag}>${innerHtml}</${tag}>`,
    height: paddingTop + lineCount * lineHeight + paddingBottom,
  };
}

function createDetailsBlock(details: ExportDocument['details'], width: number): Block {
  const separator = ' \u2003';
  const text = details.map(({ label, value }) => `${label}: ${value}`).join(separator);
  const html = details
    .map(({ label, value }) => `${escapeHtml(label)}: <strong>${escapeHtml(value)}</strong>`)
    .join(separator);
  return createTextBlock('p', text, width, html);
}

/** The title, the lab, the date and the filters, at the top of the first page. */
export function createHeadingBlock(
  document: ExportDocument,
  context: ExportContext,
  width: number,
): Block {
  const origin = [
    { label: 'Lab', value: context.labName },
    { label: 'Date', value: context.formatDate(context.today) },
  ];
  return joinBlocks([
    createTextBlock('h1', document.title, width),
    createDetailsBlock(origin, width),
    createDetailsBlock(document.details, width),
  ]);
}

export function createRowBlock(
  { columns }: TableLayout,
  { cells, height }: RowLayout,
  kind: 'header' | 'body' | 'totals',
): Block {
  const tag = kind === 'header' ? 'th' : 'td';
  const cellsHtml = cells.map(
    (lines, index) =>
      `<${tag} class="${columns[index]?.type ?? 'text'}">${escapeHtml(lines.join('\n'))}</${tag}>`,
  );
  return {
    html: `<tr class="${kind}" style="height: ${height}pt">${cellsHtml.join('')}</tr>`,
    height,
  };
}

export function createTableStartBlock(layout: TableLayout): Block {
  const columnsHtml = layout.columns.map(({ width }) => `<col style="width: ${width}pt">`).join('');
  const { html, height } = createRowBlock(layout, layout.header, 'header');
  return { html: `<table>${columnsHtml}<thead>${html}</thead><tbody>`, height };
}
