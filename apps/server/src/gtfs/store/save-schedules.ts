import { formatTimeOfDay } from '@shuttle/domain/time-of-day';
import { sql, type Queryable } from '../../database/database';
import { hasRowUpdate } from '../plan/classify-change';
import type { SchedulePlan } from '../plan/plan-types';
import { IMPORTED_EXCEPTION_ID } from './exception-id';
import { formatImportKey } from './import-keys';
import type { ExceptionRow } from './load-routes';

const INSERT_BATCH_SIZE = 500;

function toScheduleRecordset(plans: SchedulePlan[]) {
  const rows = plans.map(({ after }) => ({
    ...after,
    depart_time: formatTimeOfDay(after.minute_of_day),
    import_key: formatImportKey(after),
  }));
  return sql`jsonb_populate_recordset(null::schedule, ${JSON.stringify(rows)})`;
}

function toExceptionRecordset(rows: ExceptionRow[]) {
  return sql`jsonb_to_recordset(${JSON.stringify(rows)}) as planned (schedule_id uuid, date date, is_running boolean)`;
}

async function updateSchedules(db: Queryable, plans: SchedulePlan[]): Promise<void> {
  await db.query(sql`
    update schedule set
      depart_time = planned.depart_time, weekdays = planned.weekdays,
      active = planned.active, import_key = planned.import_key
    from ${toScheduleRecordset(plans)} planned
    where schedule.id = planned.id`);
}

/** Copies the operator's driver, van and dates to schedules that replace one on another route. */
async function inheritOperatorEdits(db: Queryable, plans: SchedulePlan[]): Promise<void> {
  const pairs = plans.flatMap(({ after, predecessorId }) =>
    predecessorId ? [{ new_id: after.id, old_id: predecessorId }] : [],
  );
  const replacement = sql`jsonb_to_recordset(${JSON.stringify(pairs)}) as replacement (new_id uuid, old_id uuid)`;
  await db.query(sql`
    insert into schedule_exception (schedule_id, date, is_running)
    select new_id, date, bool_and(is_running)
    from ${replacement}, lateral (
      select date, is_running from schedule_exception
      where schedule_id = old_id and id <> ${IMPORTED_EXCEPTION_ID}
      union all
      select date, false from run
      where schedule_id = old_id and status = 'cancelled' and departs_at > get_current_time()
      union all
      select date, false from closed_date join schedule using (route_id) where schedule.id = old_id
    ) operator_date
    group by new_id, date
    on conflict (schedule_id, date) do update set id = excluded.id, is_running = excluded.is_running`);
  await db.query(sql`
    update schedule set
      driver_id = predecessor.driver_id,
      vehicle_plate = predecessor.vehicle_plate,
      vehicle_capacity = predecessor.vehicle_capacity
    from ${replacement}
    join schedule predecessor on predecessor.id = old_id
    where schedule.id = new_id`);
  await db.query(sql`
    update run set
      driver_id = predecessor.driver_id,
      vehicle_plate = predecessor.vehicle_plate,
      vehicle_capacity = predecessor.vehicle_capacity
    from ${replacement}
    join run predecessor on predecessor.schedule_id = old_id
    where (run.schedule_id, run.date, run.status) = (new_id, predecessor.date, 'scheduled')
      and (run.driver_id, run.vehicle_plate, run.vehicle_capacity) is distinct from
        (predecessor.driver_id, predecessor.vehicle_plate, predecessor.vehicle_capacity)`);
}

export async function saveSchedules(
  db: Queryable,
  plans: SchedulePlan[],
  onProgress: (message: string) => void,
): Promise<void> {
  const updatedPlans = plans.filter(hasRowUpdate);
  const newPlans = plans.filter(({ before }) => !before);
  for (let start = 0; start < newPlans.length; start += INSERT_BATCH_SIZE) {
    const batch = newPlans.slice(start, start + INSERT_BATCH_SIZE);
    onProgress(
      `Creating runs for departures ${start + 1} to ${start + batch.length} of ${newPlans.length}`,
    );
    await db.query(sql`
      insert into schedule (id, route_id, depart_time, weekdays, active, import_key)
      select id, route_id, depart_time, weekdays, active, import_key
      from ${toScheduleRecordset(batch)}`);
  }

  // Triggers cancel runs after each statement. In this order a booked date is never out of service.
  await db.query(sql`
    insert into schedule_exception (id, schedule_id, date, is_running)
    select ${IMPORTED_EXCEPTION_ID}, schedule_id, date, is_running
    from ${toExceptionRecordset(plans.flatMap((plan) => plan.savedExceptions))}
    on conflict (schedule_id, date) do update set id = excluded.id, is_running = excluded.is_running`);
  await updateSchedules(
    db,
    updatedPlans.filter(({ after }) => after.active),
  );
  await db.query(sql`
    delete from schedule_exception stored
    using ${toExceptionRecordset(plans.flatMap((plan) => plan.deletedExceptions))}
    where (stored.schedule_id, stored.date) = (planned.schedule_id, planned.date)`);

  // Deactivation deletes the runs whose drivers and vans are inherited, so it comes last.
  await inheritOperatorEdits(db, plans);
  await updateSchedules(
    db,
    updatedPlans.filter(({ after }) => !after.active),
  );
}
