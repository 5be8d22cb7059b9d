import { createTestAdapters } from '@tankside/dev/testAdapters';
import { renderApp, setOnline, signInAs } from '@tankside/dev/testing';
import { openTank, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

it('acceptance 10: a sickness logged offline is pending, and shows on a second tablet after reconnecting', async () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank();
  const firstApp = await renderApp({ lab, user: lab.member, size: 'tablet' });
  const firstTablet = screen;
  await openTank(tank.labelCode);
  await setOnline(firstApp, false);

  await pressButton('Log sickness');
  await pressButton('Save');

  expect(await firstTablet.findByText('Offline – 1 change pending')).toBeOnTheScreen();

  await setOnline(firstApp, true);
  await waitFor(() => expect(firstTablet.queryByText(/^Offline –/)).toBeNull());
  const { httpAdapter } = firstApp.adapters;
  const secondTablet = await renderAsync(<App adapters={createTestAdapters({ httpAdapter })} />);
  await signInAs(lab.manager);
  await openTank(tank.labelCode);

  expect(await secondTablet.findByRole('button', { name: '1 sick' })).toBeOnTheScreen();
});
