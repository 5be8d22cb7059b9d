export * from './ExportButtons';
export * from './sharePdf';
export * from './useExport';
export * from './useFileTask';
