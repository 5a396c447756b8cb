import { randomInt } from 'node:crypto';
import { LINK_CODE_LENGTH } from '@third-exit/core/api';
import { queryOptionalRow, type Queryable } from '../../database/query';

/** Has at most one character of each look-alike group: 0OQ, 1IL, 2Z, 5S, 6G, 8B and UV. */
const LINK_CODE_ALPHABET = 'ACDEFHJKMNPRTVWXY2346789';

export function generateLinkCode(): string {
  const pickCharacter = () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)];
  return Array.from({ length: LINK_CODE_LENGTH }, pickCharacter).join('');
}

export async function generateUnusedLinkCode(database: Queryable): Promise<string> {
  const linkCode = generateLinkCode();
  const existingUser = await queryOptionalRow(database, 'SELECT id FROM users WHERE link_code = $1', [linkCode]);
  return existingUser ? generateUnusedLinkCode(database) : linkCode;
}
