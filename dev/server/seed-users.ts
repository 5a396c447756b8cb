import { executeStatement, queryRow, runTransaction } from '@third-exit/server/database/query';
import type { AppDependencies } from '@third-exit/server/dependencies';
import { hashPassword } from '@third-exit/server/features/auth/hashing';
import { insertLink } from '@third-exit/server/features/companion-links/companion-link-queries';
import {
  findPasswordHash,
  insertUser,
  updateUser,
  USER_COLUMNS,
  type UserRow,
} from '@third-exit/server/features/users/user-queries';
import { TEST_LOGINS } from './test-logins';

/** Creates the test logins that do not exist, and returns the reviewers' ids. Existing logins keep their data. */
export function seedUsers({ pool, geocoder }: AppDependencies, townId: string): Promise<string[]> {
  return runTransaction(pool, async (transaction) => {
    const users = [];
    for (const { phone, password, displayName, role } of TEST_LOGINS) {
      const passwordHash = (await findPasswordHash(transaction, phone)) ?? (await hashPassword(password));
      const newUser = await insertUser(transaction, { phone, displayName, passwordHash });
      if (newUser) await executeStatement(transaction, 'UPDATE users SET role = $2 WHERE id = $1', [newUser.id, role]);
      const user = await queryRow<UserRow>(transaction, `SELECT ${USER_COLUMNS} FROM users WHERE phone = $1`, [phone]);
      // A town that was chosen on a different map has no routes on this one.
      const hasMappedTown = user.townId !== null && geocoder.getTown(user.townId)?.hasMapData;
      if (!hasMappedTown) await updateUser(transaction, user.id, { townId });
      users.push({ ...user, isNew: newUser !== null });
    }

    const learner = users.find(({ role }) => role === 'learner');
    const companion = users.find(({ role }) => role === 'companion');
    if (learner && companion && (learner.isNew || companion.isNew))
      await insertLink(transaction, learner.id, companion.id);
    return users.filter(({ role }) => role === 'reviewer').map(({ id }) => id);
  });
}
