import { renderApp } from '@tankside/dev/testing';
import { openSection, pressButton } from '@tankside/dev/userActions';
import { addPendingImport, TestLab } from '@tankside/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

it('acceptance 8: a protocol with 950 of 1,000 fish used shows 95% with a warning', async () => {
  const lab = new TestLab();
  const protocol = lab.insertRecord('protocol', {
    title: 'Vascular development',
    kind: 'animalProtocol',
    approvedFishLimit: 1000,
  });
  lab.addStockedTank({ protocolId: protocol.id, count: 950 });
  await renderApp({ lab });

  await openSection('Animal care');

  expect(await screen.findByText('95%')).toBeOnTheScreen();
  expect(screen.getByText('Near limit')).toBeOnTheScreen();
});

it('acceptance 11: completing a pending import of 50 fish creates an imported stock of 50', async () => {
  const lab = new TestLab();
  lab.addRack();
  addPendingImport(lab, { count: 50 });
  const { server } = await renderApp({ lab, user: lab.manager });
  await openSection('Transfers');
  await pressButton('Stock Centre');

  await pressButton('Mark as received');
  await pressButton('Complete import');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.state.stock.getAll()).toMatchObject([{ origin: 'imported', currentCount: 50 }]),
  );
});
