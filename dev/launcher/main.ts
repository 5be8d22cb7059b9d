import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import { config as loadEnvironment } from 'dotenv';

import accounts from '../accounts.json';
import { startPdfRenderer } from '../pdfRenderer';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT, FRONTEND_DIRECTORY, ROOT_DIRECTORY } from '../tooling';
import { findFreePort } from './findFreePort';
import { formatAccounts, formatServices } from './formatSummary';
import { waitForService } from './waitForService';

const DEFAULT_SERVER_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;
const SOLO_MODE_HINT = '"Single rack on this device" works without the lab server.';

/** Returns the URL of `port` for this computer, then the one for a device on its network. */
function listUrls(port: number): string[] {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const hosts = lanInterface ? ['localhost', lanInterface.address] : ['localhost'];
  return hosts.map((host) => `http://${host}:${port}`);
}

async function startServices(): Promise<void> {
  loadEnvironment({ quiet: true });
  const serverPort = await findFreePort(Number(process.env.PORT || DEFAULT_SERVER_PORT));
  const metroPort = await findFreePort(Number(process.env.METRO_PORT || DEFAULT_METRO_PORT));
  const previewPort = await findFreePort(metroPort + 1);
  const previewUrl = `http://localhost:${previewPort}`;
  const pdfRenderer = await startPdfRenderer();

  const { commands, result } = concurrently(
    [
      {
        name: 'server',
        command: 'npm run --silent dev:server',
        cwd: ROOT_DIRECTORY,
        env: { PORT: serverPort, PREVIEW_ORIGIN: previewUrl },
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${metroPort}`,
        cwd: FRONTEND_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, APP_VARIANT: 'development' },
      },
      {
        name: 'preview',
        command: `expo start --web --port ${previewPort}`,
        cwd: DEV_DIRECTORY,
        env: {
          ...EXPO_ENVIRONMENT,
          BROWSER: 'none',
          EXPO_PUBLIC_PDF_RENDERER_URL: pdfRenderer.url,
        },
      },
    ],
    { prefixColors: 'auto', padPrefix: true },
  );
  result
    .catch(() => {
      process.exitCode = 1;
    })
    .finally(pdfRenderer.stop);

  const waitForCommand = (name: string, url: string) =>
    waitForService(url, () =>
      commands.some((command) => command.name === name && command.state !== 'started'),
    );
  const [isServerRunning, isMetroRunning, isPreviewRunning] = await Promise.all([
    waitForCommand('server', `http://localhost:${serverPort}/health`),
    waitForCommand('metro', `http://localhost:${metroPort}/status`),
    waitForCommand('preview', `${previewUrl}/status`),
  ]);

  const serviceTable = formatServices([
    { title: 'Browser preview', urls: [previewUrl], isRunning: isPreviewRunning },
    { title: 'Metro, for a device', urls: listUrls(metroPort), isRunning: isMetroRunning },
    { title: 'Lab server', urls: listUrls(serverPort), isRunning: isServerRunning },
  ]);
  const signInHelp = isServerRunning ? formatAccounts(accounts) : SOLO_MODE_HINT;
  console.log(`\n${serviceTable}\n\n${signInHelp}\n\nPress Ctrl-C to stop.\n`);
}

void startServices();
