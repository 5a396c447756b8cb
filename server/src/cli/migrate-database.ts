import { environmentSchema, parseEnvironment } from '../config';
import { migrateDatabase } from '../database/migrations';
import { runEntryPoint } from '../operator-error';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }));
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}.` : 'The database is up to date.');
});
