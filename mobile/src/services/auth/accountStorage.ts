import { userSchema } from '@third-exit/core/api';
import { z } from 'zod';
import { createStoredValue } from '../storage/storedValue';

const accountSchema = z.object({
  user: userSchema,
  /** Whether this phone keeps the token behind biometrics. `user.biometricEnabled` can come from another phone. */
  isOneTouchEnabled: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

/** The owner of the token in the keychain and of every value in the `user` storage scope. */
export const storedAccount = createStoredValue({ scope: 'user', key: 'account', version: 1, schema: accountSchema });
