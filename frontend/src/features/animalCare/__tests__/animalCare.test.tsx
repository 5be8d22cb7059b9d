import { renderApp } from '@tankside/dev/testing';
import { chooseRadio, openSection, pressButton, pressLink } from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { recountFish } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** 100 fish used: 5 euthanized last June, and 2 found dead today. */
function createLabFixture({ mode = 'server', validUntil = null } = {}) {
  const lab = new TestLab({ mode });
  const protocol = lab.insertRecord('protocol', {
    title: 'Colony',
    kind: 'animalProtocol',
    approvedFishLimit: 1000,
    validUntil,
  });
  const tankId = lab.addStockedTank({ protocolId: protocol.id, count: 100, ageDays: 400 }).tank.id;
  lab.runCommand(logDeath, {
    tankId,
    count: 5,
    cause: 'euthanized',
    at: '2026-06-01T12:00:00.000Z',
  });
  lab.runCommand(logDeath, { tankId, count: 2 });
  return { lab, tankId };
}

async function openAnimalCare(lab) {
  const app = await renderApp({ lab });
  await openSection('Animal care');
  return app;
}

function countStatsRequests(server) {
  return server.requests.filter(({ path }) => path === '/stats/protocols').length;
}

it('asks the server again after a pull', async () => {
  const { lab, tankId } = createLabFixture();
  const { server } = await openAnimalCare(lab);
  await screen.findByText('7 deaths this period');
  const requestCount = countStatsRequests(server);

  await act(async () => server.runCommand(logDeath, { tankId, count: 3 }, lab.member));

  expect(await screen.findByText('10 deaths this period')).toBeOnTheScreen();
  expect(countStatsRequests(server)).toBeGreaterThan(requestCount);
});

it('labels each cause of death on a phone with large text', async () => {
  await openAnimalCare(createLabFixture().lab);

  await act(async () =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }),
  );

  expect(await screen.findByText('5 euthanized')).toBeOnTheScreen();
});

it('counts the older deaths of a solo lab', async () => {
  await openAnimalCare(createLabFixture({ mode: 'solo' }).lab);

  expect(await screen.findByText('7 deaths this period')).toBeOnTheScreen();
});

it('computes the figures on the device if the request fails', async () => {
  const { server } = await renderApp({ lab: createLabFixture().lab });
  server.failNextRequest('serverError', '/stats/protocols');

  await openSection('Animal care');

  expect(await screen.findByText('7 deaths this period')).toBeOnTheScreen();
});

it('includes a change that the server does not have yet', async () => {
  const { server } = await openAnimalCare(createLabFixture().lab);
  await pressLink('7 deaths this period');
  server.failNextRequest('unreachable', '/sync/push');

  await pressButton('2 deaths');
  await pressButton('Void this entry');
  await pressButton('Void entry');
  await pressButton('Back');

  expect(await screen.findByText('5 deaths this period')).toBeOnTheScreen();
});

it('says when it last synced while offline', async () => {
  const { server } = await openAnimalCare(createLabFixture().lab);

  await act(async () => server.setFailure('unreachable'));

  expect(await screen.findByText(/^Last sync: Today 12:00/)).toBeOnTheScreen();
});

it('counts only the deaths of the chosen period', async () => {
  await openAnimalCare(createLabFixture().lab);

  await chooseRadio('30 days');

  expect(await screen.findByText('2 deaths this period')).toBeOnTheScreen();
});

it('opens the deaths of one cause', async () => {
  await openAnimalCare(createLabFixture().lab);

  await pressLink('Colony, Euthanized: 5');

  expect(await screen.findByRole('button', { name: '5 deaths' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '2 deaths' })).toBeNull();
});

it('opens the recounts behind the net difference', async () => {
  const { lab, tankId } = createLabFixture();
  lab.runCommand(recountFish, { tankId, count: 90 });
  await openAnimalCare(lab);

  await pressLink('−3 by recount');

  expect(await screen.findByText('Recounted 90 fish')).toBeOnTheScreen();
});

it('opens the stocks behind the usage with their starting counts', async () => {
  await openAnimalCare(createLabFixture().lab);

  await pressLink('100 of 1,000 fish used');

  expect(await screen.findByRole('button', { name: 'AB' })).toHaveTextContent(/100 fish/);
});

it('lists the live stocks without a protocol', async () => {
  const { lab } = createLabFixture();
  lab.addStockedTank({ strainName: 'nacre', count: 14 });
  await openAnimalCare(lab);

  await pressButton('See stocks');

  expect(await screen.findByText('14 fish in 1 stock')).toBeOnTheScreen();
});

it('says that an expired protocol blocks spawns', async () => {
  await openAnimalCare(createLabFixture({ validUntil: '2027-01-07' }).lab);

  expect(await screen.findByText('Expired · spawns blocked')).toBeOnTheScreen();
});

it('exports the report of the chosen period', async () => {
  const { adapters } = await openAnimalCare(createLabFixture().lab);
  await chooseRadio('30 days');

  await pressButton('Export report');
  await pressButton('Export CSV');

  await waitFor(() => expect(adapters.fileExchange.sharedFiles).toHaveLength(1));
  expect(adapters.fileExchange.sharedFiles[0].content.split('\r\n')).toEqual(
    expect.arrayContaining(['Colony,,1000,100,10,93,Within limit', 'Colony,2,0,0,2,0']),
  );
});

it('states the last sync on a PDF that is made offline', async () => {
  const { server, adapters } = await openAnimalCare(createLabFixture().lab);
  const renderPdf = jest.spyOn(adapters.printer, 'renderPdf');
  await act(async () => server.setFailure('unreachable'));
  await screen.findByText(/^Last sync/);

  await pressButton('Export report');
  await pressButton('Export PDF');

  await waitFor(() => expect(renderPdf).toHaveBeenCalled());
  expect(renderPdf.mock.calls[0][0].html).toContain('last sync: <strong>8 Jan 2027 12:00<');
});

describe('with many protocols', () => {
  function addProtocol(lab, title, { usedCount, validUntil = null }) {
    const fields = { title, kind: 'animalProtocol', approvedFishLimit: 100, validUntil };
    return lab.addStockedTank({
      protocolId: lab.insertRecord('protocol', fields).id,
      count: usedCount,
    });
  }

  async function openEightProtocols(usedCount) {
    const lab = new TestLab();
    [...'ABCDEFGH'].forEach((title) => addProtocol(lab, title, { usedCount }));
    await openAnimalCare(lab);
  }

  const findCards = () => screen.findAllByLabelText(/^Usage of/);

  it('shows six cards until all are asked for', async () => {
    await openEightProtocols(10);
    expect(await findCards()).toHaveLength(6);

    await pressButton('Show all 8 protocols');

    expect(await findCards()).toHaveLength(8);
  });

  it('hides no protocol that has a warning', async () => {
    await openEightProtocols(90);

    expect(await findCards()).toHaveLength(8);
  });

  it('lists an expired protocol first if it has live fish, and last if it has none', async () => {
    const lab = new TestLab();
    const validUntil = lab.getDate(-1);
    const { tank } = addProtocol(lab, 'Finished', { usedCount: 100, validUntil });
    lab.runCommand(logDeath, { tankId: tank.id, count: 100 });
    addProtocol(lab, 'Current', { usedCount: 50 });
    addProtocol(lab, 'Lapsed', { usedCount: 10, validUntil });

    await openAnimalCare(lab);

    expect((await findCards()).map((card) => card.props['aria-label'])).toEqual([
      'Usage of Lapsed',
      'Usage of Current',
      'Usage of Finished',
    ]);
  });
});
