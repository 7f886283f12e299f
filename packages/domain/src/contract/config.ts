import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { localDate } from './fields';

const config = z.object({
  live_tracking_enabled: z.boolean(),
  map_style_url: z.string(),
  currency: z.string(),
  today: localDate.describe("In the service's time zone."),
  places_version: z.string().describe('Changes when GET /places does.'),
  operator_name: z.string().nullable(),
  operator_email: z.string().nullable(),
  operator_phone: z.string().nullable(),
});
export type Config = z.infer<typeof config>;

export const getConfig = defineEndpoint({
  method: 'GET',
  path: '/config',
  access: 'public',
  summary: 'Read the flags and settings of the service',
  response: config,
});
