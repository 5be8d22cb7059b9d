import { memoizeByObject } from '../state';
import {
  findBarcodeError,
  layoutBarcode,
  type BarcodeErrorCode,
  type BarcodeKind,
  type BarcodeLayout,
} from './barcodes';
import { fitText, type LabelText, type TextSlot } from './fitText';
import type { Box, LabelFormat } from './labelFormats';

/** The texts of one label. The barcode encodes `code`. */
export interface LabelContent {
  code: string;
  strain: string;
  stock: string;
  birthDate: string;
  owner: string;
}

export interface LabelDesign {
  format: LabelFormat;
  barcodeKind: BarcodeKind;
}

/** What both the preview and the printer draw, in millimetres from the label's top left corner. */
interface LabelLayout {
  barcode: BarcodeLayout;
  texts: LabelText[];
}

type Template = { barcodeArea: Box } & Record<keyof LabelContent, Omit<TextSlot, 'text'>>;

const TEXT_FIELDS = ['code', 'strain', 'stock', 'birthDate', 'owner'] as const;

/** On a tall label, this leaves room for the text beside the symbol. */
const MAX_QR_AREA_SIDE = 23;

/** Returns the part of `box` between two fractions of its height. */
function sliceRows(box: Box, start: number, end: number): Box {
  return { ...box, y: box.y + start * box.height, height: (end - start) * box.height };
}

/** Returns the part of `box` between two fractions of its width. */
function sliceColumns(box: Box, start: number, end: number): Box {
  return { ...box, x: box.x + start * box.width, width: (end - start) * box.width };
}

/** The symbol on the left, and the texts in a column beside it. */
function createQrTemplate(area: Box): Template {
  const side = Math.min(area.height, MAX_QR_AREA_SIDE);
  const column = sliceColumns(area, side / area.width, 1);
  const detailFontSize = 0.11 * side;
  return {
    barcodeArea: { x: area.x, y: area.y + (area.height - side) / 2, width: side, height: side },
    code: { ...sliceRows(column, 0, 0.19), maxFontSize: 0.135 * side, isBold: true },
    strain: { ...sliceRows(column, 0.19, 0.6), maxFontSize: 0.22 * side, isBold: true },
    stock: { ...sliceRows(column, 0.61, 0.74), maxFontSize: detailFontSize },
    birthDate: { ...sliceRows(column, 0.74, 0.87), maxFontSize: detailFontSize },
    owner: { ...sliceRows(column, 0.87, 1), maxFontSize: detailFontSize },
  };
}

/** The bars across the label, with two rows of text above them and one below. */
function createCode128Template(area: Box): Template {
  const upperRow = sliceRows(area, 0.29, 0.43);
  const lowerRow = sliceRows(area, 0.81, 1);
  const detailFontSize = Math.min(2.6, 0.11 * area.height);
  return {
    strain: { ...sliceRows(area, 0, 0.29), maxFontSize: 1.8 * detailFontSize, isBold: true },
    stock: { ...sliceColumns(upperRow, 0, 0.58), maxFontSize: detailFontSize },
    birthDate: { ...sliceColumns(upperRow, 0.58, 1), maxFontSize: detailFontSize, anchor: 'end' },
    barcodeArea: sliceRows(area, 0.46, 0.81),
    code: { ...sliceColumns(lowerRow, 0, 0.52), maxFontSize: 1.2 * detailFontSize, isBold: true },
    owner: { ...sliceColumns(lowerRow, 0.54, 1), maxFontSize: detailFontSize, anchor: 'end' },
  };
}

const getTemplate = memoizeByObject(({ format, barcodeKind }: LabelDesign): Template => {
  const { label, padding } = format;
  const area = {
    ...padding,
    width: label.width - 2 * padding.x,
    height: label.height - 2 * padding.y,
  };
  return barcodeKind === 'qr' ? createQrTemplate(area) : createCode128Template(area);
});

/** Returns why `code` cannot be printed as a barcode that scans reliably. */
export function findLabelError(code: string, design: LabelDesign): BarcodeErrorCode | undefined {
  return findBarcodeError(code, design.barcodeKind, getTemplate(design).barcodeArea);
}

/** `content.code` must pass `findLabelError`. */
export function layoutLabel(content: LabelContent, design: LabelDesign): LabelLayout {
  const template = getTemplate(design);
  return {
    barcode: layoutBarcode(content.code, design.barcodeKind, template.barcodeArea),
    texts: TEXT_FIELDS.flatMap((field) => fitText({ ...template[field], text: content[field] })),
  };
}
