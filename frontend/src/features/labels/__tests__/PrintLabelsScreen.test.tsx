import { renderApp } from '@tankside/dev/testing';
import { chooseRadio, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

async function renderRackLabels() {
  const lab = new TestLab({ mode: 'solo' });
  lab.addTank({ labelCode: 'Bäck-1' });
  lab.addStockedTank({ strainName: 'casper', code: 'S1', birthDate: '2026-06-08' });
  const app = await renderApp({ lab });
  await pressButton('Print labels');
  return app;
}

it("previews a tank's code, strain, stock, birth date and owner", async () => {
  await renderRackLabels();

  await pressButton('Next label');

  expect(
    screen.getByRole('img', { name: 'Label T-0002, casper, Stock S1, Born 8 Jun 2026, Lab Admin' }),
  ).toBeOnTheScreen();
});

it('leaves lines to fill in on the label of an empty tank', async () => {
  await renderRackLabels();

  expect(
    await screen.findByRole('img', { name: /^Label Bäck-1, Stock _+, Born _+, Owner _+$/ }),
  ).toBeOnTheScreen();
});

it('prints from the tapped position', async () => {
  const { printer } = (await renderRackLabels()).adapters;

  await chooseRadio('Row 7, column 3');
  await pressButton('Print 2 labels');

  await waitFor(() =>
    expect(printer.printedDocuments[0]?.html.match(/<section>/g)).toHaveLength(2),
  );
});

it('starts at the first position after a change of format', async () => {
  await renderRackLabels();
  await chooseRadio('Row 7, column 3');

  await chooseRadio('Avery 5160 or 5520');

  expect(screen.getByRole('radio', { name: 'Row 1, column 1' })).toBeChecked();
});

it('shares the labels as a PDF', async () => {
  const { fileExchange } = (await renderRackLabels()).adapters;

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(fileExchange.sharedFiles).toMatchObject([{ name: 'Tank labels 2027-01-08.pdf' }]),
  );
});

it('names a code that Code128 cannot encode', async () => {
  await renderRackLabels();

  await chooseRadio('Code128');

  expect(
    screen.getByText(/1 label will not print\..*special characters: Bäck-1/),
  ).toBeOnTheScreen();
});

it('remembers the format after a restart', async () => {
  const { restartApp } = await renderRackLabels();
  await chooseRadio('Dymo 30252');

  await restartApp();
  await pressButton('Print labels');

  expect(await screen.findByRole('radio', { name: 'Dymo 30252' })).toBeChecked();
});
