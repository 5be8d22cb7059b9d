import {
  createStrain,
  deleteStrain,
  editStrain,
  findSimilarStrain,
  getShortStrainName,
  searchStrains,
} from '..';
import { logDeath } from '../../health';
import { createLabState, listEntries } from '../../state';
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

describe('editStrain', () => {
  it('changes the case of its own name', () => {
    lab.runCommand(editStrain, { strainId, name: 'Nacre' });
    expect(lab.getRow('strain', strainId)).toMatchObject({ ...NACRE, name: 'Nacre' });
  });

  it("refuses another strain's name", () => {
    expect(lab.getErrorCode(editStrain, { strainId, name: 'Casper' })).toBe('strainNameTaken');
  });
});

describe('deleteStrain', () => {
  it('refuses a strain with a live stock', () => {
    lab.addStockedTank({ strainId });
    expect(lab.getErrorCode(deleteStrain, { strainId })).toBe('strainInUse');
  });

  it('deletes a strain whose stocks are archived', () => {
    const { tank } = lab.addStockedTank({ strainId, count: 1 });
    lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
    lab.runCommand(deleteStrain, { strainId });
    expect(lab.getRow('strain', strainId).deleted).toBe(true);
  });
});

describe('searchStrains', () => {
  it.each([
    ['koln', 'Köln wild type'],
    ['-1.5hsp', 'Tg(–1.5hsp70l:GFP)'],
    ['alpha-tub', 'Tg(α-tubulin:GFP)'],
    ['(ins', 'Tg(ins:Kaede)'],
  ])('finds by the plain text %s the name %s', (query, name) => {
    lab.addStrain(name);
    expect(searchNames(query)).toEqual([name]);
  });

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
  ['Tg(ins:Kaede,cryaa:Venus)', 'ins:Kaede +'],
  ['Tg(-1.5hsp70l:GFP)', 'hsp70l:GFP'],
  ['Tg(olig2(4.1):DsRed)', 'olig2:DsRed'],
  ['Tg(krt4:Lifeact-mCherry)', 'krt4:mCherry'],
  ['Tg(ins:H2B-GFP)', 'ins:H2B-GFP'],
  ['tp53^zdf1', 'tp53 zdf1'],
  ['tp53^zdf1; nf1a^zdf30; nf1b^zdf31', 'tp53 zdf1 +'],
])('shortens %s to %s', (name, expected) => {
  expect(getShortStrainName(name)).toBe(expected);
});

it('prefers the strain with a name to one that has it as an alias', () => {
  lab.runCommand(editStrain, { strainId: lab.addStrain('casper').id, aliases: ['nacre'] });
  const restartedState = createLabState(listEntries(lab.state));

  expect(findSimilarStrain(restartedState, 'Nacre').name).toBe('nacre');
});
