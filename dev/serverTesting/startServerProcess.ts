import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

export interface ServerProcess {
  url: string;
  /** Sends `signal` (SIGTERM by default), and returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point as a child process, by default on an ephemeral port. */
export async function startServerProcess(
  databaseUrl: string,
  variables: Record<string, string> = {},
  nodeArguments = ['--import', 'tsx', 'backend/src/main.ts'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: '',
      LOG_LEVEL: 'info',
      ...variables,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exitCode.then((code) =>
      reject(new Error(`The server exited with code ${code}: ${errorOutput}`)),
    );
  });
  return {
    url,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
