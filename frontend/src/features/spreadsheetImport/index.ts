export const spreadsheetImportScreens = {};
