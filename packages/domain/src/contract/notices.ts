import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createPageSchema, id, localDate, localTime, pageQuery } from './fields';

export const PUSH_CHANNEL_ID = 'trips';

const notice = z.object({
  id,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  link: z.string().nullable().describe('The path of the screen that a tap opens.'),
  date: localDate,
  time: localTime,
  is_read: z.boolean(),
});
export type Notice = z.infer<typeof notice>;

export const listNotices = defineEndpoint({
  method: 'GET',
  path: '/notices',
  access: 'user',
  summary: 'List the inbox, latest first',
  query: pageQuery,
  response: createPageSchema(notice),
});

export const getUnreadNotices = defineEndpoint({
  method: 'GET',
  path: '/notices/unread',
  access: 'user',
  summary: 'Count unread notices, and list the latest unread trip changes',
  response: z.object({ count: z.int(), trip_changes: z.array(notice) }),
});

export const markNoticesRead = defineEndpoint({
  method: 'POST',
  path: '/notices/read',
  access: 'user',
  summary: 'Mark a notice as read, alone or with all earlier ones',
  body: z.object({ id, include_earlier: z.boolean().default(false) }),
});

export const savePushToken = defineEndpoint({
  method: 'PUT',
  path: '/me/push-token',
  access: 'user',
  summary: 'Send pushes to this device until its session ends',
  body: z.object({
    token: z
      .string()
      .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'Expected an Expo push token.'),
  }),
});
