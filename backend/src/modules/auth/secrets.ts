import { hash, randomBytes, randomUUID } from 'node:crypto';

import { generateOneTimeCode, normalizeOneTimeCode } from '@tankside/domain/server';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens and codes are random, so unlike passwords they need no salt and no slow hash. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

export function hashCode(code: string): string {
  return hashToken(normalizeOneTimeCode(code));
}

export function generateCode(): { code: string; codeHash: string } {
  const code = generateOneTimeCode(randomUUID);
  return { code, codeHash: hashCode(code) };
}
