import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// ensure-string uses the global decoder. Expo's reads only UTF-8, and Node 20's misreads Windows-1252.
Object.assign(globalThis, { TextDecoder });
