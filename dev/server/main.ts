import {
  buildServer,
  closeOnSignal,
  ConnectionError,
  exitWithError,
  migrateDatabase,
  type Mailer,
} from '@tankside/backend';

import { createDemoLab } from '../demoLab';
import { loadDevConfig, LOOPBACK_ORIGIN_PATTERN } from './devConfig';
import { createDatabase, doesDatabaseExist, runQuery, seedLab } from './devDatabase';

const CONNECTION_ADVICE = `Start PostgreSQL, or put the address of one that you can log in to in .env:
  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/tankside_dev
The user needs the CREATEDB privilege.`;

const printingMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
  },
};

async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await doesDatabaseExist(databaseUrl))) await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  const labs = await runQuery(databaseUrl, 'SELECT id FROM labs LIMIT 1');
  if (labs.length === 0) await seedLab(databaseUrl, createDemoLab());
}

async function startDevServer(): Promise<void> {
  const config = loadDevConfig();
  await prepareDatabase(config.DATABASE_URL);
  const app = await buildServer({
    databaseUrl: config.DATABASE_URL,
    mailer: printingMailer,
    publicUrl: config.PUBLIC_URL,
    corsOrigins: [process.env.PREVIEW_ORIGIN || LOOPBACK_ORIGIN_PATTERN],
    logLevel: config.LOG_LEVEL,
  });
  closeOnSignal(app);
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  console.log(`The lab server is listening at ${url}. Logins are in dev/accounts.json.`);
}

startDevServer().catch((error: unknown) =>
  exitWithError(
    error instanceof ConnectionError ? `${error.message}\n${CONNECTION_ADVICE}` : error,
  ),
);
