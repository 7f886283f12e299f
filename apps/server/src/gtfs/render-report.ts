import { formatCount } from '@shuttle/domain/format';
import { formatTimeOfDay } from '@shuttle/domain/time-of-day';
import Table from 'cli-table3';
import { formatWeekdayRange } from '../cli/format-weekday-range';
import { groupBy } from './group-by';
import type { ImportResult } from './import-feed';
import { classifyChange, OUTCOMES } from './plan/classify-change';
import type { RoutePlan, SchedulePlan } from './plan/plan-types';
import type { Omission } from './timetable/timetable-types';

const MAX_TABLE_ROWS = 40;
const MAX_EXAMPLES = 3;

function formatExamples(values: string[]): string {
  const remainder = values.length > MAX_EXAMPLES ? ` and ${values.length - MAX_EXAMPLES} more` : '';
  return values.slice(0, MAX_EXAMPLES).join(', ') + remainder;
}

function isChanged(plan: RoutePlan | SchedulePlan): boolean {
  return classifyChange(plan) !== 'unchanged';
}

/** Rows that an earlier import withdrew are not counted. */
function formatOutcomes(plans: (RoutePlan | SchedulePlan)[]): string {
  const currentPlans = plans.filter((plan) => isChanged(plan) || !plan.after.key.isWithdrawn);
  const groups = groupBy(currentPlans, classifyChange);
  return OUTCOMES.filter((outcome) => groups.has(outcome))
    .map((outcome) => `${groups.get(outcome)!.length} ${outcome}`)
    .join(', ');
}

function renderChangedRoutes(routes: RoutePlan[]): string[] {
  const changedRoutes = routes.filter(
    (route) => isChanged(route) || route.schedules.some(isChanged),
  );
  if (changedRoutes.length === 0) return [];
  const table = new Table({
    head: ['Route', 'Change', 'Stops', 'km', 'min', 'Departures'],
    colAligns: ['left', 'left', 'right', 'right', 'right', 'left'],
    style: { head: [], border: [], compact: true },
  });
  for (const route of changedRoutes.slice(0, MAX_TABLE_ROWS)) {
    const lastStop = route.stops.saved.at(-1);
    table.push([
      route.after.name,
      classifyChange(route),
      lastStop?.seq,
      lastStop?.km_from_start.toFixed(2),
      lastStop?.offset_min,
      formatOutcomes(route.schedules),
    ]);
  }
  const hiddenCount = changedRoutes.length - table.length;
  return hiddenCount > 0
    ? [table.toString(), `${formatCount(hiddenCount, 'more route')} not shown.`]
    : [table.toString()];
}

function describeOmissions(omissions: Omission[]): string[] {
  return [...groupBy(omissions, ({ kind, reason }) => kind + reason).values()].map((group) => {
    const [{ kind, reason }] = group;
    const ids = formatExamples(group.map(({ id }) => JSON.stringify(id)));
    return `${formatCount(group.length, kind)}: ${reason}. ${kind}_id ${ids}`;
  });
}

function formatDeparture(route: RoutePlan, schedule: SchedulePlan): string {
  return `${route.after.name}, ${formatTimeOfDay(schedule.after.minute_of_day)}`;
}

function* describeKeptForRiders(route: RoutePlan): Generator<string> {
  for (const name of route.stops.keptNames) {
    yield `${route.after.name}: the feed no longer serves "${name}". It stays for booked riders and takes no new bookings. Check its time.`;
  }
  for (const schedule of route.schedules) {
    if (schedule.keptDates.length > 0) {
      yield `${formatDeparture(route, schedule)}: still runs on ${formatExamples(schedule.keptDates)}, which the feed no longer has. To tell the riders, cancel those runs.`;
    }
    if (schedule.isPinned) {
      yield `${formatDeparture(route, schedule)}: the feed gives it other stops or running times than this route's, but booked riders cannot change route. Import again when it has none.`;
    }
  }
}

function* describeOperatorEdits(route: RoutePlan): Generator<string> {
  const { name, active, rate_cents_per_km, key } = route.after;
  if (key.isWithdrawn) return;
  if (!active) yield `${name}: stays inactive.`;
  if (rate_cents_per_km !== key.rate)
    yield `${name}: the rate stays ${rate_cents_per_km}, not ${key.rate}.`;
  for (const schedule of route.schedules) {
    const { minute_of_day, weekdays, key: imported } = schedule.after;
    if (imported.isWithdrawn) continue;
    if (!schedule.after.active) yield `${formatDeparture(route, schedule)}: stays inactive.`;
    if (minute_of_day !== imported.minuteOfDay || weekdays.join() !== imported.weekdays.join()) {
      yield `${formatDeparture(route, schedule)}: the feed has ${formatTimeOfDay(imported.minuteOfDay)} on ${formatWeekdayRange(imported.weekdays) || 'single dates'}.`;
    }
  }
}

function renderSection(title: string, items: string[]): string[] {
  return items.length > 0 ? ['', `${title}:`, ...items.map((item) => `- ${item}`)] : [];
}

function describeResult({ isDryRun, routes }: ImportResult): string {
  if (isDryRun) return 'Dry run: nothing was saved.';
  const hasChanges = routes.flatMap((route) => [route, ...route.schedules]).some(isChanged);
  return hasChanges
    ? 'Saved. To see every departure: SELECT * FROM ops.timetable;'
    : 'Nothing changed.';
}

export function renderReport(result: ImportResult): string {
  const { asOf, routes, omissions } = result;
  return [
    ...renderChangedRoutes(routes),
    `Timetable in force on ${asOf}.`,
    `Routes: ${formatOutcomes(routes)}.`,
    `Departures: ${formatOutcomes(routes.flatMap(({ schedules }) => schedules))}.`,
    ...renderSection('Left out', describeOmissions(omissions)),
    ...renderSection(
      'Kept for booked riders',
      routes.flatMap((route) => [...describeKeptForRiders(route)]),
    ),
    ...renderSection(
      'Kept as you edited it',
      routes.flatMap((route) => [...describeOperatorEdits(route)]),
    ),
    '',
    describeResult(result),
  ].join('\n');
}
