import { buildServer } from './buildServer';
import { closeOnSignal } from './closeOnSignal';
import { loadConfig } from './config';
import { migrateDatabase } from './db/migrateDatabase';
import { exitWithError } from './exitWithError';
import { createSmtpMailer } from './mail/Mailer';

async function startServer(): Promise<void> {
  const config = loadConfig();
  const { SMTP_URL, MAIL_FROM } = config;
  await migrateDatabase(config.DATABASE_URL);
  const app = await buildServer({
    databaseUrl: config.DATABASE_URL,
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    logLevel: config.LOG_LEVEL,
  });
  closeOnSignal(app);
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch(exitWithError);
