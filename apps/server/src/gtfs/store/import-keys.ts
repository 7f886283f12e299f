// import_key is a query string. It records where a row came from and the values last imported, so
// a column that differs from them is known to be the operator's edit. Text of unbounded length is
// hashed, to fit the column's index.

import { z } from 'zod';

export const routeKey = z.object({
  feedId: z.string(),
  lineIdHash: z.string(),
  lineNameHash: z.string(),
  patternKey: z.string(),
  /** Covers the stops, shape and time zone. */
  geometryHash: z.string(),
  nameHash: z.string(),
  rate: z.coerce.number(),
  /** True if the import, and not the operator, deactivated the row. */
  isWithdrawn: z.stringbool(),
});
export type RouteKey = z.infer<typeof routeKey>;

export const scheduleKey = z.object({
  departureKey: z.string(),
  tripIdHash: z.string(),
  minuteOfDay: z.coerce.number(),
  weekdays: z.string().transform((text) => text.split(',').filter(Boolean).map(Number)),
  isWithdrawn: z.stringbool(),
});
export type ScheduleKey = z.infer<typeof scheduleKey>;

/** The row's `id` makes the text unique. */
export function formatImportKey({ id, key }: { id: string; key: RouteKey | ScheduleKey }): string {
  const fields = Object.entries({ ...key, id }).map(([name, value]) => [name, String(value)]);
  return new URLSearchParams(fields).toString();
}

export function parseImportKey<Key>(schema: z.ZodType<Key>, text: string | null): Key | undefined {
  return schema.safeParse(Object.fromEntries(new URLSearchParams(text ?? ''))).data;
}

/** Returns `next`, unless the operator has changed the value since it was imported. */
export function mergeValue<Value extends number | number[]>(
  current: Value,
  lastImported: Value,
  next: Value,
): Value {
  return String(current) === String(lastImported) ? next : current;
}
