import type { CancelReason } from '@shuttle/domain/contract/bookings';
import type { BookingStatus } from '@shuttle/domain/contract/fields';
import { listNotices, type Notice } from '@shuttle/domain/contract/notices';
import { sql } from '@shuttle/server/database/database';
import pMap from 'p-map';
import type { Client } from '../workload/client';
import type { Context, World } from '../workload/create-world';

const MAX_INBOX_PAGES = 100;

export type BookingRow = {
  id: string;
  reservation_id: string;
  run_id: string;
  rider_id: string;
  status: BookingStatus;
  cancel_reason: CancelReason | null;
  price_cents: number;
  currency: string;
  created_at: string;
  pickup_at: string;
};

export type ChargeRow = {
  id: string;
  booking_id: string;
  rider_id: string;
  amount_cents: number;
  currency: string;
  status: string;
  attempts: number;
  processor_ref: string | null;
};

type RunRow = { id: string; seats_taken: number };

async function readInbox({ id, client }: { id: string; client: Client }) {
  const notices: Notice[] = [];
  let after: string | undefined;
  for (let pageCount = 0; pageCount < MAX_INBOX_PAGES; pageCount++) {
    const page = await client.call(listNotices, { query: { after } });
    notices.push(...page.items);
    if (page.next === null) return notices.map((notice) => ({ ...notice, userId: id }));
    after = page.next;
  }
  throw new Error(`The inbox of user ${id} has more than ${MAX_INBOX_PAGES} pages.`);
}

/** The final state: the tables, each inbox as its owner reads it, and what the services received. */
export async function takeSnapshot({ system, profile }: Context, { riders, drivers }: World) {
  const { db, processor, pushServer } = system;
  const inboxes = await pMap([...riders, ...drivers], readInbox, {
    concurrency: profile.concurrency,
  });
  return {
    runs: await db.query<RunRow>(sql`select * from run`),
    bookings: await db.query<BookingRow>(sql`select * from booking`),
    charges: await db.query<ChargeRow>(sql`select * from charge`),
    notices: inboxes.flat(),
    debits: processor.debits,
    pushedNoticeIds: pushServer.messages.map((message) => message.data.notice_id),
  };
}
export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;
