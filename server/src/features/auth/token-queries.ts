import { randomBytes } from 'node:crypto';
import { executeStatement, queryOptionalRow, type Queryable } from '../../database/query';
import { USER_COLUMNS, type UserRow } from '../users/user-queries';
import { hashToken } from './hashing';

const TOKEN_LIFETIME = '90 days';
const TOKEN_BYTE_COUNT = 32;

export async function insertToken(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executeStatement(
    database,
    'INSERT INTO auth_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, now() + $3::interval)',
    [hashToken(token), userId, TOKEN_LIFETIME],
  );
  return token;
}

export function findUserByToken(database: Queryable, token: string): Promise<UserRow | null> {
  return queryOptionalRow(
    database,
    `SELECT ${USER_COLUMNS} FROM auth_tokens JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashToken(token)],
  );
}

export async function deleteToken(database: Queryable, token: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM auth_tokens WHERE token_hash = $1', [hashToken(token)]);
}

export async function deleteUserTokens(database: Queryable, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM auth_tokens WHERE user_id = $1', [userId]);
}
