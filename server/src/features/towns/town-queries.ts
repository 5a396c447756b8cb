import type { Town } from '@third-exit/core/api';
import { executeStatement, type Queryable } from '../../database/query';

export async function upsertTowns(database: Queryable, towns: readonly Omit<Town, 'hasMapData'>[]): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO towns SELECT * FROM jsonb_populate_recordset(NULL::towns, $1)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, county = excluded.county, lat = excluded.lat, lon = excluded.lon
     WHERE towns IS DISTINCT FROM excluded`,
    [JSON.stringify(towns)],
  );
}
