/** Lets pending renders and touches through before the next long computation. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}
