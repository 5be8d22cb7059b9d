import type { PrintDocument } from '@tankside/domain/exports';
import {
  layoutLabel,
  renderLabelDocument,
  type LabelContent,
  type LabelDesign,
} from '@tankside/domain/labels';

import { createYieldingCheckpoint } from '@/services/timeSlicing';

/** Yields between labels, since the QR codes of a large rack take seconds to encode. */
export async function createLabelDocument(
  labels: readonly LabelContent[],
  design: LabelDesign,
  startIndex: number,
): Promise<PrintDocument> {
  const checkpoint = createYieldingCheckpoint();
  const layouts = [];
  for (const content of labels) {
    layouts.push(layoutLabel(content, design));
    await checkpoint();
  }
  return renderLabelDocument(layouts, design.format, startIndex);
}
