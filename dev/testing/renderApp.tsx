import type { User } from '@tankside/domain/model';
import { getLab } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';
import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';

import { createAxiosAdapter, MemoryServer } from '../memoryServer';
import { createTestAdapters, type TestAdapters } from '../testAdapters';
import { startTestDevice } from './device';
import { setSystemDate } from './setSystemDate';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  smallTablet: { width: 1024, height: 768 },
  portraitTablet: { width: 820, height: 1180 },
};

interface RenderAppOptions {
  /** A solo lab is stored on the device; a server lab, on the server. Without one it is a fresh install. */
  lab?: TestLab;
  /** Who is signed in to a server lab. The default is its admin; null leaves the app signed out. */
  user?: User | null;
  size?: keyof typeof WINDOW_SIZES;
  adapters?: Partial<TestAdapters>;
}

export interface RenderedApp {
  adapters: TestAdapters;
  /** Holds a server lab. Otherwise it holds an empty lab with the users of a new `TestLab`. */
  server: MemoryServer;
  /** Unmounts the app, and renders it again on the same adapters. */
  restartApp: () => Promise<void>;
}

/** While the app is rendered, call it inside `act` to rotate the device. */
export function setWindowSize(size: keyof typeof WINDOW_SIZES): void {
  const metrics = { ...WINDOW_SIZES[size], scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Renders the real app on test adapters. With a lab, the clock starts at `lab.now`. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { lab, user = lab?.admin, size = 'phone' } = options;
  setWindowSize(size);
  if (lab) setSystemDate(lab.now);

  const isSolo = lab && getLab(lab.state).mode === 'solo';
  const server = new MemoryServer(lab && !isSolo ? lab : new TestLab());
  const adapters = createTestAdapters({
    httpAdapter: createAxiosAdapter(server),
    ...options.adapters,
  });
  if (lab && user) {
    const device = await startTestDevice({ adapters, ...(isSolo ? { soloLab: lab } : { user }) });
    await device.stop();
  }

  await renderAsync(<App adapters={adapters} />);
  const restartApp = async () => {
    await screen.unmountAsync();
    await renderAsync(<App adapters={adapters} />);
  };
  return { adapters, server, restartApp };
}
