import { randomInt } from 'node:crypto';
import { LINK_CODE_LENGTH } from '@third-exit/core/api';
import { queryOptionalRow, type Queryable } from '../../database/query';

/** Omits the look-alike groups 0 and O; 1, I and L; and 5 and S. Of 2 and Z, and 8 and B, it keeps only the digit. */
const LINK_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY2346789';

export function generateLinkCode(): string {
  const pickCharacter = () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)];
  return Array.from({ length: LINK_CODE_LENGTH }, pickCharacter).join('');
}

export async function generateUnusedLinkCode(database: Queryable): Promise<string> {
  const linkCode = generateLinkCode();
  const existingUser = await queryOptionalRow(database, 'SELECT id FROM users WHERE link_code = $1', [linkCode]);
  return existingUser ? generateUnusedLinkCode(database) : linkCode;
}
