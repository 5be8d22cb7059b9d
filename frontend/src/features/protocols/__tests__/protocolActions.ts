import { renderApp } from '@tankside/dev/testing';
import { fillField, openSection, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';

export function addDocument(lab, fields = {}) {
  return lab.insertRecord('protocol', { title: 'Feeding', kind: 'SOP', ...fields });
}

export async function openProtocols(lab, options = {}) {
  const app = await renderApp({ lab, user: lab.manager, ...options });
  await openSection('Protocols & SOPs');
  return app;
}

export async function openNewDocument() {
  const app = await openProtocols(new TestLab());
  await pressButton('New document');
  await fillField('Title', 'Feeding');
  return app;
}
