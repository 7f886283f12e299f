import { expect } from 'vitest';
import { bookTrip } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { expectRefusal } from './test-fixtures';

const INSUFFICIENT_PRIVILEGE = { code: '42501' };

test('cannot read sessions, or any column that holds a code or token', async ({ server }) => {
  const secrets = await server.runAsOperator<Record<string, string>>(`
    select relname, attname from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace::regnamespace::text in ('public', 'ops') and relkind in ('r', 'v')
      and (attname ~ 'token|code|hash' or (relname, attname) = ('session', 'id'))`);

  expect(secrets).toContainEqual({ relname: 'payment_method', attname: 'provider_token' });
  for (const { relname, attname } of secrets) {
    await expect(server.runAsOperator(`select ${attname} from ${relname}`)).rejects.toMatchObject(
      INSUFFICIENT_PRIVILEGE,
    );
  }
});

test('cannot switch off the triggers, call internal routines or edit the audit trail', async ({
  server,
}) => {
  for (const statement of [
    'alter table booking disable trigger user',
    'set session_replication_role = replica',
    'truncate booking cascade',
    'select app.confirm_booking(1)',
    'delete from audit_log',
    `create temporary table copy (like booking);
     create trigger charge after insert on copy for each row execute function app.create_charge()`,
  ]) {
    await expect(server.runAsOperator(statement)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  }
});

test('cannot reset the seat counter from a trigger of its own', async ({
  server,
  rider,
  route,
}) => {
  await bookTrip(rider, route);

  const edit = server.runAsOperator(`
    create temporary table scratch (id int);
    create function pg_temp.reset_seats() returns trigger language plpgsql
      as 'begin update run set seats_taken = 0; return null; end';
    create trigger reset_seats after insert on scratch execute function pg_temp.reset_seats();
    insert into scratch values (1)`);

  await expectRefusal(edit, 'counted from the bookings');
});

test('finds a comment on every table, column, ops view and ops function', async ({ server }) => {
  const objects = await server.runAsOperator(`
    with relation as (
      select oid, relname, relkind from pg_class
      where relnamespace::regnamespace::text in ('public', 'ops') and relkind in ('r', 'v')
    )
    select relname::text as name, obj_description(oid, 'pg_class') as comment from relation
    union all
    select relname || '.' || attname, col_description(oid, attnum)
    from relation join pg_attribute on attrelid = oid
    where relkind = 'r' and attnum > 0 and not attisdropped
    union all
    select proname, obj_description(oid, 'pg_proc') from pg_proc where pronamespace = 'ops'::regnamespace`);

  expect(objects.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['run', 'run.date', 'attention', 'swap_van']),
  );
  expect(objects.filter(({ comment }) => !comment)).toEqual([]);
});
