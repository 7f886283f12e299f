import * as contract from '@shuttle/domain/contract/payments';
import { loadAccount } from '../accounts/load-account';
import { limitUserAction } from '../accounts/rate-limits';
import { sql } from '../database/database';
import { PAGE_QUERY_LIMIT, toPage } from '../http/page';
import { defineRoute } from '../http/route';
import { collectRequestedRetries, requestRetries } from './collect-charges';
import { buildStatement } from './statement';

// Stops an account from being used to test stolen cards.
const MAX_PAYMENT_ACTIONS_PER_HOUR = 20;

export const paymentRoutes = [
  defineRoute(contract.saveCard, async (context) => {
    const { db, user, body } = context;
    await limitUserAction(context, 'payment', MAX_PAYMENT_ACTIONS_PER_HOUR);
    await db.runTransaction(async (transaction) => {
      await transaction.query(sql`
        insert into payment_method (user_id, provider_token, brand, last4)
        values (${user.id}, ${body.token}, ${body.brand}, ${body.last4})
        on conflict (user_id) where is_default do update
        set provider_token = excluded.provider_token, brand = excluded.brand, last4 = excluded.last4`);
      await requestRetries(transaction, user.id);
    });
    await collectRequestedRetries(context, user.id);
    return loadAccount(db, user.id);
  }),

  defineRoute(contract.payOwedCharges, async (context) => {
    await limitUserAction(context, 'payment', MAX_PAYMENT_ACTIONS_PER_HOUR);
    await requestRetries(context.db, context.user.id);
    await collectRequestedRetries(context, context.user.id);
    return loadAccount(context.db, context.user.id);
  }),

  defineRoute(contract.listReceipts, async ({ db, user, query }) => {
    const afterCursor = query.after
      ? sql`(date, pickup_at, id) < (
          select date, pickup_at, id from app.receipt where id = ${query.after} and rider_id = ${user.id})`
      : sql`true`;
    return toPage(
      await db.query<contract.Receipt>(sql`
        select * from app.receipt
        where rider_id = ${user.id} and ${afterCursor}
        order by date desc, pickup_at desc, id desc
        limit ${PAGE_QUERY_LIMIT}`),
    );
  }),

  defineRoute(contract.getStatement, buildStatement),
];
