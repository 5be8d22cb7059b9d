import { forEachInBatches, mapInBatches } from '..';

const NUMBERS = Array.from({ length: 101 }, (_, index) => index);

it('maps every item, in order', async () => {
  expect(await mapInBatches(NUMBERS, String)).toEqual(NUMBERS.map(String));
});

it('visits no more items after the checkpoint rejects', async () => {
  const visitItem = jest.fn();
  const checkpoint = () => Promise.reject(new Error('aborted'));

  await expect(forEachInBatches(NUMBERS, visitItem, checkpoint)).rejects.toThrow('aborted');

  expect(visitItem.mock.calls.length).toBeLessThan(NUMBERS.length);
});
