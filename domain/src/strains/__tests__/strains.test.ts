import { createStrain, getShortStrainName, searchStrains } from '..';
import { TestLab } from '../../testing';

const NACRE = { name: 'nacre', alleles: ['b692'], aliases: ['mitfa^w2'] };

let lab, strainId;

beforeEach(() => {
  lab = new TestLab();
  lab.addStrain('casper');
  ({ strainId } = lab.runCommand(createStrain, NACRE, lab.manager));
});

const searchNames = (query) => searchStrains(lab.state, query).map((strain) => strain.name);

describe('createStrain', () => {
  it('stores the strain with its creator', () => {
    expect(lab.getRow('strain', strainId)).toMatchObject({ ...NACRE, createdBy: lab.manager.id });
  });

  it.each([' Nacré ', 'mitfa w2'])('refuses %j, which resembles a name or an alias', (name) => {
    expect(lab.getErrorCode(createStrain, { name })).toBe('strainNameTaken');
  });
});

describe('searchStrains', () => {
  it.each([
    ['name', 'ac'],
    ['allele', 'B69'],
    ['alias', 'mitf'],
  ])('matches a substring of the %s', (_field, query) => {
    expect(searchNames(query)).toEqual(['nacre']);
  });

  it('needs two characters', () => {
    expect(searchNames('a ')).toEqual([]);
  });

  it('returns the best 100 matches', () => {
    for (let index = 0; index < 101; index++) lab.addStrain(`a line ${index}`);
    lab.addStrain('line');
    expect(searchNames('line')).toHaveLength(100);
    expect(searchNames('line')[0]).toBe('line');
  });
});

it.each([
  ['casper', 'casper'],
  ['Tg(fli1:EGFP)y1', 'fli1:EGFP'],
  ['Tg(fli1:EGFP);Tg(gata1:DsRed)', 'fli1:EGFP +'],
])('shortens %s to %s', (name, expected) => {
  expect(getShortStrainName(name)).toBe(expected);
});
