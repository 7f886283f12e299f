import { PUSH_CHANNEL_ID } from '@shuttle/domain/contract/notices';
import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { sql } from '../database/database';
import type { Dependencies } from '../services';

// Expo takes 100 messages and 300 receipt ids in a request.
const MAX_DEVICES_PER_USER = 4;
const NOTICE_BATCH_SIZE = 100 / MAX_DEVICES_PER_USER;
const RECEIPT_BATCH_SIZE = 300;

const RETRY_SECONDS = 30;

/** A push about a moving van misleads if it arrives late. The notice stays in the inbox. */
function getLifetimeSeconds(kind: string): number {
  if (kind === 'van_near') return 5 * 60;
  return kind === 'running_late' || kind === 'cancellation_reminder' ? 30 * 60 : 24 * 3600;
}

type DueNotice = {
  id: string;
  kind: string;
  title: string;
  body: string;
  link: string | null;
  age_seconds: number;
  tokens: string[];
};

function buildMessages({ id, kind, title, body, link, age_seconds, tokens }: DueNotice) {
  const ttl = getLifetimeSeconds(kind) - age_seconds;
  if (ttl <= 0) return [];
  const data = { notice_id: id, link };
  return tokens.map((to) => ({
    to,
    title,
    body,
    data,
    ttl,
    priority: 'high' as const,
    sound: 'default',
    channelId: PUSH_CHANNEL_ID,
  }));
}

type PushResult = { token: string; outcome: ExpoPushTicket | ExpoPushReceipt | undefined };

/** Drops the tokens of unregistered devices, and logs other errors, such as InvalidCredentials. */
async function handlePushErrors({ db, logger }: Dependencies, results: PushResult[]) {
  for (const { token, outcome } of results) {
    if (outcome?.status !== 'error') continue;
    const code = outcome.details?.error;
    if (code === 'DeviceNotRegistered') {
      await db.query(sql`delete from push_token where token = ${token}`);
    } else {
      logger.warn({ code }, 'push not delivered');
    }
  }
}

export async function sendPushes(dependencies: Dependencies): Promise<boolean> {
  const { db, push } = dependencies;
  const notices = await db.query<DueNotice>(sql`
    update notice set push_due_at = get_current_time() + ${RETRY_SECONDS} * interval '1 second'
    where id = any (array(
      select id from notice where push_due_at <= get_current_time()
      order by push_due_at limit ${NOTICE_BATCH_SIZE}
      for no key update skip locked
    ))
    returning
      id, kind, title, body, link,
      extract(epoch from get_current_time() - created_at)::int as age_seconds,
      array(
        select token from push_token
        join session on session.id = push_token.session_id
        where push_token.user_id = notice.user_id and expires_at > get_current_time()
        order by expires_at desc limit ${MAX_DEVICES_PER_USER}
      ) as tokens`);
  if (notices.length === 0) return false;

  const messages = notices.flatMap(buildMessages);
  const tickets = messages.length > 0 ? await push.send(messages) : [];
  const results = messages.map(({ to }, index) => ({ token: to, outcome: tickets[index] }));
  const accepted = results.flatMap(({ token, outcome }) =>
    outcome?.status === 'ok' ? [{ id: outcome.id, token }] : [],
  );

  await db.query(
    sql`update notice set push_due_at = null where id = any (${notices.map(({ id }) => id)})`,
  );
  await handlePushErrors(dependencies, results);
  await db.query(sql`
    insert into push_ticket (id, token)
    select id, token
    from json_to_recordset(${JSON.stringify(accepted)}) as accepted (id text, token text)
    join push_token using (token)
    for key share of push_token
    on conflict do nothing`);
  return notices.length === NOTICE_BATCH_SIZE;
}

/** A receipt is Apple's or Google's answer. Expo usually has it in 15 minutes, and keeps it a day. */
export async function readPushReceipts(dependencies: Dependencies): Promise<boolean> {
  const { db, push } = dependencies;
  await db.query(
    sql`delete from push_ticket where sent_at < get_current_time() - interval '24 hours'`,
  );
  const tickets = await db.query<{ id: string; token: string }>(sql`
    update push_ticket set checked_at = get_current_time()
    where id = any (array(
      select id from push_ticket where checked_at <= get_current_time() - interval '15 minutes'
      order by checked_at limit ${RECEIPT_BATCH_SIZE}
      for no key update skip locked
    ))
    returning id, token`);
  if (tickets.length === 0) return false;

  const receipts = await push.getReceipts(tickets.map(({ id }) => id));
  const results = tickets.map(({ id, token }) => ({ token, outcome: receipts[id] }));
  await handlePushErrors(dependencies, results);
  await db.query(sql`delete from push_ticket where id = any (${Object.keys(receipts)})`);
  return tickets.length === RECEIPT_BATCH_SIZE;
}
