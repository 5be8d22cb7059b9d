import { renderApp } from '@tankside/dev/testing';
import { openTank, pickDate, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

/** Few machines are in this time zone. There it is 17:45 at `now`. */
const LAB_OPTIONS = { mode: 'solo', timeZone: 'Asia/Kathmandu', now: '2027-01-08T12:00:00.000Z' };

it.each(['08:15', '17:30'])("reads the picked time %s in the lab's time zone", async (time) => {
  const lab = new TestLab(LAB_OPTIONS);
  const { tank } = lab.addStockedTank();
  await renderApp({ lab });
  await openTank(tank.labelCode);
  await pressButton('Log death');

  await pickDate('When', `2027-01-08T${time}`);

  expect(screen.getByRole('button', { name: `When: Today ${time}` })).toBeOnTheScreen();
});
