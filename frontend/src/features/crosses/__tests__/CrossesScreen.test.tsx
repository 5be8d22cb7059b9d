import { renderApp, syncRemoteCommand } from '@tankside/dev/testing';
import { chooseRadio, fillField, openSection, pressButton } from '@tankside/dev/userActions';
import { updateCross } from '@tankside/domain/crosses';
import { deleteStock } from '@tankside/domain/stocks';
import { createCrossFixture } from '@tankside/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function renderCross(fields = {}) {
  const { lab, addCross } = createCrossFixture({ mode: 'solo' });
  addCross(fields);
  await renderApp({ lab });
  await openSection('Crosses');
}

async function renderCrossOfOtherMember() {
  const { lab, addCross } = createCrossFixture();
  addCross();
  await renderApp({ lab, user: lab.otherMember, size: 'tablet' });
  await openSection('Crosses');
}

it('records eggs and viable embryos', async () => {
  await renderCross();

  await pressButton(/^Eggs:/);
  await fillField('Number of eggs', '180');
  await fillField('Viable embryos', '150');
  await pressButton('Save');
  await pressButton('180 eggs');

  expect(await screen.findByText('150')).toBeOnTheScreen();
});

it('saves no eggs although an invalid count was typed first', async () => {
  await renderCross();
  await pressButton(/^Eggs:/);
  await fillField('Number of eggs', '0');

  await chooseRadio('No eggs');
  await pressButton('Save');

  expect(await screen.findByText('Cross saved')).toBeOnTheScreen();
});

it('undoes "No eggs"', async () => {
  await renderCross();
  await pressButton(/^No eggs:/);

  await pressButton('Undo');

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});

it('restores the egg count when a change to "No eggs" is undone', async () => {
  await renderCross({ outcome: 'eggs', eggCount: 180 });
  await pressButton('180 eggs');
  await pressButton('Edit');
  await chooseRadio('No eggs');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await screen.findByText('180')).toBeOnTheScreen();
});

describe('Undo of a cross that another device edits', () => {
  let syncRemoteEdit;

  beforeEach(async () => {
    const { lab, addCross } = createCrossFixture();
    const crossId = addCross();
    const app = await renderApp({ lab, user: lab.manager });
    syncRemoteEdit = (changes) =>
      syncRemoteCommand(app, updateCross, { crossId, ...changes }, lab.admin);
    await openSection('Crosses');
  });

  it('keeps the notes that synced while the sheet was open', async () => {
    await pressButton(/^Eggs:/);
    await syncRemoteEdit({ notes: 'Divider pulled' });
    await pressButton('Save');

    await pressButton('Undo');

    await pressButton('Waiting');
    expect(await screen.findByText('Divider pulled')).toBeOnTheScreen();
  });

  it('refuses to erase the eggs that were recorded after the save', async () => {
    await pressButton(/^No eggs:/);
    await syncRemoteEdit({ outcome: 'eggs', eggCount: 90 });
    await screen.findByText('90 eggs');

    await pressButton('Undo');

    expect(await screen.findByText(/^Not undone/)).toBeOnTheScreen();
    expect(screen.getByText('90 eggs')).toBeOnTheScreen();
  });
});

it('ignores the second tap of a double tap on "No eggs", which lands on the next button', async () => {
  await renderCross();
  const firstButton = await screen.findByRole('button', { name: /^No eggs:/ });
  const tapTime = Date.now();
  await fireEventAsync.press(firstButton);

  const nextButton = screen.getByRole('button', { name: /^Parents returned:/ });
  jest.setSystemTime(tapTime + 200);
  await fireEventAsync.press(nextButton);

  expect(await screen.findByText('No eggs · casper × AB')).toBeOnTheScreen();
  expect(screen.getByText('1 due today')).toBeOnTheScreen();
});

it('finishes a cross with one tap on "Parents returned"', async () => {
  await renderCross({ outcome: 'noEggs' });

  await pressButton(/^Parents returned:/);

  expect(await screen.findByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
});

it('undoes "Parents returned"', async () => {
  await renderCross({ outcome: 'noEggs' });
  await pressButton(/^Parents returned:/);

  await pressButton('Undo');

  expect(await screen.findByText('1 due today')).toBeOnTheScreen();
});

it('deletes a cross that was set up by mistake', async () => {
  await renderCross();
  await pressButton('casper × AB');

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No crosses yet')).toBeOnTheScreen();
});

it('shows the cross of another member read-only', async () => {
  await renderCrossOfOtherMember();

  expect(await screen.findByText(/^Only the person who set up/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|No eggs|Parents returned)/ })).toBeNull();
});

it('hides the cross of another member under "Mine"', async () => {
  await renderCrossOfOtherMember();

  await chooseRadio('Mine');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

describe('a raised clutch whose stock was deleted', () => {
  async function renderDeletedClutch(userName) {
    const { lab, addCross, raiseClutch } = createCrossFixture();
    lab.runCommand(deleteStock, { stockId: raiseClutch(addCross({ outcome: 'eggs' })) });
    await renderApp({ lab, user: lab[userName], size: 'tablet' });
    await openSection('Crosses');
  }

  it('is restored with one tap', async () => {
    await renderDeletedClutch('manager');

    await pressButton('Restore it');

    expect(await screen.findByRole('link', { name: /^Raised as: casper/ })).toBeOnTheScreen();
  });

  it('cannot be restored by a member who did not own the stock', async () => {
    await renderDeletedClutch('member');

    await screen.findByText('The stock raised from this clutch was deleted.');
    expect(screen.queryByRole('button', { name: 'Restore it' })).toBeNull();
  });
});

it('shows the number of eggs after the clutch is raised', async () => {
  const { lab, addCross, raiseClutch } = createCrossFixture({ mode: 'solo' });
  raiseClutch(addCross({ outcome: 'eggs', eggCount: 180 }));
  await renderApp({ lab, size: 'tablet' });

  await openSection('Crosses');

  expect(await screen.findByText('180')).toBeOnTheScreen();
});

it('shows spawning success and mean clutch size on Stock Detail', async () => {
  const { lab, addCross } = createCrossFixture({ mode: 'solo' });
  addCross({ outcome: 'eggs', eggCount: 120 });
  addCross({ outcome: 'noEggs' });
  await renderApp({ lab });

  await openSection('Stocks');
  await pressButton(/FEM-1/);

  expect(await screen.findByLabelText('Spawning success: 50% 1 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mean clutch size: 120 eggs')).toBeOnTheScreen();
});
