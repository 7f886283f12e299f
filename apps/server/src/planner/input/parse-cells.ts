// Each parser returns undefined for text that is invalid or ambiguous.

import { WEEKDAY_NAMES } from '../../cli/weekday-names';

const WEEKDAY_ALIASES = new Map([
  ['weekdays', 'mon-fri'],
  ['weekends', 'sat-sun'],
  ['daily', 'mon-sun'],
]);

const TIME_PATTERN =
  /^(\d{1,2})(?:[:h]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?|h|(?=[ap]))(?:([ap])\.?m\.?)?$/;

/** Returns the minute of the day. Seconds are dropped, which never makes a rider late. */
export function parseTimeOfDay(text: string): number | undefined {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return undefined;
  const hours = Number(match[1]);
  const minutes = Number(match[2] ?? 0);
  const meridiem = match[3];
  if (!meridiem) return hours < 24 ? hours * 60 + minutes : undefined;
  if (hours < 1 || hours > 12) return undefined;
  return ((hours % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minutes;
}

function parseWeekday(text: string): number | undefined {
  if (/^[1-7]$/.test(text)) return Number(text);
  const index = WEEKDAY_NAMES.findIndex((name) => name.startsWith(text));
  return text.length >= 2 && index >= 0 ? index + 1 : undefined;
}

/** Parses one day or a range, which may wrap around the end of the week. */
function parseWeekdayRange(text: string): number[] | undefined {
  const bounds = (WEEKDAY_ALIASES.get(text) ?? text).split('-').map(parseWeekday);
  const first = bounds[0];
  const last = bounds.at(-1);
  if (!first || !last || bounds.length > 2) return undefined;
  const length = ((last - first + 7) % 7) + 1;
  return Array.from({ length }, (_, offset) => ((first - 1 + offset) % 7) + 1);
}

/** Returns ISO weekdays in ascending order. */
export function parseWeekdays(text: string): number[] | undefined {
  const ranges = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–—] ?| to /g, '-')
    .split(/[ ,;/|&]+/)
    .filter((token) => token !== '' && token !== 'and')
    .map(parseWeekdayRange);
  if (ranges.length === 0 || !ranges.every((range) => range !== undefined)) return undefined;
  return [...new Set(ranges.flat())].sort((a, b) => a - b);
}
