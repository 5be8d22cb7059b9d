import { measureFrame } from '@tankside/dev/nativeLayout';
import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ActionButton, ConfirmDialog, Sheet, Typography } from '..';

const SENTENCE = 'The records are replaced. ';

function RestoreDialog({ message }) {
  return (
    <ConfirmDialog title="Restore?" message={message} confirmLabel="Restore" onAnswer={jest.fn()} />
  );
}

function RestoreSheet({ message }) {
  const footer = <ActionButton label="Restore" onPress={jest.fn()} />;
  return (
    <Sheet title="Restore?" footer={footer} onClose={jest.fn()}>
      <Typography>{message}</Typography>
    </Sheet>
  );
}

describe.each([
  ['ConfirmDialog', RestoreDialog],
  ['Sheet', RestoreSheet],
])('%s', (_name, Overlay) => {
  /** Returns the top of the title and the bottom of the button. */
  async function measureContent(message: string) {
    await renderAsync(<Overlay message={message} />, { wrapper: PaperProvider });
    const title = await measureFrame(await screen.findByRole('heading'));
    const button = await measureFrame(screen.getByRole('button', { name: 'Restore' }));
    return { top: title.y, bottom: button.y + button.height };
  }

  it('is only as tall as a short text needs', async () => {
    const { top, bottom } = await measureContent(SENTENCE);

    expect(bottom - top).toBeLessThan(200);
  });

  it('keeps its title and its button in the window around a long text', async () => {
    const { top, bottom } = await measureContent(SENTENCE.repeat(100));

    expect(top).toBeGreaterThan(0);
    expect(bottom).toBeLessThan(Dimensions.get('window').height);
  });
});
