import { createChangeSet, editRecord } from '../../commands';
import { TestLab } from '../../testing';

it('rejects an edit of a record that the lab does not have', () => {
  const lab = new TestLab();
  const unknownStrain = new TestLab().addStrain('AB');
  const records = [editRecord('strain', unknownStrain, { name: 'TU' })];

  const result = lab.applyChangeSet(createChangeSet(lab.getContext(), { records }));

  expect(result).toMatchObject({ status: 422, code: 'missingReference' });
});
