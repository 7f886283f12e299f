import { z } from 'zod';

export const id = z.guid('Expected an id.').toLowerCase();
export const idParams = z.object({ id });

export const instant = z.iso
  .datetime({ offset: true, error: 'Expected an ISO 8601 instant.' })
  .regex(/^(19|2\d)\d\d-.{1,30}$/, 'Expected a year from 1900 to 2999.')
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'Expected an offset of at most 14 hours.');

const DATE_MESSAGE = 'Choose a date.';
export const localDate = z.iso.date(DATE_MESSAGE).regex(/^2/, DATE_MESSAGE);
export const localTime = z.iso.time({ precision: -1, error: 'Enter a time like 08:30.' });

export const cents = z.int32().nonnegative();

/** About 0.1 mm. PostgreSQL raises an underflow error on arithmetic with far smaller angles. */
const MIN_NONZERO_DEGREES = 1e-9;

function createDegreesSchema(maxDegrees: number) {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite((degrees) => (Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees));
}

export const latitude = createDegreesSchema(90);
export const longitude = createDegreesSchema(180);
export const coordinates = z.object({ lat: latitude, lng: longitude });

export const weekdays = z
  .array(z.int().min(1).max(7))
  .min(1, 'Choose at least one day.')
  .max(7)
  .overwrite((days) => [...new Set(days)].sort((first, second) => first - second))
  .describe('1 is Monday and 7 is Sunday.');

/** Trimmed user text. PostgreSQL cannot store the NUL character. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !text.includes('\0'), 'Remove the invisible NUL character.');
}

export const bookingStatus = z.enum([
  'requested',
  'confirmed',
  'cancelled',
  'boarded',
  'no_show',
  'completed',
]);
export type BookingStatus = z.infer<typeof bookingStatus>;

export const runStatus = z.enum(['scheduled', 'in_progress', 'finished', 'cancelled']);
export type RunStatus = z.infer<typeof runStatus>;

export const PAGE_SIZE = 40;
export const pageQuery = z.object({
  after: id.optional().describe('The `next` value of the previous page.'),
});
export type Page<Item> = { items: Item[]; next: string | null };

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: id.nullable() });
}
