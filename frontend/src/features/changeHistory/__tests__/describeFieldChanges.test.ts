import { TestLab } from '@tankside/domain/testing';

import { describeFieldChanges } from '../services/describeFieldChanges';

const lab = new TestLab();
const fileRefChange = { field: 'fileRef', from: lab.generateId(), to: lab.generateId() };

it('describes a replaced PDF by its file names', () => {
  const changes = [fileRefChange, { field: 'fileName', from: 'v1.pdf', to: 'v2.pdf' }];

  expect(describeFieldChanges(lab.state, 'protocol', changes)).toEqual([
    { label: 'PDF', fromText: 'v1.pdf', toText: 'v2.pdf' },
  ]);
});

it('reports a PDF that was replaced under the same name', () => {
  expect(describeFieldChanges(lab.state, 'protocol', [fileRefChange])).toEqual([
    { label: 'PDF', fromText: 'Earlier file', toText: 'New file with the same name' },
  ]);
});
