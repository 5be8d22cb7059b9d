import { createPrintDocument, escapeHtml, PRINT_FONT_FAMILY, type PrintDocument } from '../exports';
import { countLabelsPerPage, type LabelFormat, type Point } from './labelFormats';
import { layoutLabel, type LabelContent, type LabelDesign } from './labelLayout';

const POINTS_PER_MILLIMETRE = 72 / 25.4;

function getLabelOrigin({ origin, pitch, columnCount }: LabelFormat, positionIndex: number): Point {
  return {
    x: origin.x + (positionIndex % columnCount) * pitch.x,
    y: origin.y + Math.floor(positionIndex / columnCount) * pitch.y,
  };
}

/** Returns the SVG elements of one label, for `renderLabelDocument`. */
export function renderLabel(content: LabelContent, design: LabelDesign): string {
  const { barcode, texts } = layoutLabel(content, design);
  const textElements = texts.map(
    ({ text, x, y, fontSize, fontWeight, textAnchor }) =>
      `<text x="${x.toFixed(2)}" y="${y.toFixed(2)}" font-size="${fontSize.toFixed(2)}" font-weight="${fontWeight}" text-anchor="${textAnchor}">${escapeHtml(text)}</text>`,
  );
  return `<path d="${barcode.path}"/>${textElements.join('')}`;
}

/** `startIndex` is the first label's position on the first sheet, counted row by row from 0. */
export function renderLabelDocument(
  renderedLabels: readonly string[],
  format: LabelFormat,
  startIndex: number,
): PrintDocument {
  const labelsPerPage = countLabelsPerPage(format);
  const pages: string[] = [];
  renderedLabels.forEach((elements, index) => {
    const pageIndex = Math.floor((startIndex + index) / labelsPerPage);
    const { x, y } = getLabelOrigin(format, (startIndex + index) % labelsPerPage);
    const group = `<g transform="translate(${x.toFixed(2)} ${y.toFixed(2)})">${elements}</g>`;
    pages[pageIndex] = (pages[pageIndex] ?? '') + group;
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
