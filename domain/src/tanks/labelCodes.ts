import { isLabelFree } from '../integrity';
import { deriveCodeCharacters } from '../model';
import { getLab, type LabState } from '../state';

const SEQUENTIAL_LABEL_PATTERN = /^T-(\d{1,9})$/i;
const RANDOM_PART_LENGTH = 6;

/**
 * Suggests a free label that is not in `reservedCodes`: the next number in solo mode, and a random
 * code with a server, where a sequence would collide offline.
 */
export function suggestLabelCode(
  state: LabState,
  generateId: () => string,
  reservedCodes: readonly string[] = [],
): string {
  if (getLab(state).mode === 'solo') {
    const usedCodes = [
      ...state.tank.getAll().map((tank) => tank.labelCode ?? ''),
      ...reservedCodes,
    ];
    const lastNumber = usedCodes.reduce(
      (maximum, code) => Math.max(maximum, Number(SEQUENTIAL_LABEL_PATTERN.exec(code)?.[1] ?? 0)),
      0,
    );
    return `T-${String(lastNumber + 1).padStart(4, '0')}`;
  }
  let code: string;
  do {
    code = `T-${deriveCodeCharacters(generateId(), RANDOM_PART_LENGTH)}`;
  } while (!isLabelFree(state, code) || reservedCodes.includes(code));
  return code;
}
