import { renderApp } from '@tankside/dev/testing';
import {
  fillField,
  openPicker,
  openSection,
  pressButton,
  pressTab,
} from '@tankside/dev/userActions';
import { getProtocolUsage } from '@tankside/domain/protocols';
import { createCrossFixture } from '@tankside/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

/** The only fish on the protocol are the 10 females. */
async function setUpCrossInApp() {
  const { lab, protocol } = createCrossFixture();
  const { server } = await renderApp({ lab, user: lab.member });
  await openSection('Crosses');
  await pressButton('New cross');
  for (const labelCode of ['T-0001', 'T-0002']) {
    await fillField('Tank ID', labelCode);
    await pressButton('Use tank');
  }
  await pressButton('Set up cross');
  await pressButton('casper × AB');
  return { server, protocol };
}

it('acceptance 13: a cross with no eggs creates no stock and uses none of a protocol’s limit', async () => {
  const { server, protocol } = await setUpCrossInApp();

  await pressButton(/^No eggs:/);

  await waitFor(() => expect(server.state.cross.getAll()).toMatchObject([{ outcome: 'noEggs' }]));
  expect(server.state.stock.getAll()).toHaveLength(2);
  expect(getProtocolUsage(server.state, protocol).usedCount).toBe(10);
});

it('acceptance 13: a raised clutch becomes a stock with both parents', async () => {
  await setUpCrossInApp();
  await pressButton(/^Eggs:/);
  await fillField('Viable embryos', '150');
  await pressButton('Save');

  await pressButton(/^Raise clutch:/);
  await openPicker('Tank');
  await pressButton('Empty slot A3');
  await openPicker('Strain');
  await pressButton('casper');
  await pressButton('Create stock');
  await pressTab('Genealogy');

  expect(await screen.findByLabelText(/^This stock: casper, .*, 150 fish$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Female parent: casper, FEM-1, 10 fish')).toBeOnTheScreen();
  expect(screen.getByLabelText('Male parent: AB, MAL-1, 10 fish')).toBeOnTheScreen();
});
