import { startTestDevice, type TestDevice, type TestDeviceOptions } from '../device';

const runningDevices: TestDevice[] = [];

afterEach(() => Promise.all(runningDevices.splice(0).map((device) => device.stop())));

/** Starts a headless device that stops when the current test ends. */
export async function createTestDevice(options?: TestDeviceOptions): Promise<TestDevice> {
  const device = await startTestDevice(options);
  runningDevices.push(device);
  return device;
}
