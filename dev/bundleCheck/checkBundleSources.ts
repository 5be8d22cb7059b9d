const ENTRY_POINT_PATH = '/frontend/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev\/|domain\/src\/testing\/|(frontend|domain)\/src\/(.*\/)?__tests__\/)/;

/** Throws if a bundle holds development code. `sourcePaths` start at the repository's root. */
export function checkBundleSources(sourcePaths: readonly string[]): void {
  // Without this, a change in the format of the paths would make every bundle pass.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) {
    throw new Error(`sourcePaths must include ${ENTRY_POINT_PATH}`);
  }
  const developmentPaths = sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`The bundle holds development modules: ${developmentPaths.join(', ')}`);
  }
}
