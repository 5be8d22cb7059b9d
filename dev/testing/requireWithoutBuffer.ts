/** Loads a module without Node's `Buffer`, so that it chooses the code paths of a device. */
export function requireWithoutBuffer(moduleName: string): unknown {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual(moduleName);
  } finally {
    Object.assign(globalThis, { Buffer });
  }
}
