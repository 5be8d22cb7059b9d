import { createPrintDocument, escapeHtml, PRINT_FONT_FAMILY, type PrintDocument } from '../exports';
import { countLabelsPerPage, type LabelFormat, type Point } from './labelFormats';
import type { LabelLayout } from './labelLayout';

const POINTS_PER_MILLIMETRE = 72 / 25.4;

function getLabelOrigin({ origin, pitch, columnCount }: LabelFormat, positionIndex: number): Point {
  return {
    x: origin.x + (positionIndex % columnCount) * pitch.x,
    y: origin.y + Math.floor(positionIndex / columnCount) * pitch.y,
  };
}

function renderLabel({ barcode, texts }: LabelLayout, origin: Point): string {
  const textElements = texts.map(
    ({ text, x, y, fontSize, fontWeight, textAnchor }) =>
      `<text x="${x.toFixed(2)}" y="${y.toFixed(2)}" font-size="${fontSize.toFixed(2)}" font-weight="${fontWeight}" text-anchor="${textAnchor}">${escapeHtml(text)}</text>`,
  );
  return `<g transform="translate(${origin.x.toFixed(2)} ${origin.y.toFixed(2)})"><path d="${barcode.path}"/>${textElements.join('')}</g>`;
}

/** `startIndex` is the first label's position on the first sheet, counted row by row from 0. */
export function renderLabelDocument(
  layouts: readonly LabelLayout[],
  format: LabelFormat,
  startIndex: number,
): PrintDocument {
  const labelsPerPage = countLabelsPerPage(format);
  const pages: string[] = [];
  layouts.forEach((layout, index) => {
    const pageIndex = Math.floor((startIndex + index) / labelsPerPage);
    const origin = getLabelOrigin(format, (startIndex + index) % labelsPerPage);
    pages[pageIndex] = (pages[pageIndex] ?? '') + renderLabel(layout, origin);
  });

  const pageWidth = Math.round(format.page.width * POINTS_PER_MILLIMETRE);
  const pageHeight = Math.round(format.page.height * POINTS_PER_MILLIMETRE);
  // Less than the page, so that the print engine's rounding cannot add a blank page.
  const svgHeight = pageHeight - 2;
  const viewBox = `0 0 ${pageWidth / POINTS_PER_MILLIMETRE} ${svgHeight / POINTS_PER_MILLIMETRE}`;
  const sections = pages.map(
    (page) =>
      `<section><svg xmlns="http://www.w3.org/2000/svg" width="${pageWidth}pt" height="${svgHeight}pt" viewBox="${viewBox}" font-family="${PRINT_FONT_FAMILY}" text-rendering="geometricPrecision">${page}</svg></section>`,
  );
  return createPrintDocument(
    { title: 'Tank labels', css: 'svg { display: block; }', bodyHtml: sections.join('') },
    { pageWidth, pageHeight, pageMargin: 0 },
  );
}
