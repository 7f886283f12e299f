import { sql, type Database, type Queryable } from '../database/database';
import type { JourneyRequest, Proposal } from '../planner/plan-types';

/** A draft that the operator has begun to name is kept, and so are its requests. */
const IS_REPLACEABLE_DRAFT = sql`(
  proposal.status = 'draft'
  and proposal.name is null
  and not exists (select from proposal_stop where proposal_id = proposal.id and name is not null)
)`;

export async function loadOpenRequests(db: Database) {
  const rows = await db.query<JourneyRequest & { isServed: boolean }>(sql`
    select
      id,
      weekdays,
      rider_id as "riderId",
      json_build_object('lat', origin_lat, 'lng', origin_lng) as origin,
      json_build_object('lat', dest_lat, 'lng', dest_lng) as destination,
      extract(epoch from arrive_by)::int / 60 as "arriveByMinutes",
      exists (select from app.find_request_departures(route_request) where is_exact) as "isServed"
    from route_request
    where status = 'open'
      and not exists (
        select from proposal
        where id = route_request.proposal_id and status = 'draft' and not ${IS_REPLACEABLE_DRAFT}
      )
    order by created_at, id`);
  const requests = rows.filter((row) => !row.isServed);
  return { requests, alreadyServedCount: rows.length - requests.length };
}

async function insertProposal(transaction: Queryable, proposal: Proposal): Promise<number> {
  const { id } = await transaction.queryOne<{ id: number }>(sql`
    insert into proposal (depart_time, weekdays)
    values (time '00:00' + ${proposal.departMinutes} * interval '1 minute', ${proposal.weekdays})
    returning id`);
  await transaction.query(sql`
    insert into proposal_stop (proposal_id, lat, lng, km_from_start, offset_min, seq)
    select ${id}, *
    from rows from (
      json_to_recordset(${JSON.stringify(proposal.stops)})
        as (lat float8, lng float8, "kmFromStart" numeric, "offsetMin" int)
    ) with ordinality`);
  const requestIds = proposal.riders.flatMap((rider) => rider.requestIds);
  await transaction.query(
    sql`update route_request set proposal_id = ${id} where id = any (${requestIds}) and status = 'open'`,
  );
  return id;
}

export function saveProposals(db: Database, proposals: Proposal[]): Promise<number[]> {
  return db.runTransaction(async (transaction) => {
    await transaction.query(sql`delete from proposal where ${IS_REPLACEABLE_DRAFT}`);
    const ids: number[] = [];
    for (const proposal of proposals) ids.push(await insertProposal(transaction, proposal));
    return ids;
  });
}
