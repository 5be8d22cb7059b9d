import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

/** Runs the backup command of docs/server.md. */
export async function dumpDatabase(databaseUrl: string): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  return (await runProgram('pg_dump', ['--format=custom', databaseUrl], options)).stdout;
}

/** Runs the restore command of docs/server.md. */
export async function restoreDatabase(databaseUrl: string, dump: Buffer): Promise<void> {
  const flags = ['--clean', '--if-exists', '--no-owner', '--single-transaction'];
  const completion = runProgram('pg_restore', [...flags, `--dbname=${databaseUrl}`]);
  completion.child.stdin?.end(dump);
  await completion;
}
