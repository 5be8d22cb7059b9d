export * from './readSpreadsheet';
