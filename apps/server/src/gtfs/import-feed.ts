import { formatCount } from '@shuttle/domain/format';
import { sql, type Database, type Queryable } from '../database/database';
import type { Feed } from './feed/feed-types';
import { classifyChange } from './plan/classify-change';
import { identifyFeed } from './plan/identify-feed';
import { planImport } from './plan/plan-import';
import type { RoutePlan } from './plan/plan-types';
import { listRoutes, loadRoutes, lockOpenRuns, type RouteRow } from './store/load-routes';
import { saveRoutes, saveStops } from './store/save-routes';
import { saveSchedules } from './store/save-schedules';
import { buildTimetable } from './timetable/build-timetable';
import type { Omission } from './timetable/timetable-types';

export type ImportOptions = {
  rateCentsPerKm: number;
  /** GTFS route_id values. Empty selects the whole feed. */
  lineIds: string[];
  asOf?: string;
  isDryRun: boolean;
  onProgress: (message: string) => void;
};

export type ImportResult = {
  asOf: string;
  isDryRun: boolean;
  routes: RoutePlan[];
  omissions: Omission[];
};

async function savePlans(db: Queryable, plans: RoutePlan[], { onProgress }: ImportOptions) {
  const changedPlans = plans.filter((plan) => classifyChange(plan) !== 'unchanged');
  // Even a statement that touches no route or stop renews setting.places_version.
  if (changedPlans.length > 0) {
    onProgress(`Saving ${formatCount(changedPlans.length, 'route')}`);
    await saveRoutes(db, changedPlans);
    await saveStops(db, changedPlans);
  }
  await saveSchedules(
    db,
    plans.flatMap(({ schedules }) => schedules),
    onProgress,
  );
}

/** Brings the database in line with `feed`, in one transaction. */
export async function importFeed(
  db: Database,
  feed: Feed,
  options: ImportOptions,
): Promise<ImportResult> {
  const { rateCentsPerKm, lineIds, isDryRun, onProgress } = options;
  const { timeZone, today } = await db.queryOne<{ timeZone: string; today: string }>(sql`
    select time_zone as "timeZone", app.get_local_date(time_zone) as today
    from app.require_time_zone(${feed.timeZone}) time_zone`);
  const asOf = options.asOf ?? today;
  onProgress(`Building the timetable from ${formatCount(feed.trips.length, 'trip')}`);
  const { departures, omissions } = buildTimetable(feed, { asOf, today, lineIds });

  return db.runTransaction(async (transaction) => {
    // Excludes other imports and edits to routes. Reads and bookings continue.
    if (!isDryRun) await transaction.query(sql`lock table route in share row exclusive mode`);
    const allRoutes = await listRoutes(transaction);
    const importedRoutes = allRoutes.filter((route): route is RouteRow => route.key !== undefined);
    const { feedId, routes, findLine } = identifyFeed(importedRoutes, feed.lines, lineIds);
    const routeIds = new Set(routes.map(({ id }) => id));
    const otherRouteNames = allRoutes.filter(({ id }) => !routeIds.has(id)).map(({ name }) => name);

    if (!isDryRun) await lockOpenRuns(transaction, [...routeIds]);
    const storedRoutes = await loadRoutes(transaction, routes, today);
    const context = { feedId, timeZone, today, rateCentsPerKm, otherRouteNames, findLine };
    const plans = planImport(storedRoutes, departures, context);
    if (!isDryRun) await savePlans(transaction, plans, options);
    return { asOf, isDryRun, routes: plans, omissions };
  });
}
