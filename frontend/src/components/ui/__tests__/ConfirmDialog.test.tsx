import { measureFrame } from '@tankside/dev/nativeLayout';
import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ConfirmDialog } from '..';

it('keeps its buttons in the window when the text is taller than the window', async () => {
  const message = 'The records on this device are replaced. '.repeat(60);
  await renderAsync(
    <PaperProvider>
      <ConfirmDialog
        title="Restore?"
        message={message}
        confirmLabel="Restore"
        onAnswer={jest.fn()}
      />
    </PaperProvider>,
  );

  const { y, height } = await measureFrame(await screen.findByRole('button', { name: 'Restore' }));

  expect(y + height).toBeLessThan(Dimensions.get('window').height);
});
