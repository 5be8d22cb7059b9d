/**
 * Loads the reader without Node's `Buffer`, as on a device. Its libraries choose their code paths
 * when they load, and with `Buffer` they take Expo's UTF-8-only `TextDecoder` for Node's.
 */
export function loadDeviceReader() {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@tankside/domain/spreadsheetReader');
  } finally {
    globalThis.Buffer = Buffer;
  }
}
