import { estimateTextWidth, listTextSegments, wrapText } from '../exports';
import type { Box, Point } from './labelFormats';

/** In millimetres: about 5 points, the smallest that a 300 dpi printer keeps legible. */
const MIN_FONT_SIZE = 1.8;
const FONT_SIZE_STEP = 0.1;

/** Multiples of the font size. */
const LINE_HEIGHT = 1.12;
const BASELINE_OFFSET = 0.88;

export interface TextSlot extends Box {
  text: string;
  maxFontSize: number;
  isBold?: boolean;
  anchor?: 'start' | 'end';
}

/** One line. `x` and `y` are its anchor on the baseline. */
export interface LabelText extends Point {
  text: string;
  fontSize: number;
  fontWeight: 'normal' | 'bold';
  textAnchor: 'start' | 'end';
}

function appendEllipsis(line: string, maxWidth: number): string {
  const characters = [...line];
  while (characters.length > 0 && estimateTextWidth(`${characters.join('')}…`) > maxWidth) {
    characters.pop();
  }
  return `${characters.join('')}…`;
}

function fitLines({ text, width, height, maxFontSize }: TextSlot): {
  lines: string[];
  fontSize: number;
} {
  // A smaller font reads better than a line break inside a word.
  const widestSegmentWidth = Math.max(0, ...listTextSegments(text).map(estimateTextWidth));
  const unbrokenFontSize = Math.floor(width / widestSegmentWidth / FONT_SIZE_STEP) * FONT_SIZE_STEP;
  const startFontSize = Math.min(maxFontSize, unbrokenFontSize);
  for (let fontSize = startFontSize; fontSize > MIN_FONT_SIZE; fontSize -= FONT_SIZE_STEP) {
    const lines = wrapText(text, width / fontSize);
    if (lines.length * fontSize * LINE_HEIGHT <= height) return { lines, fontSize };
  }

  const maxWidth = width / MIN_FONT_SIZE;
  const maxLineCount = Math.floor(height / (MIN_FONT_SIZE * LINE_HEIGHT));
  const allLines = wrapText(text, maxWidth);
  const lines = allLines.slice(0, maxLineCount);
  if (allLines.length > maxLineCount) lines.push(appendEllipsis(lines.pop() ?? '', maxWidth));
  return { lines, fontSize: MIN_FONT_SIZE };
}

/** Sets the text as large as fits in `slot`. What does not fit at all ends in an ellipsis. */
export function fitText(slot: TextSlot): LabelText[] {
  const { lines, fontSize } = fitLines(slot);
  const top = slot.y + (slot.height - lines.length * fontSize * LINE_HEIGHT) / 2;
  return lines.map((text, index) => ({
    text,
    x: slot.anchor === 'end' ? slot.x + slot.width : slot.x,
    y: top + (index * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
    fontSize,
    fontWeight: slot.isBold ? 'bold' : 'normal',
    textAnchor: slot.anchor ?? 'start',
  }));
}
