import { renderApp } from '@tankside/dev/testing';
import { fillField, openPicker, openTank, pressButton } from '@tankside/dev/userActions';
import { moveFish, recountFish } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** A1 holds 10 AB, A2 holds 6 TU, and A3 is an empty tank. */
function createRackFixture(mode: 'solo' | 'server' = 'solo') {
  const lab = new TestLab({ mode });
  const { tank } = lab.addStockedTank({ strainName: 'AB', count: 10 });
  lab.addStockedTank({ strainName: 'TU', count: 6 });
  return { lab, tank, emptyTank: lab.addTank() };
}

async function renderTankPane(position: string, { lab } = createRackFixture()) {
  await renderApp({ lab, size: 'tablet' });
  await pressButton(new RegExp(`^Tank ${position}`));
}

function findCell(name: string) {
  return screen.findByRole('button', { name });
}

it('moves to the next tank on a swipe to the left', async () => {
  const { lab, tank } = createRackFixture();
  await renderApp({ lab });
  await openTank(tank.labelCode);
  await screen.findByRole('heading', { name: 'Tank A1' });

  act(() => fireGestureHandler(getByGestureTestId('tank-swipe'), [{ translationX: -120 }]));

  expect(await screen.findByRole('heading', { name: 'Tank A2' })).toBeOnTheScreen();
});

it('recounts with sex counts', async () => {
  await renderTankPane('A1');
  await pressButton('More');
  await pressButton(/Recount/);

  await fillField('Fish counted', '8');
  await fillField('Females (optional)', '5');
  await fillField('Males (optional)', '3');
  await pressButton('Save');

  expect(await findCell('Tank A1, AB, 8 fish')).toBeOnTheScreen();
  expect(screen.getByText(/^5 ♀.* · 3 ♂/)).toBeOnTheScreen();
});

it('shows the earlier sex counts as approximate after a recount to a lower total', async () => {
  const fixture = createRackFixture();
  const counts = { count: 10, femaleCount: 6, maleCount: 4 };
  fixture.lab.runCommand(recountFish, { tankId: fixture.tank.id, ...counts });
  await renderTankPane('A1', fixture);
  await pressButton('More');
  await pressButton(/Recount/);

  await fillField('Fish counted', '8');
  await pressButton('Save');

  expect(await screen.findByText(/^About 6 ♀.* · 4 ♂/)).toBeOnTheScreen();
});

it('splits fish into a new tank in an empty slot', async () => {
  await renderTankPane('A1');
  await pressButton('Split / move');

  await fillField('Fish to move', '4');
  await openPicker('Move to');
  await pressButton('Empty slot B1');
  await pressButton('Move fish');

  expect(await findCell('Tank B1, AB, 4 fish')).toBeOnTheScreen();
  expect(await findCell('Tank A1, AB, 6 fish')).toBeOnTheScreen();
});

it('merges fish into a tank of the same stock', async () => {
  const fixture = createRackFixture();
  fixture.lab.runCommand(moveFish, {
    tankId: fixture.tank.id,
    count: 4,
    target: { tankId: fixture.emptyTank.id },
  });
  await renderTankPane('A1', fixture);
  await pressButton('Split / move');

  await openPicker('Move to');
  await pressButton(/^Tank A3/);
  await pressButton('Move fish');

  expect(await findCell('Tank A3, AB, 10 fish')).toBeOnTheScreen();
});

it('refuses a tank of another stock as the target', async () => {
  await renderTankPane('A1');
  await pressButton('Split / move');
  await openPicker('Move to');

  await pressButton(/^Tank A2/);

  expect(await screen.findByText('That tank holds another stock')).toBeOnTheScreen();
});

it('swaps two tanks with their fish', async () => {
  await renderTankPane('A1');
  await pressButton('More');
  await pressButton(/Move or swap tank/);

  await pressButton(/^Tank A2/);

  expect(await findCell('Tank A2, AB, 10 fish')).toBeOnTheScreen();
  expect(await findCell('Tank A1, TU, 6 fish')).toBeOnTheScreen();
});

it('starts a quarantine', async () => {
  await renderTankPane('A1');
  await pressButton('More');

  await pressButton(/Start quarantine/);

  expect(await findCell('Tank A1, in quarantine, AB, 10 fish')).toBeOnTheScreen();
});

it('reassigns the label', async () => {
  await renderTankPane('A1');
  await pressButton('Label');
  await pressButton(/Reassign label/);

  await fillField('New label', ' Z-77 ');
  await pressButton('Save');

  expect(await screen.findByText('Z-77 · 3.5 L')).toBeOnTheScreen();
});

it('refuses the label of another tank, whatever its case', async () => {
  await renderTankPane('A1');
  await pressButton('Label');
  await pressButton(/Reassign label/);

  await fillField('New label', 't-0002');
  await pressButton('Save');

  expect(await screen.findByText('Another tank has this label')).toBeOnTheScreen();
});

it('frees the slot of a retired tank', async () => {
  await renderTankPane('A3');
  await pressButton('More');

  await pressButton(/Retire tank/);
  await pressButton('Retire tank');

  expect(await findCell('Empty slot A3')).toBeOnTheScreen();
});

it('hides Split / move from a member who does not own the stock', async () => {
  const { lab, tank } = createRackFixture('server');
  await renderApp({ lab, user: lab.otherMember });

  await openTank(tank.labelCode);

  expect(await screen.findByRole('button', { name: 'Log death' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Split / move' })).toBeNull();
});

it('says why a tank with fish cannot be retired', async () => {
  await renderTankPane('A1');
  await pressButton('More');

  await pressButton(/Retire tank/);

  expect(await screen.findByText(/Move the fish out before you retire/)).toBeOnTheScreen();
});

describe('Undo', () => {
  it.each([
    ['a swap', 'A1', ['Move or swap tank', /^Tank A2/], 'Tank A1, AB, 10 fish'],
    ['a quarantine', 'A1', ['Start quarantine'], 'Tank A1, AB, 10 fish'],
    ['a retirement', 'A3', ['Retire tank', 'Retire tank'], 'Tank A3, empty'],
  ])('reverses %s', async (_action, position, buttonNames, expectedCellName) => {
    await renderTankPane(position);
    await pressButton('More');
    for (const buttonName of buttonNames) await pressButton(buttonName);

    await pressButton('Undo');

    await screen.findByText('Undone');
    expect(await findCell(expectedCellName)).toBeOnTheScreen();
  });

  it.each(['Empty slot B1', 'Tank A3, empty'])(
    'restores "%s" after a move there',
    async (targetName) => {
      await renderTankPane('A1');
      await pressButton('Split / move');
      await openPicker('Move to');
      await pressButton(targetName);
      await pressButton('Move fish');

      await pressButton('Undo');

      await findCell('Tank A1, AB, 10 fish');
      expect(await findCell(targetName)).toBeOnTheScreen();
    },
  );

  it('restores the previous label', async () => {
    await renderTankPane('A1');
    await pressButton('Label');
    await pressButton(/Reassign label/);
    await fillField('New label', 'Z-77');
    await pressButton('Save');

    await pressButton('Undo');

    expect(await screen.findByText('T-0001 · 3.5 L')).toBeOnTheScreen();
  });
});
