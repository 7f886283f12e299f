import { z } from 'zod';
import { parseDegrees } from '../../cli/parse-degrees';

/** `parse` returns undefined for text that is invalid or ambiguous. */
export type CellFormat<Value> = { expected: string; parse: (text: string) => Value | undefined };

const MAX_NAME_LENGTH = 200;
// "1.000" could mean a thousand, so at most two zero decimals are accepted.
const WHOLE_NUMBER_PATTERN = /^\d+([.,]00?|([.,]\d+)?e\+\d+)?$/i;
const TIME_PATTERN = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d)(?:\.0+)?)?\s*(?:([ap])\.?m\.?)?$/;
const DATE_PATTERN = /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)(?:[ T]00:00(?::00)?)?$/;
const isoDate = z.iso.date();

function parseWholeNumber(text: string): number | undefined {
  const value = Number(text.replace(',', '.'));
  return WHOLE_NUMBER_PATTERN.test(text) && Number.isSafeInteger(value) ? value : undefined;
}

function parseName(text: string): string | undefined {
  const name = text
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .normalize();
  return name.length > 0 && name.length <= MAX_NAME_LENGTH ? name : undefined;
}

function parseSeconds(text: string): number | undefined {
  const match = TIME_PATTERN.exec(text.toLowerCase());
  if (!match) return undefined;
  const [, hourText, minutes, seconds = 0, meridiem] = match;
  let hours = Number(hourText);
  if (meridiem) {
    if (hours < 1 || hours > 12) return undefined;
    hours = (hours % 12) + (meridiem === 'p' ? 12 : 0);
  }
  return hours * 3600 + Number(minutes) * 60 + Number(seconds);
}

function parseDate(text: string): string | undefined {
  // A spreadsheet may take 20270131 for a number and reformat it.
  const match = DATE_PATTERN.exec(String(parseWholeNumber(text) ?? text));
  return isoDate.safeParse(match?.slice(1).join('-')).data;
}

function parseTimeZone(timeZone: string): string | undefined {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}

function createCodeFormat(values: Record<number, boolean>): CellFormat<boolean> {
  return {
    expected: `one of ${Object.keys(values).join(', ')}`,
    parse: (text) => values[parseWholeNumber(text) ?? NaN],
  };
}

export function createReferenceFormat<Value>(
  valuesById: Map<string, Value>,
  fileName: string,
): CellFormat<Value> {
  return { expected: `an id from ${fileName}`, parse: (id) => valuesById.get(id) };
}

export const ID: CellFormat<string> = { expected: 'an id', parse: (text) => text };
export const NAME: CellFormat<string> = {
  expected: `a name of at most ${MAX_NAME_LENGTH} characters`,
  parse: parseName,
};
export const WHOLE_NUMBER: CellFormat<number> = {
  expected: 'a whole number',
  parse: parseWholeNumber,
};
export const TIME: CellFormat<number> = {
  expected: 'a time such as 07:45:00 or 25:10:00',
  parse: parseSeconds,
};
export const DATE: CellFormat<string> = { expected: 'a date such as 20270131', parse: parseDate };
export const TIME_ZONE: CellFormat<string> = {
  expected: 'a time zone such as America/Sao_Paulo',
  parse: parseTimeZone,
};
export const LATITUDE: CellFormat<number> = {
  expected: 'degrees from -90 to 90',
  parse: (text) => parseDegrees(text, 90),
};
export const LONGITUDE: CellFormat<number> = {
  expected: 'degrees from -180 to 180',
  parse: (text) => parseDegrees(text, 180),
};
export const WEEKDAY_FLAG = createCodeFormat({ 0: false, 1: true });
export const EXCEPTION_TYPE = createCodeFormat({ 1: true, 2: false });
/** Types 2 and 3 mean "by arrangement", and a booking is one. */
export const BOARDING_TYPE = createCodeFormat({ 0: true, 1: false, 2: true, 3: true });
