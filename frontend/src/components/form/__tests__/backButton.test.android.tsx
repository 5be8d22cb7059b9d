import { renderApp } from '@tankside/dev/testing';
import { fillField, openSection, openTank, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const DISCARD_TITLE = 'Discard your changes?';

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openDeathForm() {
  const lab = new TestLab({ mode: 'solo' });
  const { tank } = lab.addStockedTank();
  await renderApp({ lab });
  await openTank(tank.labelCode);
  await pressButton('Log death');
}

it('closes a sheet and stays on its screen', async () => {
  await openDeathForm();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Log sickness' })).toBeOnTheScreen();
});

it("keeps a sheet's input when it dismisses the question about discarding", async () => {
  await openDeathForm();
  await fillField('Number of fish', '3');
  await pressBackButton();
  await screen.findByRole('heading', { name: DISCARD_TITLE });

  await pressBackButton();

  expect(screen.getByLabelText('Number of fish')).toHaveDisplayValue('3');
});

it('asks before it leaves a screen with unsaved input', async () => {
  await renderApp({ lab: new TestLab({ mode: 'solo' }) });
  await openSection('Strains');
  await pressButton('New strain');
  await fillField('Name', 'casper');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: DISCARD_TITLE })).toBeOnTheScreen();
});
