import { createInlineFormat, createLineFormat, insertLink } from '../services/markdownFormats';

/** The selection is written between ‹ and ›. */
function applyFormat(format, markedText) {
  const {
    text,
    selection: { start, end },
  } = format({
    text: markedText.replace(/[‹›]/g, ''),
    selection: { start: markedText.indexOf('‹'), end: markedText.indexOf('›') - 1 },
  });
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

it.each([
  ['Feed ‹twice› daily', 'Feed **‹twice›** daily'],
  ['Feed‹ twice ›daily', 'Feed **‹twice›** daily'],
  ['Feed **‹twice›** daily', 'Feed ‹twice› daily'],
  ['Feed ‹›', 'Feed **‹bold›**'],
])('an inline format turns %j into %j', (text, expected) => {
  expect(applyFormat(createInlineFormat('**', 'bold'), text)).toBe(expected);
});

it.each([
  ['Steps\nR‹inse\nFi›ll\nEnd', 'Steps\n1. Rinse\n2. Fill‹›\nEnd'],
  ['- Rinse‹›', '1. Rinse‹›'],
  ['1. Ri‹›nse', 'Rinse‹›'],
  ['‹›\nRinse', '1. ‹›\nRinse'],
])('a line format turns %j into %j', (text, expected) => {
  const format = createLineFormat((lineIndex) => `${lineIndex + 1}. `);

  expect(applyFormat(format, text)).toBe(expected);
});

it('puts the cursor in the address of a new link', () => {
  expect(applyFormat(insertLink, 'See ‹the guide›.')).toBe('See [the guide](https://‹›).');
});
