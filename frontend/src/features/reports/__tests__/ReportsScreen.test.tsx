import { renderApp } from '@tankside/dev/testing';
import { chooseRadio, fillField, openSection, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

async function renderReports(size = 'phone') {
  const lab = new TestLab();
  lab.addStockedTank({ strainName: 'casper', count: 8 });
  lab.addStockedTank({ strainName: 'nacre', count: 12, ownerId: lab.otherMember.id });
  const { adapters } = await renderApp({ lab, size });
  await openSection('Reports');
  return adapters;
}

it('totals only the fish of the chosen owner', async () => {
  await renderReports();

  await pressButton('Owner');
  await pressButton('Researcher Two');

  expect(screen.getByText('12 fish')).toBeOnTheScreen();
});

it('keeps the filters when the report type changes', async () => {
  await renderReports();
  await fillField('Age from', '90');

  await chooseRadio('Strain');

  expect(screen.getByText('20 fish, aged 90 days or more')).toBeOnTheScreen();
});

it('exports the CSV in the order shown', async () => {
  const { fileExchange } = await renderReports('tablet');
  await pressButton('Sort by Fish');
  await pressButton('Fish, sorted ascending');

  await pressButton('Export CSV');

  await waitFor(() => expect(fileExchange.sharedFiles[0]?.content).toMatch(/nacre.*casper/s));
});

it('offers no export for a reversed age range', async () => {
  await renderReports();

  await fillField('Age from', '120');
  await fillField('Age to', '30');

  expect(screen.getByText('Less than Age from')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

it('clears filters that match nothing', async () => {
  await renderReports();
  await fillField('Age to', '5');

  await pressButton('Clear filters');

  expect(screen.getByRole('heading', { name: '2 tanks' })).toBeOnTheScreen();
});

it('opens the tank of a row', async () => {
  await renderReports();

  await pressButton('nacre');

  expect(await screen.findByRole('heading', { name: 'Tank A2' })).toBeOnTheScreen();
});

it('retries a failed export', async () => {
  const { printer, fileExchange } = await renderReports();
  jest.spyOn(printer, 'renderPdf').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Export PDF');

  await pressButton('Try again');

  await waitFor(() => expect(fileExchange.sharedFiles).toHaveLength(1));
});
