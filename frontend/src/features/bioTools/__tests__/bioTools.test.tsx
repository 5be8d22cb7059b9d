import { renderApp } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  fillSearch,
  openSection,
  pressButton,
} from '@tankside/dev/userActions';
import { setRecordDeleted } from '@tankside/domain/commands';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

async function renderTools(mode = 'solo') {
  const lab = new TestLab({ mode });
  lab.addStrain('nacre');
  const plasmid = lab.insertRecord('bioTool', { kind: 'plasmid', name: 'pCS2', location: 'Box 4' });
  lab.insertRecord('bioTool', { kind: 'antibody', name: 'Anti-GFP' });
  const { server } = await renderApp({ lab });
  await openSection('Biological tools');
  return { lab, server, plasmid };
}

it('creates a tool with a location and a linked strain', async () => {
  await renderTools();
  await pressButton('New tool');

  await chooseRadio('BAC');
  await fillField('Name', 'mitfa BAC');
  await fillField('Storage location', 'Freezer 2');
  await pressButton('Link a strain');
  await pressButton('nacre');
  await pressButton('Save');

  expect(await screen.findByText('BAC · Freezer 2 · 1 strain')).toBeOnTheScreen();
});

it('edits the location of a tool', async () => {
  await renderTools();
  await pressButton('pCS2');
  await pressButton('Edit');

  await fillField('Storage location', 'Box 5');
  await pressButton('Save');

  expect(await screen.findByText('Box 5')).toBeOnTheScreen();
});

it.each([
  ['kind', () => chooseRadio('Plasmid')],
  ['search', () => fillSearch('box 4')],
])('narrows the list by %s', async (_name, narrowList) => {
  await renderTools();

  await narrowList();

  expect(screen.getByText('pCS2')).toBeOnTheScreen();
  expect(screen.queryByText('Anti-GFP')).toBeNull();
});

it('says so when the open tool is deleted on another device', async () => {
  const { lab, server, plasmid } = await renderTools('server');
  await pressButton('pCS2');

  server.runCommand(
    setRecordDeleted,
    { type: 'bioTool', id: plasmid.id, isDeleted: true },
    lab.member,
  );

  expect(await screen.findByText('This biological tool was deleted')).toBeOnTheScreen();
});
