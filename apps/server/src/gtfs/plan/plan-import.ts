import type { Line } from '../feed/feed-types';
import { groupBy } from '../group-by';
import { hashValue } from '../hash-value';
import { mergeValue } from '../store/import-keys';
import type { RouteRow, StoredRoute } from '../store/load-routes';
import type { Departure } from '../timetable/timetable-types';
import { assignRoutes, type Assignment } from './assign-routes';
import { hashLine } from './identify-feed';
import { createNameRegistry, nameRoutes } from './name-routes';
import { planSchedules, planScheduleWithdrawal } from './plan-schedules';
import { keepStops, planStops } from './plan-stops';
import type { RoutePlan } from './plan-types';

type PlanContext = {
  feedId: string;
  timeZone: string;
  today: string;
  rateCentsPerKm: number;
  /** Names of the routes that this import does not manage. */
  otherRouteNames: string[];
  findLine: (route: RouteRow) => Line | undefined;
};

function isRenamedByOperator({ name, key }: RouteRow): boolean {
  return hashValue(name) !== key.nameHash;
}

function planRoute(assignment: Assignment, name: string, context: PlanContext): RoutePlan {
  const { routeId, stored, pattern, departures } = assignment;
  const { feedId, timeZone, today, rateCentsPerKm: rate } = context;
  const before = stored?.row;
  // A route that splits from another inherits the operator's rate.
  const rateSource =
    before ?? departures.find(({ predecessor }) => predecessor)?.predecessor?.route.row;
  const geometryHash = hashValue([pattern.stops, pattern.shape, timeZone]);
  const hasSameGeometry = stored?.row.key.geometryHash === geometryHash;
  return {
    before,
    after: {
      id: routeId,
      name,
      rate_cents_per_km: rateSource
        ? mergeValue(rateSource.rate_cents_per_km, rateSource.key.rate, rate)
        : rate,
      active: !before || before.active || before.key.isWithdrawn,
      key: {
        feedId,
        ...hashLine(pattern.line),
        patternKey: pattern.key,
        geometryHash,
        nameHash: before && isRenamedByOperator(before) ? before.key.nameHash : hashValue(name),
        rate,
        isWithdrawn: false,
      },
    },
    geometry: hasSameGeometry ? undefined : { shape: pattern.shape, time_zone: timeZone },
    stops: hasSameGeometry
      ? keepStops(stored.stops)
      : planStops(routeId, stored?.stops ?? [], pattern.stops),
    schedules: planSchedules(assignment, today),
  };
}

function planRouteWithdrawal({
  row,
  stops,
  schedules,
  hasOperatorSchedules,
}: StoredRoute): RoutePlan {
  const schedulePlans = schedules.map(planScheduleWithdrawal);
  const isInUse = hasOperatorSchedules || schedulePlans.some(({ after }) => after.active);
  const shouldWithdraw = row.active && !row.key.isWithdrawn && !isInUse;
  return {
    before: row,
    after: shouldWithdraw ? { ...row, active: false, key: { ...row.key, isWithdrawn: true } } : row,
    stops: keepStops(stops),
    schedules: schedulePlans,
  };
}

/** Works out the changes that turn `storedRoutes` into the timetable of `departures`. */
export function planImport(
  storedRoutes: StoredRoute[],
  departures: Departure[],
  context: PlanContext,
): RoutePlan[] {
  const routesByLine = groupBy(storedRoutes, ({ row }) => context.findLine(row));
  const assignments = [...groupBy(departures, ({ pattern }) => pattern.line)]
    .flatMap(([line, lineDepartures]) => assignRoutes(routesByLine.get(line) ?? [], lineDepartures))
    // A fixed order gives namesakes the same numbers in every import.
    .sort((a, b) => (a.routeId < b.routeId ? -1 : 1));
  const assignedRoutes = new Set(assignments.map(({ stored }) => stored));
  const removedRoutes = storedRoutes.filter((route) => !assignedRoutes.has(route));
  const renamedRoutes = storedRoutes.filter(({ row }) => isRenamedByOperator(row));
  const reserveName = createNameRegistry([
    ...context.otherRouteNames,
    ...[...removedRoutes, ...renamedRoutes].map(({ row }) => row.name),
  ]);

  const plans = nameRoutes(assignments).map(({ assignment, name }) => {
    const row = assignment.stored?.row;
    return planRoute(
      assignment,
      row && isRenamedByOperator(row) ? row.name : reserveName(name),
      context,
    );
  });
  return [...plans, ...removedRoutes.map(planRouteWithdrawal)].sort((a, b) =>
    a.after.name.localeCompare(b.after.name, 'en'),
  );
}
