import type { UpdateUserBody, User } from '@third-exit/core/api';
import { runTransaction } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Geocoder } from '../../places/geocoder';
import { listLinks } from '../companion-links/companion-link-queries';
import { requireTown } from '../towns/require-town';
import { lockCaller, updateUser, type UserRow } from './user-queries';

export function formatUser(geocoder: Geocoder, user: UserRow): User {
  return { ...user, town: user.townId === null ? null : geocoder.getTown(user.townId) };
}

export async function updateProfile(
  { pool, geocoder }: AppDependencies,
  userId: string,
  changes: UpdateUserBody,
): Promise<User> {
  if (changes.townId !== undefined) requireTown(geocoder, changes.townId);
  return runTransaction(pool, async (transaction) => {
    const { role } = await lockCaller(transaction, userId);
    if (changes.role !== undefined && changes.role !== role) {
      if (role === 'reviewer') throw new ApiError('role_locked', 'A reviewer cannot change role');
      const links = await listLinks(transaction, userId);
      if (links.length > 0) throw new ApiError('role_locked', 'role cannot change while the user has companion links');
    }
    return formatUser(geocoder, await updateUser(transaction, userId, changes));
  });
}
