import { createHash, createHmac } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum for Argon2id, which is the library's default algorithm. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

/** Does the same work when `passwordHash` is null, so that the response time does not reveal an unknown number. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

export function computeSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Phone numbers and SMS codes have few possible values, so their hashes need a key. */
export function computeHmac(authSecret: string, ...values: string[]): string {
  return createHmac('sha256', authSecret).update(values.join(':')).digest('base64url');
}
