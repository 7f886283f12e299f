import { formatTimeOfDay } from '@shuttle/domain/time-of-day';
import { formatWeekdayRange } from '../../cli/format-weekday-range';
import { groupBy } from '../group-by';
import type { Assignment } from './assign-routes';

// route.name holds at most 200 characters.
const MAX_LINE_NAME_LENGTH = 60;
const MAX_STOP_NAME_LENGTH = 50;
const MAX_UNNUMBERED_LENGTH = 180;

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

function getBaseName({ pattern: { line, stops } }: Assignment): string {
  const lastStopName = stops.at(-1)!.name;
  const direction = stops[0]!.name === lastStopName ? 'loop from' : 'to';
  return `${truncateText(line.name, MAX_LINE_NAME_LENGTH)} ${direction} ${truncateText(lastStopName, MAX_STOP_NAME_LENGTH)}`;
}

/** In order of use to a rider. */
const QUALIFIERS: ((assignment: Assignment) => string)[] = [
  ({ pattern }) => `from ${truncateText(pattern.stops[0]!.name, MAX_STOP_NAME_LENGTH)}`,
  ({ pattern }) => `${pattern.stops.length} stops`,
  ({ pattern }) => `${pattern.stops.at(-1)!.offset_min} min`,
  ({ departures }) =>
    `${departures.length > 1 ? 'first at' : 'at'} ${formatTimeOfDay(departures[0]!.departure.minuteOfDay)}`,
  ({ departures }) =>
    formatWeekdayRange(departures[0]!.departure.calendar.weekdays) || 'special dates',
];

type Label = { assignment: Assignment; qualifiers: string[] };

function formatLabel({ assignment, qualifiers }: Label): string {
  const suffix = qualifiers.length > 0 ? ` (${qualifiers.join(', ')})` : '';
  return getBaseName(assignment) + suffix;
}

/** Names each route by its line and destination, and by whatever tells it from its namesakes. */
export function nameRoutes(assignments: Assignment[]): { assignment: Assignment; name: string }[] {
  const labels = assignments.map((assignment): Label => ({ assignment, qualifiers: [] }));
  for (const getQualifier of QUALIFIERS) {
    for (const namesakes of groupBy(labels, formatLabel).values()) {
      if (new Set(namesakes.map(({ assignment }) => getQualifier(assignment))).size === 1) continue;
      for (const label of namesakes) label.qualifiers.push(getQualifier(label.assignment));
    }
  }
  return labels.map((label) => ({ assignment: label.assignment, name: formatLabel(label) }));
}

/** The returned function numbers a name that is in use. Case is ignored, as in ops.find_route. */
export function createNameRegistry(namesInUse: string[]): (name: string) => string {
  const lowerCaseNames = new Set(namesInUse.map((name) => name.toLowerCase()));
  return function reserveName(name) {
    const baseName = truncateText(name, MAX_UNNUMBERED_LENGTH);
    let uniqueName = baseName;
    for (let number = 2; lowerCaseNames.has(uniqueName.toLowerCase()); number++) {
      uniqueName = `${baseName} #${number}`;
    }
    lowerCaseNames.add(uniqueName.toLowerCase());
    return uniqueName;
  };
}
