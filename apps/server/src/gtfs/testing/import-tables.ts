import { sql, type Database } from '../../database/database';
import { importFeed, type ImportOptions } from '../import-feed';
import { renderReport } from '../render-report';
import { readTables } from './sample-feed';

/** Imports at 25 cents per km, and returns the report. */
export async function importTables(
  db: Database,
  tables: Parameters<typeof readTables>[0],
  options: Partial<ImportOptions> = {},
): Promise<string> {
  const defaults = { rateCentsPerKm: 25, lineIds: [], isDryRun: false, onProgress: () => {} };
  return renderReport(await importFeed(db, readTables(tables), { ...defaults, ...options }));
}

/** Differs after any write to these tables, even one that stores the same values. */
export function getRowVersions(db: Database) {
  return db.query(sql`
    select tableoid::regclass::text, xmin::text, count(*)
    from (
      select tableoid, xmin from route union all select tableoid, xmin from stop
      union all select tableoid, xmin from schedule union all select tableoid, xmin from run
      union all select tableoid, xmin from schedule_exception
      union all select tableoid, xmin from booking union all select tableoid, xmin from setting
      union all select tableoid, xmin from audit_log
    ) row_version
    group by 1, 2 order by 1, 2`);
}
