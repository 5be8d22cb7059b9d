import {
  createStrainResolver,
  describeMissingColumns,
  describeReadFailure,
  getDateOrderOptions,
  isLiveStatus,
  parseDate,
  parseTable,
  suggestColumns,
} from '@tankside/domain/spreadsheetImport';
import { readSpreadsheet } from '@tankside/domain/spreadsheetReader';
import { createLabState } from '@tankside/domain/state';

interface PreviewMessage {
  /** Null if the message is about the whole file. */
  lineNumber: number | null;
  message: string;
}

interface ImportPreview {
  rows: {
    labelCode: string | null;
    strainName: string | null;
    birthDate: string | null;
    fishCount: number;
    isLive: boolean;
  }[];
  errors: PreviewMessage[];
  /** The questions that the app asks before it reads any row. */
  ambiguities: PreviewMessage[];
}

function createRefusal(message: string, lineNumber: number | null = null): ImportPreview {
  return { rows: [], errors: [{ lineNumber, message }], ambiguities: [] };
}

/** Reads `bytes` as the app does when the user accepts every suggestion. */
export async function previewImport(bytes: Uint8Array, today: string): Promise<ImportPreview> {
  const result = readSpreadsheet(bytes);
  if (!result.ok) return createRefusal(describeReadFailure(result), result.lineNumber);
  const [table] = result.value;
  const columns = suggestColumns(table.headers);
  const missingColumnsMessage = describeMissingColumns(columns);
  if (missingColumnsMessage) return createRefusal(missingColumnsMessage);

  const { orders, example } = getDateOrderOptions(table, columns, today);
  if (example && orders.length > 1) {
    const readings = orders.map(
      (order) => `${parseDate(example.spelling, order) ?? 'invalid'} as ${order}`,
    );
    const message = `The file does not settle the date order: “${example.spelling}” is ${readings.join(', ')}. Choose the order in the app, or write dates as YYYY-MM-DD.`;
    return {
      rows: [],
      errors: [],
      ambiguities: [{ lineNumber: example.firstLineNumber, message }],
    };
  }

  const [dateOrder = 'dayFirst'] = orders;
  const { rows, problems } = await parseTable(table, { columns, dateOrder }, today);
  const resolveStrain = createStrainResolver(createLabState());
  return {
    rows: rows.map((row) => ({
      labelCode: row.labelCode || null,
      strainName: row.strainName ? resolveStrain(row.strainName).name : null,
      birthDate: row.birthDate || null,
      fishCount: row.fishCount,
      isLive: isLiveStatus(row.status),
    })),
    errors: problems.map(({ lineNumber, message }) => ({ lineNumber, message })),
    ambiguities: [],
  };
}
