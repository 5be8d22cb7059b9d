import { parseArgs } from 'node:util';

import { emailSchema, INVITATION_LIFETIME_DAYS } from '@tankside/domain/api';
import { getSystemTimeZone } from '@tankside/domain/dates';
import { labSchema } from '@tankside/domain/model';
import { z } from 'zod';

import { loadConfig } from './config';
import { Database } from './db/Database';
import { migrateDatabase } from './db/migrateDatabase';
import { exitWithError } from './exitWithError';
import { createLab, type CreateLabInput } from './modules/labs/labService';

const USAGE = 'Usage: npm run create-lab -- --name NAME --email EMAIL [--time-zone Europe/Berlin]';

const inputSchema = labSchema.pick({ name: true, timeZone: true }).extend({ email: emailSchema });

function parseArguments(): CreateLabInput {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      email: { type: 'string' },
      'time-zone': { type: 'string', default: getSystemTimeZone() },
    },
  });
  const result = inputSchema.safeParse({ ...values, timeZone: values['time-zone'] });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

async function runCreateLab(): Promise<void> {
  const input = parseArguments();
  const { DATABASE_URL } = loadConfig();
  await migrateDatabase(DATABASE_URL);
  const database = new Database(DATABASE_URL);
  const code = await createLab(database, input).finally(() => database.close());
  console.log(`Created "${input.name}" in time zone ${input.timeZone}.`);
  console.log(
    `Invite code for ${input.email}, valid for ${INVITATION_LIFETIME_DAYS} days: ${code}`,
  );
}

runCreateLab().catch(exitWithError);
