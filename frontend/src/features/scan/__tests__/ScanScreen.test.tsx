import { createTestScanner } from '@tankside/dev/testAdapters';
import { renderApp, setOnline } from '@tankside/dev/testing';
import { openSection, openTank, pressButton } from '@tankside/dev/userActions';
import { retireTank } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function renderScanScreen(scanner = createTestScanner()) {
  const lab = new TestLab({ mode: 'solo' });
  lab.addTank({ labelCode: 'T-0001' });
  lab.runCommand(retireTank, { tankId: lab.addTank({ labelCode: 'OLD-1', volumeL: 8 }).id });
  const { adapters } = await renderApp({ lab, adapters: { scanner } });
  await openSection('Scan');
  await screen.findByText(/Point the camera|Camera access is off/);
  return adapters;
}

it('stops the camera while Tank Detail is open', async () => {
  const { scanner } = await renderScanScreen();

  scanner.emitScan('T-0001');

  await screen.findByRole('heading', { name: 'Tank A1' });
  expect(scanner.isCameraActive).toBe(false);
});

it('gives haptic feedback for a match', async () => {
  const { scanner, haptics } = await renderScanScreen();

  scanner.emitScan('T-0001');

  expect(haptics.playedFeedback).toEqual(['success']);
});

it('ignores a label that is still in view when the camera starts again', async () => {
  const { scanner } = await renderScanScreen();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
  scanner.emitScan('T-0001');
  await screen.findByRole('heading', { name: 'Tank A1' });
  nowSpy.mockReturnValue(2_000_000);
  await pressButton('Back');

  scanner.emitScan('T-0001');
  nowSpy.mockRestore();

  expect(screen.getByRole('heading', { name: 'Scan' })).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  const { scanner } = await renderScanScreen();

  await pressButton('Turn torch on');

  expect(scanner.isTorchOn).toBe(true);
});

it('opens the tank that a Bluetooth scanner types and submits', async () => {
  await renderScanScreen();

  await fireEventAsync(screen.getByLabelText('Tank ID'), 'submitEditing', {
    nativeEvent: { text: 't-0001\r' },
  });

  expect(await screen.findByRole('heading', { name: 'Tank A1' })).toBeOnTheScreen();
});

it('assigns an unknown label to an empty slot', async () => {
  const { scanner } = await renderScanScreen();
  scanner.emitScan('NEW-42');
  await screen.findByRole('heading', { name: 'Label not in this lab' });

  await pressButton('Assign to an empty slot');
  await pressButton('Empty slot C5');
  await pressButton('Create tank');

  expect(await screen.findByText('Rack 1 · NEW-42 · 3.5 L')).toBeOnTheScreen();
});

it('reuses a retired tank in an empty slot', async () => {
  const { scanner } = await renderScanScreen();
  scanner.emitScan('OLD-1');
  await screen.findByRole('heading', { name: 'This tank is retired' });

  await pressButton('Reuse in an empty slot');
  await pressButton('Empty slot B1');
  await pressButton('Create tank');

  expect(await screen.findByRole('heading', { name: 'Tank B1' })).toBeOnTheScreen();
});

it('keeps the volume of a retired tank that is reused', async () => {
  const { scanner } = await renderScanScreen();
  scanner.emitScan('OLD-1');

  await pressButton('Reuse in an empty slot');
  await pressButton('Empty slot B1');

  expect(await screen.findByLabelText('Volume')).toHaveDisplayValue('8');
});

it('says offline that an unknown label may not have synced yet', async () => {
  const app = await renderApp({ lab: new TestLab() });
  await openTank('NEW-42');

  await setOnline(app, false);

  expect(await screen.findByText(/This device is offline/)).toBeOnTheScreen();
});

it('does not offer a slot for a code that is too long for a label', async () => {
  const { scanner } = await renderScanScreen();

  scanner.emitScan(`https://example.org/${'x'.repeat(80)}`);

  expect(await screen.findByText('This code cannot be used as a tank label.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign to an empty slot' })).toBeNull();
});

it('opens the system settings when the permission is blocked', async () => {
  const { scanner } = await renderScanScreen(createTestScanner('blocked'));

  await pressButton('Open settings');

  expect(scanner.openSettingsCount).toBe(1);
});

it('says so when the camera does not start', async () => {
  const { scanner } = await renderScanScreen();

  scanner.emitError();

  expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
});
