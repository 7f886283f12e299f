import * as contract from '@shuttle/domain/contract/accounts';
import { sql } from '../database/database';
import { defineRoute } from '../http/route';
import { loadAccount } from './load-account';
import { exchangeSignInCode, sendSignInCode } from './sign-in';

export const accountRoutes = [
  defineRoute(contract.requestCode, sendSignInCode),
  defineRoute(contract.verifyCode, exchangeSignInCode),
  defineRoute(contract.getAccount, ({ db, user }) => loadAccount(db, user.id)),

  defineRoute(contract.signOut, async ({ db, user, body }) => {
    await db.query(sql`
      delete from session where user_id = ${user.id} and (${body.everywhere} or id = ${user.sessionId})`);
  }),

  defineRoute(contract.updateAccount, async ({ db, user, body }) => {
    await db.query(sql`
      update profile set
        name = coalesce(${body.name}, name),
        reminders_enabled = coalesce(${body.reminders_enabled}, reminders_enabled)
      where id = ${user.id}`);
    return loadAccount(db, user.id);
  }),

  defineRoute(contract.deleteAccount, async ({ db, user }) => {
    await db.query(sql`delete from profile where id = ${user.id}`);
  }),
];
