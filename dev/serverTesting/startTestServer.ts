import { buildServer, type MailMessage, type ServerOptions } from '@tankside/backend';

import type { LabSeed } from '../labSeed';
import { LOOPBACK_ORIGIN_PATTERN } from '../server';
import { createTestDatabase } from './createTestDatabase';

export interface TestServer {
  url: string;
  databaseUrl: string;
  sentMails: MailMessage[];
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts the real server in this process, on an ephemeral port and a temporary database. */
export async function startTestServer(
  seed?: LabSeed,
  options: Partial<Omit<ServerOptions, 'databaseUrl'>> = {},
): Promise<TestServer> {
  const database = await createTestDatabase(seed);
  const sentMails: MailMessage[] = [];
  const app = await buildServer({
    databaseUrl: database.url,
    mailer: { sendMail: async (message) => sentMails.push(message) },
    corsOrigins: [LOOPBACK_ORIGIN_PATTERN],
    logLevel: 'error',
    ...options,
  });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    databaseUrl: database.url,
    sentMails,
    async stop() {
      await app.close();
      await database.drop();
    },
  };
}

/** Returns the invitation or password-reset code in a mail. */
export function extractMailedCode({ text }: Pick<MailMessage, 'text'>): string {
  const code = /code: (\S+)/.exec(text)?.[1];
  if (!code) throw new Error(`text must contain a code, got ${text}`);
  return code;
}
