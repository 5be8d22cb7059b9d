import type { Tank } from '../model';
import type { LabState } from '../state';
import { getTankContents, type TankContents } from '../tanks';
import type { BarcodeErrorCode } from './barcodes';
import { findLabelError, type LabelContent, type LabelDesign } from './labelLayout';

export type LabelErrorCode = BarcodeErrorCode | 'codeMissing';

export interface LabelPlan {
  labels: LabelContent[];
  skippedTanks: Record<LabelErrorCode, Tank[]>;
}

type DateFormatter = (date: string) => string;

/** An empty tank's label has captions to fill in by hand. */
function createContent(
  code: string,
  contents: TankContents | undefined,
  formatDate: DateFormatter,
): LabelContent {
  if (!contents)
    return {
      code,
      strain: '',
      stock: 'Stock ____________',
      birthDate: 'Born __________',
      owner: 'Owner _________',
    };
  const { strain, stock, owner } = contents;
  return {
    code,
    strain: strain.name,
    stock: `Stock ${stock.code}`,
    birthDate: `Born ${formatDate(stock.birthDate)}`,
    owner: owner.displayName,
  };
}

/** Returns the labels of `tankIds` in order, and the tanks that get none. Ignores deleted tanks. */
export function planLabels(
  state: LabState,
  tankIds: readonly string[],
  design: LabelDesign,
  formatDate: DateFormatter,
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
    else
      plan.labels.push(createContent(tank.labelCode, getTankContents(state, tank.id), formatDate));
  }
  return plan;
}
