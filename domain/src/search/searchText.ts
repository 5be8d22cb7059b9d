const GREEK_LETTER_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  ε: 'epsilon',
  ζ: 'zeta',
  η: 'eta',
  θ: 'theta',
  ι: 'iota',
  κ: 'kappa',
  λ: 'lambda',
  μ: 'mu',
  ν: 'nu',
  ξ: 'xi',
  ο: 'omicron',
  π: 'pi',
  ρ: 'rho',
  σ: 'sigma',
  ς: 'sigma',
  τ: 'tau',
  υ: 'upsilon',
  φ: 'phi',
  χ: 'chi',
  ψ: 'psi',
  ω: 'omega',
};

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
/** Single quotation marks, which iOS types, and the prime of 3′UTR with its usual substitutes. */
const APOSTROPHE_PATTERN = /[\u2018\u2019\u2032\u02b9\u02bc\u00b4]/g;
const GREEK_LETTER_PATTERN = /[α-ω]/g;

/** One code point and the combining marks that follow it. */
const CHARACTER_PATTERN = /[\s\S][\u0300-\u036f]*/gu;

interface TextRange {
  start: number;
  end: number;
}

/** Returns `text` as typed on a plain keyboard: `foldText`, with one kind of apostrophe. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return foldText(text.replace(APOSTROPHE_PATTERN, "'"));
}

/**
 * Returns `text` in lower case, without accents, with one kind of dash and β as "beta". The IDs of
 * imported rows derive from the result, so it must not change.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(GREEK_LETTER_PATTERN, (letter) => GREEK_LETTER_NAMES[letter] ?? letter);
}

/** Finds the first match of `query` in `text`, as offsets into the original `text`. */
export function findMatchRange(text: string, query: string): TextRange | undefined {
  const normalizedQuery = normalizeSearchText(query.trim());
  if (normalizedQuery === '') return undefined;

  let normalizedText = '';
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    const end = start + character.length;
    normalizedText += normalizeSearchText(character);
    while (sourceRanges.length < normalizedText.length) sourceRanges.push({ start, end });
    start = end;
  }

  const matchIndex = normalizedText.indexOf(normalizedQuery);
  const firstRange = sourceRanges[matchIndex];
  const lastRange = sourceRanges[matchIndex + normalizedQuery.length - 1];
  return firstRange && lastRange && { start: firstRange.start, end: lastRange.end };
}
