import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type requestCode, type verifyCode } from '@shuttle/domain/contract/accounts';
import { ApiError } from '@shuttle/domain/contract/errors';
import { sql } from '../database/database';
import type { RequestContext } from '../http/route';
import { loadAccount } from './load-account';
import { recordEvent, requireWithinLimits, type RateLimit } from './rate-limits';
import { createSession } from './sessions';
import type { TokenCodec } from './tokens';

const CODE_LIFETIME_MINUTES = 10;

/**
 * A code always works on the network that requested it. Only the newest few work elsewhere, since
 * otherwise requesting codes from many networks would multiply the odds of each guess.
 */
const PORTABLE_CODE_COUNT = 2;

/**
 * One network cannot use up an email's daily allowance, so a stranger cannot lock a rider out.
 * A network's own allowance is large, because a whole office may share one address.
 */
function buildLimits(
  tokens: TokenCodec,
  action: string,
  email: string,
  network: string,
): RateLimit[] {
  const emailAndNetworkKey = tokens.hash(action, email, network);
  return [
    { key: emailAndNetworkKey, maxCount: action === 'wrong_code' ? 5 : 10, windowHours: 1 },
    { key: emailAndNetworkKey, maxCount: 20, windowHours: 24 },
    { key: tokens.hash(action, email), maxCount: 80, windowHours: 24 },
    { key: tokens.hash(action, network), maxCount: 1000, windowHours: 1 },
  ];
}

export async function sendSignInCode(context: RequestContext<typeof requestCode>): Promise<void> {
  const { db, tokens, mailer, logger } = context;
  const { email } = context.body;
  const network = context.getNetwork();
  const emailHash = tokens.hash(email);
  const limits = buildLimits(tokens, 'code_request', email, network);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  const undoEvent = await db.runTransaction(async (transaction) => {
    await requireWithinLimits(
      transaction,
      emailHash,
      limits,
      'Too many codes were requested. Use the last one, or try again later.',
    );
    await transaction.query(sql`
      insert into sign_in_code (email_hash, network_hash, code_hash, expires_at)
      values (
        ${emailHash}, ${tokens.hash(network)}, ${tokens.hash(email, code)},
        get_current_time() + ${CODE_LIFETIME_MINUTES} * interval '1 minute'
      )
      on conflict (email_hash, network_hash)
      do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
    return recordEvent(transaction, limits);
  });

  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Shuttle sign-in code`,
      text:
        `Your sign-in code is ${code}.\n\n` +
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    // Only the error code: an SMTP reply may quote the recipient or the subject.
    logger.error({ smtp_error: (error as NodeJS.ErrnoException).code }, 'sending mail failed');
    await undoEvent(db);
    throw new ApiError(
      503,
      'mail_unavailable',
      'We could not send the email. Try again in a moment.',
    );
  }
}

export async function exchangeSignInCode(context: RequestContext<typeof verifyCode>) {
  const { db, tokens } = context;
  const { email, code } = context.body;
  const emailHash = tokens.hash(email);
  const network = context.getNetwork();
  const limits = buildLimits(tokens, 'wrong_code', email, network);

  const claims = await db.runTransaction(async (transaction) => {
    await requireWithinLimits(
      transaction,
      emailHash,
      limits,
      'Too many wrong codes. Try again later.',
    );
    const usedCodes = await transaction.query(sql`
      delete from sign_in_code
      where email_hash = ${emailHash}
        and code_hash = ${tokens.hash(email, code)}
        and expires_at > get_current_time()
        and (
          network_hash = ${tokens.hash(network)}
          or network_hash in (
            select network_hash from sign_in_code
            where email_hash = ${emailHash}
            order by expires_at desc
            limit ${PORTABLE_CODE_COUNT}
          )
        )
      returning true`);
    if (usedCodes.length === 0) {
      await recordEvent(transaction, limits);
      return null;
    }

    await transaction.query(
      sql`insert into profile (email) values (${email}) on conflict do nothing`,
    );
    const profile = await transaction.queryOne<{ id: string }>(
      sql`select id from profile where email = ${email}`,
    );
    return createSession(transaction, profile.id);
  });

  // Thrown after the commit, so that the wrong guess stays counted.
  if (!claims) throw new ApiError(400, 'wrong_code', 'That code is wrong or has expired.');
  return { token: tokens.sign(claims), account: await loadAccount(db, claims.sub) };
}
