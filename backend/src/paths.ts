import path from 'node:path';

// This file and the bundle, dist/main.js, are both one level below backend/.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
export const ENV_FILE = path.join(__dirname, '../../.env');
