import { expect, test } from './fixtures';
import { startSoloRack } from './soloActions';
import { getButton } from './userActions';

test('a rack is still there after a restart', async ({ page, openApp }) => {
  const emptySlots = getButton(page, /^Empty slot /);
  await openApp();
  await startSoloRack(page, 3, 5);
  await emptySlots.first().waitFor();

  await openApp();

  await expect(emptySlots).toHaveCount(15);
});
