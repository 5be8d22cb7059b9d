import type { Command } from '@tankside/domain/commands';
import type { User } from '@tankside/domain/model';
import { listEntries, type LabState } from '@tankside/domain/state';
import { generateTestId, type TestLab } from '@tankside/domain/testing';

import {
  createAppStore,
  replaceSoloLab,
  runCommand,
  selectLabState,
  signIn,
  startApp,
  stopApp,
  syncNow,
  type AppDispatch,
  type AppStore,
  type Result,
  type RootState,
  type ServiceAdapters,
} from '@/store';

import { createAxiosAdapter, TEST_PASSWORD, type MemoryServer } from '../../memoryServer';
import { MemoryFileStorage } from '../../testAdapters/MemoryFileStorage';
import { MemoryStorage } from '../../testAdapters/MemoryStorage';
import { TestNetwork } from '../../testAdapters/TestNetwork';

/** The in-memory server answers at any address. */
export const TEST_SERVER_ADDRESS = 'https://lab.example.org';

export interface TestDeviceAdapters extends ServiceAdapters {
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
  fileStorage: MemoryFileStorage;
  network: TestNetwork;
}

export interface TestDeviceOptions {
  /** Becomes the device's solo lab. */
  soloLab?: TestLab;
  /** Receives the device's requests. */
  server?: MemoryServer;
  /** Signs in to `server` and finishes the first sync. */
  user?: User;
  adapters?: Partial<TestDeviceAdapters>;
}

/** The app without its screens: the real store, storage and sync loop on in-memory adapters. */
export class TestDevice<Adapters extends ServiceAdapters = TestDeviceAdapters> {
  store: AppStore;

  constructor(readonly adapters: Adapters) {
    this.store = createAppStore(adapters);
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  /** The visible lab state. */
  get state(): LabState {
    return this.select(selectLabState);
  }

  select<Value>(selector: (state: RootState) => Value): Value {
    return selector(this.store.getState());
  }

  /** Throws if the save fails. */
  async runCommand<Input, Value>(
    command: Command<Input, string, Value>,
    input: Input,
  ): Promise<Value> {
    return unwrapResult(await this.dispatch(runCommand(command, input)));
  }

  /** Signs in and syncs once. Throws if the sign-in fails. */
  async signIn({ email }: Pick<User, 'email'>, serverAddress = TEST_SERVER_ADDRESS): Promise<void> {
    unwrapResult(await this.dispatch(signIn({ serverAddress, email, password: TEST_PASSWORD })));
    await this.syncNow();
  }

  syncNow(): Promise<void> {
    return this.dispatch(syncNow());
  }

  /** Starts a new store on the same storage. */
  async restart(): Promise<void> {
    await this.stop();
    this.store = createAppStore(this.adapters);
    await this.dispatch(startApp());
  }

  stop(): Promise<void> {
    return this.dispatch(stopApp());
  }
}

/** Starts a device. Its timers keep the process alive until `stop` is called. */
export async function startTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { soloLab, server, user, adapters } = options;
  const device = new TestDevice({
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    fileStorage: new MemoryFileStorage(),
    network: new TestNetwork(),
    generateId: generateTestId,
    httpAdapter: server && createAxiosAdapter(server),
    ...adapters,
  });
  await device.dispatch(startApp());

  if (soloLab) {
    const archive = {
      userId: soloLab.admin.id,
      entries: listEntries(soloLab.state),
      changeSets: soloLab.log.map(({ changeSet }) => changeSet),
    };
    unwrapResult(await device.dispatch(replaceSoloLab(archive)));
  }
  if (user) await device.signIn(user);
  return device;
}

function unwrapResult<Value>(result: Result<string, Value>): Value {
  if (!result.ok) throw new Error(`Expected a success, got errorCode ${result.errorCode}`);
  return result.value;
}
