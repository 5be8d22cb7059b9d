import { renderApp } from '@tankside/dev/testing';
import { fillField, openSection, pressButton, signCurrentRack } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

async function enterPh(text: string) {
  await openSection('Water quality');
  await pressButton('New reading');
  await fillField('pH', text);
  await pressButton('Save reading');
}

it('acceptance 6: a pH outside 6.8–7.8 shows an alert dot until an in-range reading', async () => {
  const lab = new TestLab();
  lab.addRack();
  await renderApp({ lab, user: lab.manager });
  await openSection('Water quality');
  await pressButton('More actions');
  await pressButton('Water ranges');
  await fillField('pH minimum', '6.8');
  await fillField('pH maximum', '7.8');
  await pressButton('Save');

  await enterPh('8.2');
  await openSection('Facility');
  expect(await screen.findByLabelText('Water alert')).toBeOnTheScreen();
  expect(screen.getByText(/Above the range of 6.8–7.8/)).toBeOnTheScreen();

  await enterPh('7.2');
  await openSection('Facility');
  expect(await screen.findByText('Water OK')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Water alert')).not.toBeOnTheScreen();
});

it('acceptance 12: a round of 7 racks with a death and a sickness takes at most 18 taps', async () => {
  const lab = new TestLab();
  for (let index = 0; index < 7; index++)
    lab.addStockedTank({ tank: { position: { rackId: lab.addRack().id, row: 1, col: 1 } } });
  await renderApp({ lab, user: lab.member, size: 'tablet' });
  const listFindingTaps = (actionName: string) => [
    () => pressButton('Tank A1, AB, 10 fish'),
    () => pressButton(actionName),
    () => pressButton('Save'),
    () => signCurrentRack('Sign rack'),
  ];
  const taps = [
    () => openSection('Daily round'),
    ...listFindingTaps('Log death'),
    ...listFindingTaps('Log sickness'),
    ...Array(5).fill(() => signCurrentRack('Nothing found')),
  ];

  for (const tap of taps) await tap();

  expect(await screen.findByText('Round complete')).toBeOnTheScreen();
  expect(taps.length).toBeLessThanOrEqual(18);
  await pressButton('See the month’s sheet');
  const dayName = 'Friday 8 January · 7 of 7 racks checked · 1 death · 1 sick';
  expect(await screen.findByRole('radio', { name: dayName })).toBeOnTheScreen();
  expect(await screen.findAllByText(/^Researcher One at 12:/)).toHaveLength(7);
});
