import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_ROW_COUNT } from '../spreadsheetImport';

/** A sheet with more filled rows is over the limit wherever its header is, so reading stops early. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
