import { startSlicedTask } from '../timeSlicing';

async function runTask(checkpoint) {
  await checkpoint();
  return 42;
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

it('reports the result of a task', async () => {
  const onResult = jest.fn();

  startSlicedTask(runTask, onResult);
  await flushPromises();

  expect(onResult).toHaveBeenCalledWith(42);
});

it('reports no result of a cancelled task', async () => {
  const onResult = jest.fn();
  const cancelTask = startSlicedTask(runTask, onResult);

  cancelTask();
  await flushPromises();

  expect(onResult).not.toHaveBeenCalled();
});
