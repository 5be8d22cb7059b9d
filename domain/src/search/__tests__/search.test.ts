import { createSearch, findMatchRange, sortByText } from '..';

const searchTerms = createSearch((terms) => terms);
const searchNames = (names, query) =>
  searchTerms(
    names.map((name) => [name]),
    query,
  ).flat();

describe('createSearch', () => {
  it.each([
    ['case', 'Casper', 'cASP'],
    ['accents in the text', 'Tübingen', 'tubi'],
    ['accents in the query', 'Tubingen', 'tübi'],
    ['the kind of dash', 'Tg(−3.5ubb:Cre)', '-3.5'],
    ['the kind of apostrophe in the text', 'EGFP-nanos3 3′UTR', "3'utr"],
    ['the kind of apostrophe in the query', "EGFP-nanos3 3'UTR", '3’utr'],
    ['the spelling of a Greek letter in the text', 'β-actin', 'beta-act'],
    ['the spelling of a Greek letter in the query', 'beta-actin', 'β–act'],
    ['spaces around the query', 'nacre', ' ac '],
  ])('ignores %s', (_title, name, query) => {
    expect(searchNames([name, 'WIK'], query)).toEqual([name]);
  });

  it.each([
    ['g(fli', ['Tg(fli1:EGFP)']],
    ['.*', []],
    ['[a-z]', []],
  ])('matches %s literally', (query, expected) => {
    expect(searchNames(['Tg(fli1:EGFP)', 'Tgfli1'], query)).toEqual(expected);
  });

  it('ranks exact matches, then prefixes, then the rest in their order', () => {
    expect(searchNames(['fabp', 'abcb4', 'TAB', 'AB'], 'ab')).toEqual([
      'AB',
      'abcb4',
      'fabp',
      'TAB',
    ]);
  });

  it('does not match across two terms', () => {
    expect(searchTerms([['ab', 'cd']], 'bc')).toEqual([]);
  });

  it('matches every item for an empty query', () => {
    expect(searchNames(['TU', 'AB'], ' ')).toEqual(['TU', 'AB']);
  });
});

describe('findMatchRange', () => {
  it.each([
    ['nacre', 'AC', 'ac'],
    ['Tübingen', 'tub', 'Tüb'],
    ['Tu\u0308bingen', 'tu', 'Tu\u0308'],
    ['Tg(β-actin)', 'bet', 'β'],
    ['Tg(β-actin)', 'actin', 'actin'],
    ['🐟 𝛽-actin', 'beta-', '𝛽-'],
  ])('highlights in %s the match of %s', (text, query, expected) => {
    const { start, end } = findMatchRange(text, query);
    expect(text.slice(start, end)).toBe(expected);
  });

  it.each(['xyz', ''])('finds no range for %j', (query) => {
    expect(findMatchRange('nacre', query)).toBeUndefined();
  });
});

it('sorts text without case or accents, and numbers by value', () => {
  expect(sortByText(['Rack 10', 'rack 2', 'Étage'], (text) => text)).toEqual([
    'Étage',
    'rack 2',
    'Rack 10',
  ]);
});
