import { formatSignedNumber } from '@/utils';

const GENERATION_LABELS: Record<number, string> = {
  [-2]: 'Grandparents',
  [-1]: 'Parents',
  0: 'This stock',
  1: 'Offspring',
};

/** `generation` is 0 for the open stock and negative for its ancestors. */
export function formatGeneration(generation: number): string {
  return GENERATION_LABELS[generation] ?? `Generation ${formatSignedNumber(generation)}`;
}

export function formatCoefficient(coefficient: number): string {
  return coefficient.toFixed(3);
}
