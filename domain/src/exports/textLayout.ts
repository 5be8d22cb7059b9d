/** Advance widths in em, rounded up from the bold weights of Helvetica and Roboto. */
const CHARACTER_CLASSES = [
  { characters: " .,'|·ijlI", width: 0.29 },
  { characters: '!()-/:;[]frt', width: 0.38 },
  { characters: '0123456789aceksvxyz', width: 0.57 },
  { characters: '*+<=>^_bdghnopquFJLTZ', width: 0.62 },
  { characters: 'ABCDEHKNPRSUVXY', width: 0.72 },
  { characters: '%@mMW', width: 0.96 },
];
const DEFAULT_WIDTH = 0.8;

/** Symbols, CJK characters and emoji are at or above this code point. */
const FIRST_WIDE_CHARACTER = '\u2014';
const WIDE_WIDTH = 1.1;

const CHARACTER_WIDTHS = new Map(
  CHARACTER_CLASSES.flatMap(({ characters, width }) =>
    [...characters].map((character) => [character, width] as const),
  ),
);

/** Text up to and including the next characters after which a line may break. */
const SEGMENT_PATTERN = /[^ ,;:-]*[ ,;:-]+|[^ ,;:-]+/g;

/** Returns an estimate in em, on the high side: text cannot be measured before it is printed. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width +=
      CHARACTER_WIDTHS.get(character) ??
      (character < FIRST_WIDE_CHARACTER ? DEFAULT_WIDTH : WIDE_WIDTH);
  }
  return width;
}

/** Splits `text` at each point where a line may break. */
export function listTextSegments(text: string): string[] {
  return text.match(SEGMENT_PATTERN) ?? [];
}

function wrapParagraph(paragraph: string, maxWidth: number): string[] {
  const doesFit = (text: string) => estimateTextWidth(text.trimEnd()) <= maxWidth;
  if (doesFit(paragraph)) return [paragraph];

  const segments = listTextSegments(paragraph).flatMap((segment) =>
    doesFit(segment) ? segment : [...segment],
  );
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && !doesFit(line + segment)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line];
}

/** Breaks `text` into lines of at most `maxWidth` em, within a word only if the word is wider. */
export function wrapText(text: string, maxWidth: number): string[] {
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, maxWidth));
}
