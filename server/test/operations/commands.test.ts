import { describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/database/migrations';
import { runServerScript } from '../support/server-process';
import { setUpTestApp } from '../support/test-app';
import { createEmptyDatabase } from '../support/test-database';
import { createUser, generatePhone } from '../support/user-fixtures';

const app = await setUpTestApp();

describe('db:migrate', () => {
  it('leaves no migration pending', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);

    await runServerScript('cli/migrate-database.ts', { DATABASE_URL: database.url });

    expect(await migrateDatabase(database.url)).toEqual([]);
  });

  it('says what to do when the database user cannot create tables', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);
    const readOnlyUrl = new URL(database.url);
    readOnlyUrl.searchParams.set('options', '--role=pg_read_all_data');

    await expect(migrateDatabase(readOnlyUrl.href)).rejects.toThrow('ALTER DATABASE');
  });

  it('applies the migrations once when two deployments run it at the same time', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);

    const results = await Promise.all([migrateDatabase(database.url), migrateDatabase(database.url)]);

    expect(results.filter((migrationNames) => migrationNames.length > 0)).toHaveLength(1);
  });
});

describe('reviewer:grant', () => {
  const grantReviewer = (args) => runServerScript('cli/grant-reviewer.ts', { DATABASE_URL: app.databaseUrl }, args);

  it('grants the role to a number that is typed with spaces', async () => {
    const user = await createUser(app);

    await grantReviewer(['086', user.phone.slice(-7)]);

    expect((await user.get('/me')).body.role).toBe('reviewer');
  });

  it('fails with a message for a number that has no account', async () => {
    expect(await grantReviewer([generatePhone()])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('must register'),
    });
  });
});
