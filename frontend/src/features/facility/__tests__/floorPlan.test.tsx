import { renderApp } from '@tankside/dev/testing';
import { fillField, pressButton } from '@tankside/dev/userActions';
import { editRack } from '@tankside/domain/facility';
import { logDeath } from '@tankside/domain/health';
import { signRack } from '@tankside/domain/rounds';
import { TestLab } from '@tankside/domain/testing';
import { act, screen, within } from '@testing-library/react-native';

async function renderLayoutEditor(lab: TestLab) {
  const app = await renderApp({ lab, user: lab.manager, size: 'tablet' });
  await pressButton('Edit layout');
  return app;
}

it('shows the totals of the facility', async () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank({ count: 20 });
  lab.runCommand(logDeath, { tankId: tank.id, count: 3, at: `${lab.getDate(-7)}T09:00:00.000Z` });
  lab.runCommand(logDeath, { tankId: tank.id, count: 2, at: `${lab.getDate(-6)}T09:00:00.000Z` });

  await renderApp({ lab });

  expect(await screen.findByLabelText('Live fish: 15 in 1 stock')).toBeOnTheScreen();
  expect(screen.getByLabelText('Positions in use: 6% of 15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Deaths, last 7 days: 2 down from 3')).toBeOnTheScreen();
});

it('marks only the racks that were checked today', async () => {
  const lab = new TestLab();
  lab.addRack({ name: 'Unchecked' });
  lab.runCommand(signRack, { rackId: lab.addRack({ name: 'Signed' }).id, isFed: true });

  await renderApp({ lab });

  const signedCard = await screen.findByRole('button', { name: 'Signed' });
  expect(screen.getByLabelText('Checked today')).toBe(
    within(signedCard).getByLabelText('Checked today'),
  );
});

it('offers no layout changes to a member', async () => {
  const lab = new TestLab();
  lab.addRack();

  await renderApp({ lab, user: lab.member });

  await screen.findByRole('button', { name: 'Rack 1' });
  expect(screen.queryByRole('button', { name: /Edit layout|Add rack/ })).toBeNull();
});

it('moves a rack into a new room', async () => {
  const lab = new TestLab();
  lab.addRack();
  await renderLayoutEditor(lab);
  await pressButton('Add room');
  await fillField('Room name', 'Nursery');
  await pressButton('Save');

  await pressButton('Rack 1');
  await pressButton('Move rack');
  await pressButton('Free place in Nursery, row 1, column 3');

  expect(
    await screen.findByLabelText('Free place in Fish room, row 1, column 1'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Free place in Nursery, row 1, column 3')).toBeNull();
});

it('says why a rack with fish cannot be deleted', async () => {
  const lab = new TestLab();
  lab.addStockedTank();
  await renderLayoutEditor(lab);

  await pressButton('Rack 1');
  await pressButton('Delete rack');

  expect(await screen.findByText(/This rack has fish/)).toBeOnTheScreen();
});

it('deletes an empty rack after naming its tanks', async () => {
  const lab = new TestLab();
  lab.addTank();
  await renderLayoutEditor(lab);
  await pressButton('Rack 1');
  await pressButton('Delete rack');
  await screen.findByText('Its 1 empty tank will be retired.');

  await pressButton('Delete rack');

  expect(await screen.findByText('Rack 1 deleted')).toBeOnTheScreen();
});

it('refuses to shrink a rack past one of its tanks', async () => {
  const lab = new TestLab();
  lab.addTank({ position: { rackId: lab.addRack().id, row: 3, col: 5 } });
  await renderLayoutEditor(lab);
  await pressButton('Rack 1');
  await pressButton('Rename or resize');

  await fillField('Shelves', '2');
  await pressButton('Save');

  expect(await screen.findByText(/Some tanks would be outside the rack/)).toBeOnTheScreen();
});

it('keeps a new name that syncs while the rack form is open', async () => {
  const lab = new TestLab();
  const rackId = lab.addRack().id;
  const { server } = await renderLayoutEditor(lab);
  await pressButton('Rack 1');
  await pressButton('Rename or resize');
  await act(async () => server.runCommand(editRack, { rackId, name: 'North' }, lab.admin));

  await fillField('Shelves', '4');
  await pressButton('Save');

  await screen.findByText('4 × 5');
  expect(screen.getByRole('button', { name: 'North' })).toBeOnTheScreen();
});

it('returns a moved rack to its cell on Undo', async () => {
  const lab = new TestLab();
  lab.addRack();
  await renderLayoutEditor(lab);
  await pressButton('Rack 1');
  await pressButton('Move rack');
  await pressButton('Free place in Fish room, row 1, column 3');

  await pressButton('Undo');

  expect(
    await screen.findByLabelText('Free place in Fish room, row 1, column 3'),
  ).toBeOnTheScreen();
});

it('opens the water alerts that do not fit on the plan', async () => {
  const lab = new TestLab();
  lab.addReading(lab.addRack(), 'pH', 9);
  lab.addReading(lab.addRack(), 'pH', 5);
  await renderApp({ lab });

  await pressButton('See all');

  expect(await screen.findByText('pH 5.0 on Rack 2')).toBeOnTheScreen();
});
