import { renderApp } from '@tankside/dev/testing';
import { openTank, pressButton } from '@tankside/dev/userActions';
import { HISTORY_PAGE_SIZE } from '@tankside/domain/api';
import { relabelTank } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

const RELABEL_TEXT = 'Label: from OLD-1 to NEW-1';

function createRelabelledTankFixture({ mode = 'server', relabelCount = 1 } = {}) {
  const lab = new TestLab({ mode });
  const { tank, stock } = lab.addStockedTank();
  lab.runCommand(relabelTank, { tankId: tank.id, labelCode: 'OLD-1' });
  lab.advanceClock(30);
  for (let index = 1; index <= relabelCount; index += 1) {
    lab.runCommand(relabelTank, { tankId: tank.id, labelCode: `NEW-${index}` }, lab.otherMember);
  }
  return { lab, stock };
}

async function openTankHistory(labelCode = 'NEW-1') {
  await openTank(labelCode);
  await pressButton(/^More/);
  await pressButton('Change history');
}

it('shows who changed which field, from what, to what and when', async () => {
  await renderApp(createRelabelledTankFixture());

  await openTankHistory();

  expect(await screen.findByLabelText(RELABEL_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Researcher Two')).toBeOnTheScreen();
  expect(screen.getByText('Today 12:30')).toBeOnTheScreen();
});

it('shows names and words in place of IDs and enum values', async () => {
  const { lab, stock } = createRelabelledTankFixture();
  await renderApp({ lab });

  await openTankHistory();

  expect(await screen.findByLabelText(`Stock: from None to ${stock.code}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('State: from Empty to Active')).toBeOnTheScreen();
});

it('shows the history of a solo lab without a request', async () => {
  const { server } = await renderApp(createRelabelledTankFixture({ mode: 'solo' }));

  await openTankHistory();

  expect(await screen.findByLabelText(RELABEL_TEXT)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('says that it needs the server while offline, and loads once back online', async () => {
  const { server, adapters } = await renderApp(createRelabelledTankFixture());
  server.setFailure('unreachable');

  await openTankHistory();
  expect(await screen.findByText('Change history needs the server')).toBeOnTheScreen();

  server.setFailure(null);
  await act(async () => adapters.network.setConnected(true));
  expect(await screen.findByLabelText(RELABEL_TEXT)).toBeOnTheScreen();
});

it('can be tried again after a server error', async () => {
  const { server } = await renderApp(createRelabelledTankFixture());
  const [tank] = server.state.tank.getAll();
  server.failNextRequest('serverError', `/history/tank/${tank.id}`);
  await openTankHistory();

  await pressButton('Try again');

  expect(await screen.findByLabelText(RELABEL_TEXT)).toBeOnTheScreen();
});

it.each(['server', 'solo'])('offers older changes until the last page in %s mode', async (mode) => {
  await renderApp(createRelabelledTankFixture({ mode, relabelCount: HISTORY_PAGE_SIZE }));
  await openTankHistory('NEW-50');

  await pressButton('Show older changes');

  await waitFor(() => expect(screen.queryByText('Show older changes')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Label: from NEW-49 to NEW-50')).toBeOnTheScreen();
});
