import { renderApp, setOnline } from '@tankside/dev/testing';
import { fillField, openSection, openTank, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { SAVE_ERROR_MESSAGES } from '@/components/form';

const announceMock = Platform.select({
  ios: AccessibilityInfo.announceForAccessibilityWithOptions,
  android: AccessibilityInfo.announceForAccessibility,
});

beforeEach(() => announceMock.mockClear());

function listAnnouncements(): string[] {
  return announceMock.mock.calls.map(([message]) => message);
}

async function openDeathForm() {
  const lab = new TestLab({ mode: 'solo' });
  const { tank } = lab.addStockedTank({ count: 10 });
  const app = await renderApp({ lab });
  await openTank(tank.labelCode);
  await pressButton('Log death');
  return app;
}

it('announces the title of a sheet that opens', async () => {
  await openDeathForm();

  expect(listAnnouncements().at(-1)).toBe('Log death');
});

it("announces a field's error with its label", async () => {
  await openDeathForm();
  await fillField('Number of fish', '12');

  await pressButton('Save');

  expect(listAnnouncements()).toContain('Number of fish: Count exceeds fish in tank');
});

it('gives an invalid field its error as a hint', async () => {
  await openDeathForm();
  await fillField('Number of fish', '');

  await pressButton('Save');

  expect(screen.getByLabelText('Number of fish')).toHaveProp('accessibilityHint', 'Required');
});

it('announces a submission that fails with the same error again', async () => {
  await openDeathForm();
  await fillField('Number of fish', '');
  await pressButton('Save');
  announceMock.mockClear();

  await pressButton('Save');

  expect(listAnnouncements()).toContain('Check the form');
});

it('announces the notice of a failed save', async () => {
  const { adapters } = await openDeathForm();
  adapters.storage.failWrites();

  await pressButton('Save');

  expect(listAnnouncements()).toContain(SAVE_ERROR_MESSAGES.storageFailed);
});

it('announces the count that a stepper button sets', async () => {
  await openDeathForm();

  await pressButton('Increase number of fish');

  expect(listAnnouncements().at(-1)).toBe('2');
});

it('announces a snackbar', async () => {
  await openDeathForm();

  await pressButton('Save');

  expect(listAnnouncements()).toContainEqual(expect.stringContaining('1 death logged'));
});

it('announces the offline banner once, on however many screens it shows', async () => {
  const bannerText = 'Offline – you can keep working';
  await setOnline(await renderApp({ lab: new TestLab() }), false);
  await screen.findByText(bannerText);

  await openSection('Stocks');

  expect(listAnnouncements().filter((message) => message === bannerText)).toHaveLength(1);
});
