import { checkBundleSources } from '../checkBundleSources';

const PRODUCT_PATHS = ['/frontend/index.tsx', '/domain/src/sync/index.ts'];

it("accepts product code and a library's own dev directory", () => {
  const sourcePaths = [...PRODUCT_PATHS, '/node_modules/library/dev/index.js'];

  expect(() => checkBundleSources(sourcePaths)).not.toThrow();
});

it.each([
  '/dev/accounts.json',
  '/domain/src/testing/index.ts',
  '/frontend/src/store/__tests__/fixtures.ts',
])('rejects a bundle that holds %s', (sourcePath) => {
  expect(() => checkBundleSources([...PRODUCT_PATHS, sourcePath])).toThrow(sourcePath);
});

it('rejects paths that do not start at the repository root', () => {
  expect(() => checkBundleSources(['index.tsx', '../dev/accounts.json'])).toThrow(
    'sourcePaths must include /frontend/index.tsx',
  );
});
