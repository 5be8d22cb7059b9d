import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getCalendarDate } from '@tankside/domain/dates';

import { previewImport } from './previewImport';

// npm runs scripts in the project's root, and sets INIT_CWD to the directory that it was started in.
const filePath = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');

if (statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const today = getCalendarDate(new Date().toISOString(), timeZone);
  void previewImport(readFileSync(filePath), today).then((preview) =>
    console.log(JSON.stringify(preview, null, 2)),
  );
} else {
  console.error(`Usage: npm run import:preview -- FILE\nFILE must be a file, got ${filePath}`);
  process.exitCode = 1;
}
