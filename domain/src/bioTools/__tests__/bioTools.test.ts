import { listLinkedTools, saveBioTool, searchBioTools } from '..';
import { setRecordDeleted } from '../../commands';
import { TestLab } from '../../testing';

function createToolFixture() {
  const lab = new TestLab();
  const strain = lab.addStrain('nacre');
  const input = {
    kind: 'plasmid',
    name: 'pTol2-β-actin',
    location: 'Freezer 2',
    strainIds: [strain.id],
    notes: 'Ampicillin',
  };
  const { id: bioToolId } = lab.runCommand(saveBioTool, input, lab.member);
  lab.insertRecord('bioTool', { kind: 'antibody', name: 'Anti-GFP' });
  return { lab, strain, input, bioToolId };
}

it('lets another member edit a tool', () => {
  const { lab, input, bioToolId } = createToolFixture();

  lab.runCommand(saveBioTool, { ...input, id: bioToolId, location: 'Freezer 3' }, lab.otherMember);

  expect(lab.getRow('bioTool', bioToolId).location).toBe('Freezer 3');
});

it('refuses to edit a deleted tool', () => {
  const { lab, input, bioToolId } = createToolFixture();
  lab.runCommand(setRecordDeleted, { type: 'bioTool', id: bioToolId, isDeleted: true });

  expect(lab.getErrorCode(saveBioTool, { ...input, id: bioToolId })).toBe('recordNotFound');
});

it('lists every tool by name for an empty query', () => {
  const { lab } = createToolFixture();

  expect(searchBioTools(lab.state, '').map((tool) => tool.name)).toEqual([
    'Anti-GFP',
    'pTol2-β-actin',
  ]);
});

it.each(['beta-actin', 'freezer', 'ampi', 'nacre'])('finds a tool by "%s"', (query) => {
  const { lab, bioToolId } = createToolFixture();

  expect(searchBioTools(lab.state, query)).toMatchObject([{ id: bioToolId }]);
});

it('lists only the tools linked to a strain', () => {
  const { lab, strain, bioToolId } = createToolFixture();

  expect(listLinkedTools(lab.state, strain.id)).toMatchObject([{ id: bioToolId }]);
});
