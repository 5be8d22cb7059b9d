import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';

import { ENV_FILE } from './paths';

const configSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'Expected postgres://USER:PASSWORD@HOST:PORT/DATABASE',
    }),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    TRUSTED_PROXIES: z.string().default('loopback'),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'Expected smtps://USER:PASSWORD@HOST:PORT or smtp://...',
      })
      .optional(),
    MAIL_FROM: z.string().includes('@').optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((config) => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Required when SMTP_URL is set',
  });

type Config = z.infer<typeof configSchema>;

type Variables = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseConfig(variables: Variables, defaults: Variables = {}): Config {
  const setVariables = Object.entries(variables).filter(([, value]) => value);
  const result = configSchema.safeParse({ ...defaults, ...Object.fromEntries(setVariables) });
  if (result.success) return result.data;
  throw new Error(`Invalid configuration; see .env.example\n${z.prettifyError(result.error)}`);
}

/** Reads the environment, then the repository's `.env`, then `defaults`. */
export function loadConfig(defaults?: Variables): Config {
  loadDotenv({ path: ENV_FILE, quiet: true });
  return parseConfig(process.env, defaults);
}
