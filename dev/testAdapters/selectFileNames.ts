/** Returns the names of those `filePaths` that are directly in `directoryPath`. */
export function selectFileNames(filePaths: readonly string[], directoryPath: string): string[] {
  const prefix = `${directoryPath}/`;
  return filePaths
    .filter((filePath) => filePath.startsWith(prefix))
    .map((filePath) => filePath.slice(prefix.length))
    .filter((relativePath) => !relativePath.includes('/'));
}
