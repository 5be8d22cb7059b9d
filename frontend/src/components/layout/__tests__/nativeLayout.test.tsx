import { measureFrame } from '@tankside/dev/nativeLayout';
import { renderApp } from '@tankside/dev/testing';
import { fillField, openSection, openTank, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

const TABLET_WIDTH = 1180;

async function renderStockedLab(size) {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank();
  await renderApp({ lab, size });
  return { tank };
}

function getSheet() {
  return screen.root.find(({ type, props }) => type === 'View' && props.role === 'dialog');
}

it('centres a sheet on a tablet', async () => {
  const { tank } = await renderStockedLab('tablet');
  await openTank(tank.labelCode);
  await pressButton('Log death');

  const frame = await measureFrame(getSheet());

  expect(frame).toMatchObject({ x: (TABLET_WIDTH - 480) / 2, width: 480 });
});

it('centres a confirmation dialog on a tablet', async () => {
  await renderStockedLab('tablet');
  await openSection('Strains');
  await pressButton('New strain');
  await fillField('Name', 'casper');
  await pressButton('Back');

  const frame = await measureFrame(await screen.findByLabelText('Discard your changes?'));

  expect(frame).toMatchObject({ x: (TABLET_WIDTH - 420) / 2, width: 420 });
});

it('keeps the top of a tall sheet inside a low window', async () => {
  await renderStockedLab('landscapePhone');
  await openSection('Settings');
  await pressButton('Time zone');

  const frame = await measureFrame(getSheet());

  expect(frame.y).toBeGreaterThanOrEqual(0);
});

it('gives a list the height of two rows in a low window', async () => {
  await renderStockedLab('landscapePhone');
  await openSection('Stocks');

  const frame = await measureFrame(screen.root.findAllByType('RCTScrollView').at(-1));

  expect(frame.height).toBeGreaterThan(2 * 64);
});

it('labels the header actions on a phone in landscape', async () => {
  await renderStockedLab('landscapePhone');

  await openSection('Daily round');

  expect(await screen.findByText('Scan a tank')).toBeOnTheScreen();
});

it('sizes a segment picker in a row by its labels', async () => {
  await renderStockedLab('tablet');
  await openSection('Protocols & SOPs');
  await pressButton('New document');

  const frame = await measureFrame(await screen.findByLabelText('Editor mode'));

  expect(frame.width).toBeLessThan(200);
});
