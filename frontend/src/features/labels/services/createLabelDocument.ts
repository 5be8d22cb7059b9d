import type { PrintDocument } from '@tankside/domain/exports';
import {
  renderLabel,
  renderLabelDocument,
  type LabelDesign,
  type TankLabel,
} from '@tankside/domain/labels';
import type { LabState } from '@tankside/domain/state';

import { createYieldingCheckpoint } from '@/services/timeSlicing';

import { getLabelContent } from './getLabelContent';

/** Yields between labels, since the QR codes of a large rack take seconds to encode. */
export async function createLabelDocument(
  state: LabState,
  labels: readonly TankLabel[],
  design: LabelDesign,
  startIndex: number,
): Promise<PrintDocument> {
  const checkpoint = createYieldingCheckpoint();
  const renderedLabels = [];
  for (const label of labels) {
    renderedLabels.push(renderLabel(getLabelContent(state, label), design));
    await checkpoint();
  }
  return renderLabelDocument(renderedLabels, design.format, startIndex);
}
