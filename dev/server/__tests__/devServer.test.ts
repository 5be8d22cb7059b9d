import { spawnSync } from 'node:child_process';

import { loadDevConfig } from '../devConfig';

it('says how to set DATABASE_URL if PostgreSQL refuses the login', () => {
  const databaseUrl = new URL(loadDevConfig().DATABASE_URL);
  databaseUrl.username = 'tankside_missing_role';

  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('../main')],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl.href },
      encoding: 'utf8',
    },
  );

  expect(status).toBe(1);
  expect(stderr).toMatch(/in \.env:\s+DATABASE_URL=postgres:/);
});
