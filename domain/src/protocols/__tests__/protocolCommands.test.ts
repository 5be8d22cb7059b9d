import { addPendingImport, TestLab } from '../../testing';
import {
  deleteProtocol,
  DOCUMENT_TEMPLATES,
  listProtocols,
  saveProtocol,
  searchProtocols,
} from '..';

const FIELDS = {
  title: 'Fin regeneration',
  kind: 'animalProtocol',
  approvedFishLimit: 400,
  validUntil: '2028-01-01',
};

let lab, protocolId;

beforeEach(() => {
  lab = new TestLab();
  ({ protocolId } = lab.runCommand(saveProtocol, FIELDS));
});

it('drops the limit and the expiry date of a document that becomes an SOP', () => {
  lab.runCommand(saveProtocol, { ...FIELDS, protocolId, kind: 'SOP' });

  expect(lab.getRow('protocol', protocolId)).toMatchObject({
    approvedFishLimit: null,
    validUntil: null,
  });
});

it('keeps the kind of a protocol that has stocks', () => {
  lab.addStockedTank({ protocolId });

  expect(lab.getErrorCode(saveProtocol, { ...FIELDS, protocolId, kind: 'SOP' })).toBe(
    'protocolInUse',
  );
});

it('does not delete a protocol that has stocks', () => {
  lab.addStockedTank({ protocolId });

  expect(lab.getErrorCode(deleteProtocol, { protocolId })).toBe('protocolInUse');
});

it('does not delete a protocol that a pending import names', () => {
  addPendingImport(lab, { protocolId });

  expect(lab.getErrorCode(deleteProtocol, { protocolId })).toBe('protocolInUse');
});

it('refuses an edit of a deleted document', () => {
  lab.runCommand(deleteProtocol, { protocolId });

  expect(lab.getErrorCode(saveProtocol, { ...FIELDS, protocolId })).toBe('protocolNotFound');
});

it('finds a document by a word of its text', () => {
  DOCUMENT_TEMPLATES.forEach(({ title, kind, body }) =>
    lab.runCommand(saveProtocol, { title, kind, body }),
  );

  expect(searchProtocols(listProtocols(lab.state), 'divider')).toMatchObject([
    { title: 'Pair spawning' },
  ]);
});
