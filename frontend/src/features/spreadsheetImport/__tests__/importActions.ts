import { renderApp } from '@tankside/dev/testing';
import { openSection, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';

export async function openImport(options = {}) {
  const app = await renderApp({ lab: new TestLab({ mode: 'solo' }), ...options });
  await openSection('Settings');
  await pressButton('Import a spreadsheet');
  return app;
}

export async function chooseFile(lines, options = {}) {
  const app = await openImport(options);
  app.adapters.fileExchange.queuePickedFile('tanks.csv', lines.join('\n'));
  await pressButton('Choose a file');
  return app;
}

export async function reviewFile(lines, options = {}) {
  const app = await chooseFile(lines, options);
  await pressButton('Review');
  return app;
}
