import { renderApp } from '@tankside/dev/testing';
import { fillField, openPicker, openSection, pressButton } from '@tankside/dev/userActions';
import { createExperimentFixture, TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

async function renderExperiments() {
  await renderApp({ lab: createExperimentFixture({ mode: 'solo' }).lab });
  await openSection('Experiments');
}

it('creates an experiment with a protocol and a stock', async () => {
  await renderExperiments();
  await pressButton('New experiment');

  await fillField('Title', 'Heart rate');
  await openPicker('Protocol');
  await pressButton('AUP-7');
  await pressButton('Link a stock');
  await pressButton('casper');
  await pressButton('Save');

  await pressButton('Heart rate');
  expect(await screen.findByRole('link', { name: 'Protocol: AUP-7' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /CAS-1/ })).toBeOnTheScreen();
});

it('requires a title and a protocol', async () => {
  await renderExperiments();
  await pressButton('New experiment');

  await pressButton('Save');

  expect(await screen.findAllByText('Required')).toHaveLength(2);
});

it('removes a stock from an experiment', async () => {
  await renderExperiments();
  await pressButton('Fin regrowth');
  await pressButton('Edit');

  await pressButton(/^Remove casper/);
  await pressButton('Save');

  expect(await screen.findByText('No stocks yet.')).toBeOnTheScreen();
});

it('undoes the deletion of an experiment', async () => {
  await renderExperiments();
  await pressButton('Fin regrowth');
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
  await screen.findByText('No experiments yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Fin regrowth' })).toBeOnTheScreen();
});

it('shows the experiment of another member read-only', async () => {
  const { lab } = createExperimentFixture();
  await renderApp({ lab, user: lab.otherMember, size: 'tablet' });

  await openSection('Experiments');

  expect(await screen.findByText(/^Only Researcher One or a manager/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('tells a solo user without a protocol where to add one', async () => {
  await renderApp({ lab: new TestLab({ mode: 'solo' }) });
  await openSection('Experiments');
  await pressButton('New experiment');

  await openPicker('Protocol');

  expect(await screen.findByText(/^Add an animal protocol under/)).toBeOnTheScreen();
});

it("does not repeat a protocol's title in its own list of experiments", async () => {
  await renderApp({ lab: createExperimentFixture({ mode: 'solo' }).lab });
  await openSection('Protocols & SOPs');

  await pressButton(/AUP-7/);

  const row = await screen.findByRole('button', { name: 'Fin regrowth' });
  expect(row).not.toHaveTextContent(/AUP-7/);
});
