import { phoneSchema } from '@third-exit/core/api';
import { environmentSchema, parseEnvironment } from '../config';
import { assertDatabaseIsMigrated } from '../database/migrations';
import { openPool } from '../database/pool';
import { grantReviewerRole } from '../features/users/user-queries';
import { OperatorError, runEntryPoint } from '../operator-error';

await runEntryPoint(async () => {
  // An unquoted number with spaces arrives as several arguments.
  const { data: phone } = phoneSchema.safeParse(process.argv.slice(2).join(' '));
  if (!phone) throw new OperatorError('PHONE must be a phone number. Usage: npm run reviewer:grant -- 087 123 4567');

  const pool = await openPool(parseEnvironment(environmentSchema.pick({ DATABASE_URL: true })).DATABASE_URL);
  await assertDatabaseIsMigrated(pool);
  const user = await grantReviewerRole(pool, phone);
  await pool.end();
  if (!user) throw new OperatorError(`No user has the number ${phone}. They must register in the app first.`);
  console.log(`${user.displayName} (${phone}) is a reviewer.`);
});
