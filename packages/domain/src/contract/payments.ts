import { z } from 'zod';
import { getAccount } from './accounts';
import { defineEndpoint } from './endpoint';
import {
  cents,
  createPageSchema,
  createTextSchema,
  id,
  localDate,
  localTime,
  pageQuery,
} from './fields';

export const saveCard = defineEndpoint({
  method: 'PUT',
  path: '/me/card',
  access: 'rider',
  summary: 'Replace the stored card, and retry what is owed with it',
  body: z.object({
    token: createTextSchema(2000).min(1),
    brand: createTextSchema(40).min(1),
    last4: z.string().regex(/^\d{4}$/, 'Expected four digits.'),
  }),
  response: getAccount.response,
});

export const payOwedCharges = defineEndpoint({
  method: 'POST',
  path: '/charges/pay',
  access: 'rider',
  summary: 'Retry what is owed now',
  response: getAccount.response,
});

const receipt = z.object({
  id,
  booking_id: id,
  date: localDate,
  pickup_time: localTime,
  route_name: z.string(),
  pickup_name: z.string(),
  dropoff_name: z.string(),
  km: z.number(),
  amount_cents: cents,
  refunded_cents: cents,
  currency: z.string(),
  status: z.enum(['pending', 'succeeded', 'failed', 'written_off']),
});
export type Receipt = z.infer<typeof receipt>;

export const RECEIPT_STATUS_LABELS: Record<Receipt['status'], string> = {
  pending: 'Pending',
  succeeded: 'Paid',
  failed: 'Failed',
  written_off: 'Waived',
};

export const listReceipts = defineEndpoint({
  method: 'GET',
  path: '/charges',
  access: 'rider',
  summary: 'List charges, latest first',
  query: pageQuery,
  response: createPageSchema(receipt),
});

export const getStatement = defineEndpoint({
  method: 'GET',
  path: '/statements/:month',
  access: 'rider',
  summary: "Download a month's charges as CSV",
  params: z.object({
    month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected a month like 2027-03.'),
  }),
  response: z.string(),
  contentType: 'text/csv',
});
