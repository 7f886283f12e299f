import { z } from 'zod';
import { trip } from './bookings';
import { defineEndpoint } from './endpoint';
import { idParams } from './fields';

export const setNotComing = defineEndpoint({
  method: 'PUT',
  path: '/bookings/:id/not-coming',
  access: 'rider',
  summary: 'After the cutoff, tell the driver not to wait, or take that back',
  params: idParams,
  body: z.object({ is_not_coming: z.boolean() }),
  response: trip,
});
