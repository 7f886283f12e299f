import type pg from 'pg';
import { InputError } from '../cli/input-error';

// Migration drops the app and ops schemas. These functions protect what an operator built on them.

/** PostgreSQL's own objects have lower ids. */
const FIRST_USER_OBJECT_ID = 16_384;

/** Throws if the drop would cascade to a view, default, index or constraint in another schema. */
export async function refuseDependentObjects(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ description: string }>(
    `select distinct replace(pg_describe_object(classid, objid, objsubid), 'rule _RETURN on ', '') as description
     from pg_depend,
       pg_identify_object(refclassid, refobjid, 0) referenced,
       pg_identify_object_as_address(classid, objid, 0) dependent
     where refobjid >= $1
       and deptype = 'n'
       and classid <> 'pg_trigger'::regclass
       and referenced.schema in ('app', 'ops')
       and split_part(dependent.object_names[1], '.', 1) not in ('app', 'ops')
     order by description`,
    [FIRST_USER_OBJECT_ID],
  );
  if (rows.length === 0) return;
  const descriptions = rows.map((row) => row.description).join(', ');
  throw new InputError(
    `Migration recreates the app and ops schemas, which these objects use: ${descriptions}. ` +
      'Drop them, migrate, and create them again.',
  );
}

const ROUTINE_OBJECTS = `
  with routine_schema as (select * from pg_namespace where nspname in ('app', 'ops'))
  select 'on schema ' || nspname as target, nspacl as acl, nspowner as owner from routine_schema
  union all
  select 'on table ' || oid::regclass, relacl, relowner
  from pg_class where relnamespace in (select oid from routine_schema)
  union all
  select format('(%I) on table %s', attname, oid::regclass), attacl, relowner
  from pg_class join pg_attribute on attrelid = oid
  where relnamespace in (select oid from routine_schema)
  union all
  select 'on routine ' || oid::regprocedure, proacl, proowner
  from pg_proc where pronamespace in (select oid from routine_schema)`;

type Grant = { target: string; statement: string };

/** Grants to the operator's own roles. ops/operator-role.sql decides those of the other roles. */
export async function readCustomGrants(client: pg.Client): Promise<Grant[]> {
  const { rows } = await client.query<Grant>(`
    select target, concat_ws(' ', 'grant', privilege_type, target, 'to', grantee::regrole,
      case when is_grantable then 'with grant option' end) as statement
    from (${ROUTINE_OBJECTS}) objects, aclexplode(acl)
    join pg_roles on pg_roles.oid = grantee
    where grantee <> owner and rolname <> 'shuttle_operator'`);
  return rows;
}

/** Skips the grants on objects that this version no longer has. */
export async function restoreCustomGrants(client: pg.Client, grants: Grant[]): Promise<void> {
  const { rows } = await client.query<{ target: string }>(ROUTINE_OBJECTS);
  const targets = new Set(rows.map((row) => row.target));
  for (const { target, statement } of grants) {
    if (targets.has(target)) await client.query(statement);
  }
}
