import type { Tank } from '../model';
import type { LabState } from '../state';
import type { BarcodeErrorCode } from './barcodes';
import { findLabelError, type LabelDesign } from './labelLayout';

export type LabelErrorCode = BarcodeErrorCode | 'codeMissing';

export interface TankLabel {
  tankId: string;
  code: string;
}

export interface LabelPlan {
  labels: TankLabel[];
  skippedTanks: Record<LabelErrorCode, Tank[]>;
}

/** Returns the labels of `tankIds` in order, and the tanks that get none. Ignores deleted tanks. */
export function planLabels(
  state: LabState,
  tankIds: readonly string[],
  design: LabelDesign,
): LabelPlan {
  const plan: LabelPlan = {
    labels: [],
    skippedTanks: { codeMissing: [], codeNotEncodable: [], codeTooLong: [] },
  };
  for (const tank of tankIds.flatMap((tankId) => state.tank.getUndeleted(tankId) ?? [])) {
    if (tank.labelCode === null) {
      plan.skippedTanks.codeMissing.push(tank);
      continue;
    }
    const errorCode = findLabelError(tank.labelCode, design);
    if (errorCode) plan.skippedTanks[errorCode].push(tank);
    else plan.labels.push({ tankId: tank.id, code: tank.labelCode });
  }
  return plan;
}
