import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { cents, createTextSchema, id } from './fields';

export const CODE_LENGTH = 6;

const EMAIL_MESSAGE = 'Enter an email address like ana@example.com.';
const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

const code = z
  .string()
  .overwrite((text) => text.replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);

export const personName = createTextSchema(80)
  .min(1, 'Enter your name.')
  .overwrite((text) => text.replace(/\s+/g, ' '));

const account = z.object({
  id,
  role: z.enum(['rider', 'driver']),
  name: z.string().nullable(),
  email: z.string().nullable(),
  reminders_enabled: z.boolean(),
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
  owed_cents: cents.describe('Unpaid charges that the card has refused at least once.'),
  currency: z.string(),
  is_blocked: z.boolean().describe('A charge has failed, so new bookings are refused.'),
});
export type Account = z.infer<typeof account>;
export type Role = Account['role'];

export const requestCode = defineEndpoint({
  method: 'POST',
  path: '/auth/otp/request',
  access: 'public',
  summary: 'Email a one-time sign-in code',
  body: z.object({ email }),
});

export const verifyCode = defineEndpoint({
  method: 'POST',
  path: '/auth/otp/verify',
  access: 'public',
  summary: 'Exchange a code for a session token, creating the account if it is new',
  body: z.object({ email, code }),
  response: z.object({ token: z.string(), account }),
});

export const signOut = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'user',
  summary: 'Revoke this session, or every session of the account',
  body: z.object({ everywhere: z.boolean() }),
});

export const getAccount = defineEndpoint({
  method: 'GET',
  path: '/me',
  access: 'user',
  summary: 'Read the signed-in account',
  response: account,
});

export const updateAccount = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  access: 'user',
  summary: 'Change the name or the reminder setting',
  body: z.object({ name: personName, reminders_enabled: z.boolean() }).partial(),
  response: account,
});

export const deleteAccount = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  access: 'user',
  summary: 'Delete personal data and anonymise financial records',
});
