/** Returns a version 4 UUID made from `getRandom`, which returns values in [0, 1). */
export function generateTestId(getRandom: () => number = Math.random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(getRandom() * 16).toString(16),
  );
}
