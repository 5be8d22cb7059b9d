import { renderApp } from '@tankside/dev/testing';
import { openTank } from '@tankside/dev/userActions';
import { logSickness } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

it('shows a year-old event of a tank without a read at the tap', async () => {
  const lab = new TestLab({ mode: 'solo', now: '2026-01-08T12:00:00.000Z' });
  const { tank } = lab.addStockedTank();
  lab.runCommand(logSickness, { tankId: tank.id, count: 1, sign: 'Lethargy' });
  lab.now = '2027-01-08T12:00:00.000Z';
  const { adapters } = await renderApp({ lab });
  adapters.storage.failReads();

  await openTank(tank.labelCode);

  expect(await screen.findByText(/Lethargy/)).toBeOnTheScreen();
});
