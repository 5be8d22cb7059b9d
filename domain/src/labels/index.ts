export { BARCODE_KINDS, type BarcodeKind } from './barcodes';
export * from './labelFormats';
export * from './labelHtml';
export * from './labelLayout';
export * from './planLabels';
