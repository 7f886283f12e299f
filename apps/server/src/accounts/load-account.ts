import type { Account } from '@shuttle/domain/contract/accounts';
import { sql, type Queryable } from '../database/database';
import { requireFound } from '../http/errors';

export async function loadAccount(db: Queryable, userId: string): Promise<Account> {
  const accounts = await db.query<Account>(sql`
    select
      profile.id, role, name, email, reminders_enabled, setting.currency,
      (
        select json_build_object('brand', brand, 'last4', last4)
        from payment_method where user_id = profile.id and is_default
      ) as card,
      (
        select coalesce(sum(amount_cents), 0)
        from charge where rider_id = profile.id and settled_on is null and attempts > 0
      ) as owed_cents,
      app.get_booking_block(profile.id) is not distinct from 'payment_failed' as is_blocked
    from profile, setting
    where profile.id = ${userId}`);
  return requireFound(accounts, 'account');
}
