import { z } from 'zod';
import { errorBody } from './errors';
import { id } from './fields';
import { tracking } from './tracking';

export const LIVE_SOCKET_PATH = '/live';
export const HEARTBEAT_INTERVAL_MS = 10_000;

export const SOCKET_CLOSE_CODES = {
  restarting: 1012,
  unauthenticated: 4401,
  timeout: 4408,
  limitExceeded: 4429,
} as const;

/** A kind of data that an open app refetches when it changes. */
const topic = z.enum([
  'account',
  'bookings',
  'charges',
  'config',
  'notices',
  'requests',
  'routes',
  'runs',
  'tracking',
]);
export type Topic = z.infer<typeof topic>;

// Browsers cannot set socket headers, and a token in the URL would reach proxy logs.
export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.literal('watch'), run_id: id.nullable() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessage>;

export const serverMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('changed'), topic }),
  z.object({ type: z.literal('tracking'), tracking }),
  errorBody.extend({ type: z.literal('error') }),
]);
export type ServerMessage = z.infer<typeof serverMessage>;
