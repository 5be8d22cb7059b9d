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
  return renderHook(useValue, { wrapper }).result;
}

async function renderForm(save) {
  const { device } = await createSoloFixture();
  const schema = z.object({ name: z.string() });
  return renderAppHook(device, () =>
    useSaveForm({
      schema,
      defaultValues: { name: '' },
      save,
      errorMessages: {},
      onSaved: jest.fn(),
    }),
  );
}

it('saves a form once if it is submitted twice in one frame', async () => {
  const save = jest.fn().mockResolvedValue({ ok: true });
  const form = await renderForm(save);

  await act(async () => {
    form.current.submit();
    form.current.submit();
  });

  expect(save).toHaveBeenCalledTimes(1);
});

it('shows why a save failed until a value changes', async () => {
  const form = await renderForm(async () => ({ ok: false, errorCode: 'invalidEntry' }));
  await act(async () => form.current.submit());
  expect(form.current.saveError).toBe('One of the values is not valid.');

  await act(async () => form.current.setValue('name', 'casper'));

  expect(form.current.saveError).toBeUndefined();
});

it('runs a command once if its action is started twice in one frame', async () => {
  const { device, stock, death } = await createSoloFixture();
  const runAction = renderAppHook(device, useCommandAction).current;

  await act(() => Promise.all([runAction(logDeath, death, {}), runAction(logDeath, death, {})]));

  expect(device.state.stock.get(stock.id).currentCount).toBe(9);
});
