import { sql, type Queryable } from '@shuttle/server/database/database';
import { execa } from 'execa';

/** Every row of every table as text, sorted. */
export async function readAllRows(db: Queryable): Promise<string[]> {
  const rows = await db.query<{ row_text: string }>(sql`
    select tablename || ' ' || row_xml as row_text
    from pg_tables,
      string_to_table(query_to_xml(format('table %I', tablename), true, true, '')::text, '</row>') row_xml
    where schemaname = 'public' and row_xml like '%<row%'`);
  return rows.map((row) => row.row_text).sort();
}

/** The output of pg_dump, less the random key that each dump carries. */
export async function dumpDatabase(url: string, ...options: string[]): Promise<string> {
  const { stdout } = await execa('pg_dump', [...options, url]);
  return stdout.replace(/^\\(un)?restrict .*$/gm, '');
}
