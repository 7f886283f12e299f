import { issueTestCard, type CardBehavior } from '@shuttle/dev/stand-ins/test-cards';
import { requestCode, verifyCode } from '@shuttle/domain/contract/accounts';
import { ApiError } from '@shuttle/domain/contract/errors';
import { savePushToken } from '@shuttle/domain/contract/notices';
import { payOwedCharges, saveCard } from '@shuttle/domain/contract/payments';
import { waitUntil } from '../wait-until';
import type { Context, Rider } from './create-world';

const DECLINED_CARD_PERCENT = 6;

/** Returns the account's id. */
export async function signInByMail(
  { system, records }: Context,
  { email, client }: Pick<Rider, 'email' | 'client'>,
): Promise<string> {
  const { token, account } = await waitUntil(`${email} is signed in`, async () => {
    await client.call(requestCode, { body: { email } });
    const code = system.mailCatcher.getLatestCode(email);
    try {
      return await client.call(verifyCode, { body: { email, code } });
    } catch (error) {
      // A code works once, so after a lost response the rider needs a new one.
      if (error instanceof ApiError && error.code === 'wrong_code') return null;
      throw error;
    }
  });
  client.token = token;
  records.actionCounts.incrementCount('sign-ins by mail');
  return account.id;
}

async function addCard({ records }: Context, rider: Rider, behavior: CardBehavior): Promise<void> {
  const card = issueTestCard(behavior);
  await rider.client.call(saveCard, { body: card });
  records.cardTokens.set(rider.id, [...(records.cardTokens.get(rider.id) ?? []), card.token]);
}

export async function setUpAccount(context: Context, rider: Rider): Promise<void> {
  rider.id ||= await signInByMail(context, rider);
  await rider.client.call(savePushToken, { body: { token: `ExpoPushToken[${rider.id}]` } });
  const isDeclined = context.random.pickBoolean(DECLINED_CARD_PERCENT);
  await addCard(context, rider, isDeclined ? 'refuse' : 'approve');
}

/** Tries "Pay now" on the stored card, and then replaces it with one that works. */
export async function replaceCard(context: Context, rider: Rider): Promise<void> {
  await rider.client.call(payOwedCharges);
  await addCard(context, rider, 'approve');
  context.records.actionCounts.incrementCount('card replacements');
}
