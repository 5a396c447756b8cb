import { randomBytes } from 'node:crypto';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import { USER_COLUMNS, type UserRow } from '../users/user-queries';
import { computeSha256 } from './hashing';

const TOKEN_LIFETIME = '90 days';
const TOKEN_BYTE_COUNT = 32;

export async function insertToken(database: Queryable, userId: string, installationId?: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const installationHash = installationId === undefined ? null : computeSha256(`${userId}:${installationId}`);
  await executeStatement(
    database,
    `INSERT INTO auth_tokens (token_hash, user_id, installation_hash, expires_at)
     VALUES ($1, $2, $3, now() + $4::interval)`,
    [computeSha256(token), userId, installationHash, TOKEN_LIFETIME],
  );
  return token;
}

/** Returns the user of each token in the order of `tokens`, or null for a token that is not valid. */
export async function findUsersByTokens(database: Queryable, tokens: readonly string[]): Promise<(UserRow | null)[]> {
  const tokenHashes = tokens.map((token) => computeSha256(token).toString('hex'));
  // The subquery also hides the array's length from PostgreSQL, which would otherwise plan every execution again.
  const rows = await queryRows<UserRow & { tokenHash: string }>(
    database,
    `SELECT encode(token_hash, 'hex') AS "tokenHash", ${USER_COLUMNS} FROM auth_tokens JOIN users ON users.id = user_id
     WHERE token_hash = ANY (ARRAY(SELECT decode(unnest($1::text[]), 'hex'))) AND expires_at > now()`,
    [tokenHashes],
  );
  const usersByTokenHash = new Map(rows.map(({ tokenHash, ...user }) => [tokenHash, user]));
  return tokenHashes.map((tokenHash) => usersByTokenHash.get(tokenHash) ?? null);
}

/** Deletes `token`, and the other tokens that its user received on the same phone. */
export async function deleteInstallationTokens(database: Queryable, token: string): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM auth_tokens token USING auth_tokens bearer
     WHERE bearer.token_hash = $1 AND token.user_id = bearer.user_id
       AND (token.token_hash = $1 OR token.installation_hash = bearer.installation_hash)`,
    [computeSha256(token)],
  );
}

export async function deleteUserTokens(database: Queryable, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM auth_tokens WHERE user_id = $1', [userId]);
}
