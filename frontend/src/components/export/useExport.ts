import type { Checkpoint } from '@tankside/domain/collections';
import { renderCsv, renderPrintDocument, type ExportDocument } from '@tankside/domain/exports';

import { useFeedback, type ActionButtonProps, type IconName } from '@/components/ui';
import { useAdapters } from '@/device';
import { useLab, useToday } from '@/hooks';
import { createYieldingCheckpoint } from '@/services/timeSlicing';
import { colors } from '@/theme';
import { formatDate, formatNumber } from '@/utils';

import { sharePdf } from './sharePdf';
import { useFileTask } from './useFileTask';

/** About 400 pages. The device's web view holds all of them in memory. */
const MAX_PDF_ROW_COUNT = 10_000;

/** A factory for a long document awaits `checkpoint` between batches of rows. */
export type DocumentFactory = (checkpoint: Checkpoint) => ExportDocument | Promise<ExportDocument>;

/** Fits `ActionButton`, and the `actions` and `menuActions` of a `Page`. */
type ExportAction = ActionButtonProps & { icon: IconName };

/** Returns the two export actions of a screen. `createDocument` runs only when one is pressed. */
export function useExport(createDocument: DocumentFactory): {
  csvAction: ExportAction;
  pdfAction: ExportAction;
} {
  const adapters = useAdapters();
  const { name: labName, timeZone } = useLab();
  const today = useToday();
  const { showSnackbar } = useFeedback();
  const { runningTaskName, runTask } = useFileTask<'csv' | 'pdf'>();

  async function exportCsv() {
    const checkpoint = createYieldingCheckpoint();
    const { title, tables } = await createDocument(checkpoint);
    await adapters.fileExchange.shareFile({
      name: `${title} ${today}.csv`,
      mimeType: 'text/csv',
      content: await renderCsv(tables, checkpoint),
    });
  }

  async function exportPdf() {
    const checkpoint = createYieldingCheckpoint();
    const document = await createDocument(checkpoint);
    const rowCount = document.tables.reduce((sum, table) => sum + table.rows.length, 0);
    if (rowCount > MAX_PDF_ROW_COUNT) {
      showSnackbar(
        `A PDF holds up to ${formatNumber(MAX_PDF_ROW_COUNT)} rows. Narrow the filters, or export CSV.`,
      );
      return;
    }
    const context = { labName, timeZone, today, colors, formatDate, formatNumber };
    const printDocument = await renderPrintDocument(document, context, checkpoint);
    await sharePdf(adapters, `${document.title} ${today}`, printDocument);
  }

  return {
    csvAction: {
      label: 'Export CSV',
      icon: 'download-outline',
      isBusy: runningTaskName === 'csv',
      onPress: () => void runTask('csv', 'Could not export the CSV file', exportCsv),
    },
    pdfAction: {
      label: 'Export PDF',
      icon: 'document-outline',
      isBusy: runningTaskName === 'pdf',
      onPress: () => void runTask('pdf', 'Could not export the PDF', exportPdf),
    },
  };
}
