import { setTimeout } from 'node:timers/promises';

import { mapPipelined } from '../mapPipelined';

it('starts an item before the previous one has finished', async () => {
  let finishFirstItem;
  const firstResult = new Promise((resolve) => (finishFirstItem = resolve));

  const results = await mapPipelined([0, 1], async (index) => {
    if (index === 0) return firstResult;
    finishFirstItem('first');
    return 'second';
  });

  expect(results).toEqual(['first', 'second']);
});

it('rejects with the error of the first item that fails', async () => {
  const results = mapPipelined([0, 1, 2], async (index) => {
    if (index > 0) throw new Error(`item ${index} failed`);
    await setTimeout(5);
  });

  await expect(results).rejects.toThrow('item 1 failed');
});
