import { normalizeSearchText } from '../../search';

/** The words that suggest each status. The first match wins, so `Adult, euthanized` is dead. */
const STATUS_PATTERNS = {
  euthanized: /\b(euth\w*|culled|sacrificed|sac'?e?d|killed|terminated)\b/,
  foundDead: /\b(dead|died|deceased)\b/,
  /** The fish left the lab, but no death is known. */
  removed: /\b(archived|inactive|retired|removed|discarded|closed|exported|shipped|transferred)\b/,
  emptyTank: /\b(empty|vacant)\b/,
  withoutTank: /^no tank$/,
  quarantine: /\bquarantined?\b/,
  live: /\b(live|alive|living|active|adults?|juveniles?|larvae?|larval|embryos?|fry|nursery|breeding|breeders?|healthy|in use)\b/,
};

/** A row with the status `ignored` is left out without a message. */
export type RowStatus = keyof typeof STATUS_PATTERNS | 'ignored';

/** `Not active` and `to be euthanized` do not mean what their last word does. */
const QUALIFIER_PATTERN = /\b(not|non|no longer|to|for|pending|some|partly)\b|\?/;

/** Returns undefined for a `spelling` that the user must explain. */
export function suggestStatus(spelling: string): RowStatus | undefined {
  const text = normalizeSearchText(spelling).replaceAll('_', ' ');
  if (QUALIFIER_PATTERN.test(text)) return undefined;
  const statuses = Object.keys(STATUS_PATTERNS) as (keyof typeof STATUS_PATTERNS)[];
  return statuses.find((status) => STATUS_PATTERNS[status].test(text));
}

export function isLiveStatus(status: RowStatus): boolean {
  return status === 'live' || status === 'quarantine' || status === 'withoutTank';
}

/** Whether a row with `status` stands for a tank that is in the facility today. */
export function isTankStatus(status: RowStatus): boolean {
  return status === 'live' || status === 'quarantine' || status === 'emptyTank';
}
