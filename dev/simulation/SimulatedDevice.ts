import type { Command } from '@tankside/domain/commands';
import type { User } from '@tankside/domain/model';
import type { ChangeSet } from '@tankside/domain/sync';

import { runCommand, selectSessionStatus, signIn } from '@/store';

import type { SeededRandom } from '../demoLab/SeededRandom';
import { TEST_PASSWORD } from '../labSeed';
import { startTestDevice, type TestDevice } from '../testing/device';
import { FaultyLink } from './FaultyLink';
import type { SimulatedServer } from './servers';

/** Saves `command` on `device`. Resolves to the change sets that the device acknowledged, if any. */
export async function saveCommand<Input>(
  device: TestDevice,
  command: Command<Input, string, unknown>,
  input: Input,
): Promise<ChangeSet[]> {
  const reportingCommand: Command<Input, string, ChangeSet[]> = (...parameters) => {
    const result = command(...parameters);
    return result.ok ? { ...result, value: result.changeSets } : result;
  };
  const result = await device.dispatch(runCommand(reportingCommand, input));
  return result.ok ? result.value : [];
}

/** The real app with a connection, a clock and a disk that can fail. */
export class SimulatedDevice {
  private constructor(
    readonly app: TestDevice,
    readonly link: FaultyLink,
    readonly clock: { skewMs: number },
    private readonly serverAddress: string,
  ) {}

  static async start(server: SimulatedServer, random: SeededRandom): Promise<SimulatedDevice> {
    const link = new FaultyLink(server.httpAdapter);
    const clock = { skewMs: 0 };
    const app = await startTestDevice({
      adapters: {
        httpAdapter: link.httpAdapter,
        generateId: () => random.generateId(),
        getTimestamp: () => new Date(server.getTime() + clock.skewMs).toISOString(),
      },
    });
    return new SimulatedDevice(app, link, clock, server.url);
  }

  get isReady(): boolean {
    return this.app.select(selectSessionStatus) === 'ready';
  }

  /** A fault can make it fail. It does not wait for the sync that follows. */
  async attemptSignIn({ email }: User): Promise<void> {
    const { serverAddress } = this;
    await this.app.dispatch(signIn({ serverAddress, email, password: TEST_PASSWORD }));
  }

  /** Ends the app without another write, and starts it again. */
  async crashAndRestart(): Promise<void> {
    this.app.adapters.storage.failWrites();
    this.app.adapters.secureStorage.failWrites();
    await this.app.stop();
    this.clearStorageFailures();
    await this.app.restart();
  }

  clearStorageFailures(): void {
    this.app.adapters.storage.clearFailures();
    this.app.adapters.secureStorage.clearFailures();
  }
}
