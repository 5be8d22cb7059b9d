import { renderApp } from '@tankside/dev/testing';
import { chooseRadio, fillField, openSection, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

it('acceptance 9: the Stock report for 30–120 days lists only the 100-day stock, and exports a PDF', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStockedTank({ code: 'AGE-10', ageDays: 10 });
  lab.addStockedTank({ code: 'AGE-100', ageDays: 100 });
  const { adapters } = await renderApp({ lab, size: 'tablet' });
  await openSection('Reports');

  await chooseRadio('Stock');
  await fillField('Age from', '30');
  await fillField('Age to', '120');

  expect(screen.getByRole('button', { name: 'AGE-100' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'AGE-10' })).toBeNull();

  await pressButton('Export PDF');

  const { sharedFiles } = adapters.fileExchange;
  await waitFor(() =>
    expect(sharedFiles).toMatchObject([
      { name: 'Stock report 2027-01-08.pdf', mimeType: 'application/pdf' },
    ]),
  );
  expect(new TextDecoder().decode(sharedFiles[0].content).match(/AGE-\d+/g)).toEqual(['AGE-100']);
});
