import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, id, idParams, latitude, localTime, longitude, weekdays } from './fields';

/** "8", "830", "8.30", "8h30" and "8:30 pm" become "hh:mm". Other text is returned unchanged. */
function normalizeTypedTime(text: string): string {
  const compact = text.toLowerCase().replace(/\s/g, '');
  const match = /^(\d{1,2}?)(?:[:.,h]?(\d{2})(?::00)?|h)?(?:([ap])\.?m?\.?)?$/.exec(compact);
  if (!match) return text;
  const [, hourText, minutes = '00', meridiem] = match;
  let hour = Number(hourText);
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** The fields that a rider types. The places come from the pickers. */
export const requestDetails = z.object({
  arrive_by: z.string().overwrite(normalizeTypedTime).pipe(localTime),
  weekdays,
  note: createTextSchema(300).default(''),
});

const placeLabel = createTextSchema(200).min(1).default('Point on the map');

const routeRequest = z.object({
  id,
  origin_label: z.string(),
  dest_label: z.string(),
  arrive_by: localTime,
  weekdays: z.array(z.int()),
  note: z.string().nullable(),
  status: z.enum(['open', 'planned', 'opened', 'declined']),
  similar_rider_count: z.int().nullable().describe('Null below three.'),
  link: z.string().nullable().describe('Route Detail of a departure that serves the request.'),
});
export type RouteRequest = z.infer<typeof routeRequest>;

export const listRouteRequests = defineEndpoint({
  method: 'GET',
  path: '/route-requests',
  access: 'rider',
  summary: "List the rider's own route requests",
  response: z.array(routeRequest),
});

export const createRouteRequest = defineEndpoint({
  method: 'POST',
  path: '/route-requests',
  access: 'rider',
  summary: 'Ask for a new route. A rider may have five open requests',
  body: requestDetails.extend({
    id: id.describe('Chosen by the client. A repeat is saved once.'),
    origin_lat: latitude,
    origin_lng: longitude,
    origin_label: placeLabel,
    dest_lat: latitude,
    dest_lng: longitude,
    dest_label: placeLabel,
  }),
});

export const withdrawRouteRequest = defineEndpoint({
  method: 'DELETE',
  path: '/route-requests/:id',
  access: 'rider',
  summary: 'Withdraw a route request',
  params: idParams,
});
