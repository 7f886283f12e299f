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

function isDeviceUnregistered(result: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  return result?.status === 'error' && result.details?.error === 'DeviceNotRegistered';
}

export async function sendPushes({ db, push }: Dependencies): Promise<boolean> {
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
        where push_token.user_id = notice.user_id
        order by expires_at desc limit ${MAX_DEVICES_PER_USER}
      ) as tokens`);
  if (notices.length === 0) return false;

  const messages = notices.flatMap(buildMessages);
  const tickets = messages.length > 0 ? await push.send(messages) : [];
  const results = messages.map((message, index) => ({ token: message.to, ticket: tickets[index] }));
  const accepted = results.flatMap(({ token, ticket }) =>
    ticket?.status === 'ok' ? [{ id: ticket.id, token }] : [],
  );
  const unregistered = results.filter(({ ticket }) => isDeviceUnregistered(ticket));

  await db.query(
    sql`update notice set push_due_at = null where id = any (${notices.map(({ id }) => id)})`,
  );
  await db.query(
    sql`delete from push_token where token = any (${unregistered.map(({ token }) => token)})`,
  );
  await db.query(sql`
    insert into push_ticket (id, token)
    select id, token
    from json_to_recordset(${JSON.stringify(accepted)}) as accepted (id text, token text)
    join push_token using (token)
    for key share of push_token
    on conflict do nothing`);
  return notices.length === NOTICE_BATCH_SIZE;
}

/** Receipts report the devices that Apple or Google no longer know. Expo has them after 15 minutes. */
export async function readPushReceipts({ db, push }: Dependencies): Promise<boolean> {
  const tickets = await db.query<{ id: string; token: string }>(sql`
    select id, token from push_ticket
    where sent_at <= get_current_time() - interval '15 minutes'
    order by sent_at limit ${RECEIPT_BATCH_SIZE}`);
  if (tickets.length === 0) return false;

  const ticketIds = tickets.map(({ id }) => id);
  const receipts = await push.getReceipts(ticketIds);
  const unregistered = tickets.filter(({ id }) => isDeviceUnregistered(receipts[id]));
  await db.query(
    sql`delete from push_token where token = any (${unregistered.map(({ token }) => token)})`,
  );
  await db.query(sql`delete from push_ticket where id = any (${ticketIds})`);
  return tickets.length === RECEIPT_BATCH_SIZE;
}
