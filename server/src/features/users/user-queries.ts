import type { UpdateUserBody, User } from '@third-exit/core/api';
import type { PoolClient } from 'pg';
import { queryOptionalRow, queryRow, type Queryable } from '../../database/query';
import { formatTimestampSql } from '../../database/timestamps';
import { ApiError } from '../../http/api-error';
import { generateUnusedLinkCode } from './link-code';

export type UserRow = Omit<User, 'town'>;

export const USER_COLUMNS = `
  users.id, users.phone, users.role, users.display_name AS "displayName", users.town_id AS "townId",
  users.disclaimer_version AS "disclaimerVersion", users.biometric_enabled AS "biometricEnabled",
  users.link_code AS "linkCode", ${formatTimestampSql('users.created_at')} AS "createdAt"`;

/** Returns null when the number already has an account. */
export async function insertUser(
  database: Queryable,
  { phone, passwordHash, displayName }: { phone: string; passwordHash: string; displayName: string },
): Promise<UserRow | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO users (phone, password_hash, display_name, link_code) VALUES ($1, $2, $3, $4)
     ON CONFLICT (phone) DO NOTHING RETURNING ${USER_COLUMNS}`,
    [phone, passwordHash, displayName, await generateUnusedLinkCode(database)],
  );
}

/** Returns null when the number has no account, or its account awaits deletion. */
export async function findPasswordHash(database: Queryable, phone: string): Promise<string | null> {
  const row = await queryOptionalRow<{ passwordHash: string | null }>(
    database,
    'SELECT password_hash AS "passwordHash" FROM users WHERE phone = $1',
    [phone],
  );
  return row?.passwordHash ?? null;
}

export function lockUserByCredentials(
  transaction: PoolClient,
  phone: string,
  passwordHash: string,
): Promise<UserRow | null> {
  return queryOptionalRow(
    transaction,
    `SELECT ${USER_COLUMNS} FROM users WHERE phone = $1 AND password_hash = $2 FOR SHARE`,
    [phone, passwordHash],
  );
}

/** Serialises the caller's transactions, and returns the current row. */
export async function lockCaller(transaction: PoolClient, userId: string): Promise<UserRow> {
  const user = await queryOptionalRow<UserRow>(
    transaction,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  if (!user) throw new ApiError('unauthenticated', 'The account was deleted');
  return user;
}

export function updatePasswordHash(database: Queryable, phone: string, passwordHash: string): Promise<UserRow | null> {
  return queryOptionalRow(
    database,
    `UPDATE users SET password_hash = $2 WHERE phone = $1 AND password_hash IS NOT NULL RETURNING ${USER_COLUMNS}`,
    [phone, passwordHash],
  );
}

export function updateUser(database: Queryable, userId: string, changes: UpdateUserBody): Promise<UserRow> {
  return queryRow(
    database,
    `UPDATE users SET
       role = coalesce($2, role),
       town_id = coalesce($3, town_id),
       display_name = coalesce($4, display_name),
       disclaimer_version = coalesce($5, disclaimer_version),
       biometric_enabled = coalesce($6, biometric_enabled)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, changes.role, changes.townId, changes.displayName, changes.disclaimerVersion, changes.biometricEnabled],
  );
}

export function grantReviewerRole(database: Queryable, phone: string): Promise<UserRow | null> {
  return queryOptionalRow(database, `UPDATE users SET role = 'reviewer' WHERE phone = $1 RETURNING ${USER_COLUMNS}`, [
    phone,
  ]);
}
