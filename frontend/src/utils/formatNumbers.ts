const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns `+3` or `−2`. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
}

/** Returns `1 tank` or `1,200 tanks`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatFishCount(count: number): string {
  return formatCount(count, 'fish', 'fish');
}

export function formatVolume(volumeL: number): string {
  return `${formatNumber(volumeL)} L`;
}
