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
  π: 'pi',
  ρ: 'rho',
  σ: 'sigma',
  ς: 'sigma',
  τ: 'tau',
  φ: 'phi',
  χ: 'chi',
  ψ: 'psi',
  ω: 'omega',
};

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const GREEK_LETTER_PATTERN = /[α-ω]/g;

export interface TextRange {
  start: number;
  end: number;
}

/** Returns `text` as typed on a plain keyboard: lower case, no accents, one dash, β as "beta". */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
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
  const sourceOffsets: number[] = [];
  for (let offset = 0; offset < text.length; offset++) {
    normalizedText += normalizeSearchText(text.charAt(offset));
    while (sourceOffsets.length < normalizedText.length) sourceOffsets.push(offset);
  }

  const matchIndex = normalizedText.indexOf(normalizedQuery);
  const start = sourceOffsets[matchIndex];
  const lastOffset = sourceOffsets[matchIndex + normalizedQuery.length - 1];
  return start === undefined || lastOffset === undefined
    ? undefined
    : { start, end: lastOffset + 1 };
}
