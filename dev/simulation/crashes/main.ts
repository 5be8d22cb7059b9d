import { exitWithError } from '@tankside/backend';

import { runCrashTest } from './runCrashTest';

runCrashTest({ deviceCount: 50, durationSeconds: 60 }).then(
  (report) => console.log('Nothing was lost or doubled:', report),
  exitWithError,
);
