import { createTestAdapters } from '@tankside/dev/testAdapters';
import { logDeath } from '@tankside/domain/health';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { z } from 'zod';

import { FeedbackProvider } from '@/components/ui';
import { AdaptersContext } from '@/device';
import { createSoloFixture } from '@/store/__tests__/fixtures';

import { useCommandAction, useSaveForm } from '..';

function renderAppHook(device, useValue) {
  const adapters = createTestAdapters();
  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <Provider store={device.store}>
        <FeedbackProvider>{children}</FeedbackProvider>
      </Provider>
    </AdaptersContext>
  );
  return renderHook(useValue, { wrapper }).result.current;
}

it('saves a form once if it is submitted twice in one frame', async () => {
  const { device } = await createSoloFixture();
  const save = jest.fn().mockResolvedValue({ ok: true });
  const form = renderAppHook(device, () =>
    useSaveForm({ schema: z.object({}), defaultValues: {}, save, onSaved: jest.fn() }),
  );

  await act(async () => {
    form.submit();
    form.submit();
  });

  expect(save).toHaveBeenCalledTimes(1);
});

it('runs a command once if its action is started twice in one frame', async () => {
  const { device, stock, death } = await createSoloFixture();
  const runAction = renderAppHook(device, useCommandAction);

  await act(() => Promise.all([runAction(logDeath, death, {}), runAction(logDeath, death, {})]));

  expect(device.state.stock.get(stock.id).currentCount).toBe(9);
});
