import type { Command } from '@tankside/domain/commands';
import type { User } from '@tankside/domain/model';
import { act, waitFor } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';

/** Runs `command` on the server, as another device would, and waits until the app has pulled it. */
export async function syncRemoteCommand<Input>(
  { server }: RenderedApp,
  command: Command<Input, string, unknown>,
  input: Input,
  user: User,
): Promise<void> {
  const countPulls = () => server.requests.filter(({ path }) => path === '/sync/pull').length;
  const pullCount = countPulls();
  await act(async () => server.runCommand(command, input, user));
  // The app starts its next pull after it has applied the one that was waiting.
  await waitFor(() => expect(countPulls()).toBeGreaterThan(pullCount));
}
