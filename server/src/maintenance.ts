import { executeStatement } from './database/query';
import type { AppDependencies } from './dependencies';
import { completeReceivedDeletions } from './features/deletion/deletion-service';
import { deleteExpiredRequests } from './features/practice-requests/practice-request-queries';

const MAINTENANCE_INTERVAL_MS = 60_000;
const EXPIRING_TABLES = ['auth_tokens', 'sms_codes', 'login_attempts', 'quota_counters'];

type MaintenanceDependencies = Pick<AppDependencies, 'pool' | 'logger'>;

/** Every step is idempotent, so several servers can run it at the same time. */
export async function runMaintenance(dependencies: MaintenanceDependencies): Promise<void> {
  await completeReceivedDeletions(dependencies);
  await deleteExpiredRequests(dependencies.pool);
  for (const table of EXPIRING_TABLES) {
    await executeStatement(dependencies.pool, `DELETE FROM ${table} WHERE expires_at <= now()`);
  }
}

/** Runs maintenance now and at each interval. `stop` waits for the run in progress. */
export function startMaintenance(dependencies: MaintenanceDependencies): { stop: () => Promise<void> } {
  let lastRun = Promise.resolve();
  function enqueueRun(): void {
    lastRun = lastRun
      .then(() => runMaintenance(dependencies))
      .catch((error: unknown) => dependencies.logger.error({ error }, 'Maintenance failed'));
  }

  enqueueRun();
  const timer = setInterval(enqueueRun, MAINTENANCE_INTERVAL_MS);
  return {
    stop() {
      clearInterval(timer);
      return lastRun;
    },
  };
}
