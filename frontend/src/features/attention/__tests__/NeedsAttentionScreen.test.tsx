import { renderApp } from '@tankside/dev/testing';
import { fillField, openPicker, openSection, pressButton } from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { addStock } from '@tankside/domain/stocks';
import { createTank } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

/** Runs `command` once per input on the same state, as offline devices would, then applies them all. */
function runConcurrently(lab: TestLab, command, inputs: object[]) {
  inputs
    .flatMap((input) => lab.prepareCommand(command, input).changeSets)
    .forEach((changeSet) => lab.applyChangeSet(changeSet));
}

async function renderNeedsAttention(lab: TestLab, user = lab.manager) {
  await renderApp({ lab, user, size: 'tablet' });
  await openSection('Needs attention');
}

function createExcessDeathLab() {
  const lab = new TestLab();
  const death = { tankId: lab.addStockedTank({ count: 10 }).tank.id, count: 6 };
  runConcurrently(lab, logDeath, [death, death]);
  return lab;
}

it('resolves deaths that were logged twice by voiding one', async () => {
  await renderNeedsAttention(createExcessDeathLab());
  await pressButton('2 more fish removed than there were');

  await fireEventAsync.press((await screen.findAllByRole('button', { name: '6 deaths' }))[0]);
  await pressButton('Void this entry');
  await pressButton('Void entry');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('resolves excess deaths by a recount', async () => {
  await renderNeedsAttention(createExcessDeathLab());
  await pressButton('Resolve');

  await pressButton('Recount');
  await pressButton('Save');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('gives a tank to the stock that lost its tank', async () => {
  const lab = new TestLab();
  const stock = {
    strainId: lab.addStrain('AB').id,
    birthDate: lab.getDate(-100),
    count: 8,
    target: { tankId: lab.addTank().id },
  };
  runConcurrently(lab, addStock, [stock, stock]);
  await renderNeedsAttention(lab);

  await pressButton('8 fish without a tank');
  await openPicker('Move to');
  await pressButton('Empty slot B1');
  await pressButton('Move fish');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('places the tank that lost its position', async () => {
  const lab = new TestLab();
  const tank = { position: lab.findFreePosition(), volumeL: 3.5, columnSpan: 1 };
  runConcurrently(lab, createTank, [
    { ...tank, labelCode: 'X-1' },
    { ...tank, labelCode: 'X-2' },
  ]);
  await renderNeedsAttention(lab);

  await pressButton('Tank X-2 is not on a rack');
  await pressButton('Empty slot B1');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('labels the tank that lost its label', async () => {
  const lab = new TestLab();
  const position = lab.findFreePosition();
  const tank = { position, labelCode: 'X-1', volumeL: 3.5, columnSpan: 1 };
  runConcurrently(lab, createTank, [tank, { ...tank, position: { ...position, row: 2 } }]);
  await renderNeedsAttention(lab);

  await pressButton('Tank needs a label');
  await fillField('New label', 'X-2');
  await pressButton('Save');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('retires the copy of a tank that was entered twice', async () => {
  const lab = new TestLab();
  const tank = { position: lab.findFreePosition(), labelCode: 'X-1', volumeL: 3.5, columnSpan: 1 };
  runConcurrently(lab, createTank, [tank, tank]);
  await renderNeedsAttention(lab);

  await pressButton('Unlabelled tank is not on a rack');
  await pressButton('More');
  await pressButton('Retire tank');
  await pressButton('Retire tank');

  expect(await screen.findByText('This tank is retired')).toBeOnTheScreen();
});

it('offers a duplicate death for voiding after many later entries', async () => {
  const lab = new TestLab();
  const tankId = lab.addStockedTank({ count: 10 }).tank.id;
  const deaths = [4, 4, 1, 1, 1, 1, 1, 1].map((count) => ({ tankId, count }));
  runConcurrently(lab, logDeath, deaths);
  await renderNeedsAttention(lab);

  await pressButton('Resolve');
  await pressButton(/^Show more/);

  expect(await screen.findAllByText('4 deaths')).toHaveLength(2);
});

it('hides the items of other members under Mine', async () => {
  const lab = new TestLab();
  lab.addStockedTank({ ageDays: 600, ownerId: lab.member.id });
  await renderNeedsAttention(lab, lab.otherMember);

  await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Mine' }));

  expect(await screen.findByText('Nothing of yours needs attention')).toBeOnTheScreen();
});

it('drops a warning when a manager raises its threshold', async () => {
  const lab = new TestLab();
  lab.addStockedTank({ count: 40 });
  await renderNeedsAttention(lab);
  await screen.findByText('40 fish in 3.5 L');

  await pressButton('Thresholds');
  await fillField('Overstocked above', '12,5');
  await pressButton('Save');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});
