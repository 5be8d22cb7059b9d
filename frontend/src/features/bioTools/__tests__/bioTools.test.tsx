import { renderApp, syncRemoteCommand } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  fillSearch,
  openSection,
  pressButton,
} from '@tankside/dev/userActions';
import { saveBioTool } from '@tankside/domain/bioTools';
import { setRecordDeleted } from '@tankside/domain/commands';
import { deleteStrain } from '@tankside/domain/strains';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

async function renderTools(mode = 'solo') {
  const lab = new TestLab({ mode });
  lab.addStrain('nacre');
  const plasmid = lab.insertRecord('bioTool', { kind: 'plasmid', name: 'pCS2', location: 'Box 4' });
  lab.insertRecord('bioTool', { kind: 'antibody', name: 'Anti-GFP' });
  const app = await renderApp({ lab });
  await openSection('Biological tools');
  return { ...app, lab, plasmid };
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

it('deletes a new tool on Undo', async () => {
  await renderTools();
  await pressButton('New tool');
  await fillField('Name', 'pTol2');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await screen.findByText('2 tools')).toBeOnTheScreen();
});

describe('an edit during which another device changes the notes', () => {
  beforeEach(async () => {
    const app = await renderTools('server');
    await pressButton('pCS2');
    await pressButton('Edit');
    await fillField('Storage location', 'Box 5');
    await syncRemoteCommand(app, saveBioTool, { id: app.plasmid.id, notes: 'Low' }, app.lab.member);
    await pressButton('Save');
  });

  it('keeps those notes', async () => {
    await screen.findByText('Box 5');
    expect(screen.getByText('Low')).toBeOnTheScreen();
  });

  it('reverts only its own field on Undo', async () => {
    await pressButton('Undo');

    await screen.findByText('Box 4');
    expect(screen.getByText('Low')).toBeOnTheScreen();
  });
});

it('does not count a deleted strain as linked', async () => {
  const lab = new TestLab({ mode: 'solo' });
  const strainIds = [lab.addStrain('nacre').id, lab.addStrain('casper').id];
  lab.insertRecord('bioTool', { kind: 'BAC', name: 'mitfa BAC', strainIds });
  lab.runCommand(deleteStrain, { strainId: strainIds[0] });
  await renderApp({ lab });

  await openSection('Biological tools');

  expect(await screen.findByText('BAC · 1 strain')).toBeOnTheScreen();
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
