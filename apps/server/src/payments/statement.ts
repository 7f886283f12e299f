import {
  RECEIPT_STATUS_LABELS,
  type getStatement,
  type Receipt,
} from '@shuttle/domain/contract/payments';
import { formatDecimalAmount } from '@shuttle/domain/money';
import { stringify } from 'csv-stringify/sync';
import { sql } from '../database/database';
import type { RequestContext } from '../http/route';

type StatementRow = Receipt & { processor_ref: string | null };

function getPaidCents(row: StatementRow): number {
  return row.status === 'succeeded' ? row.amount_cents - row.refunded_cents : 0;
}

const COLUMNS: Record<string, (row: StatementRow) => string | null> = {
  Date: (row) => row.date,
  Time: (row) => row.pickup_time,
  Route: (row) => row.route_name,
  From: (row) => row.pickup_name,
  To: (row) => row.dropoff_name,
  Km: (row) => row.km.toFixed(2),
  Price: (row) => formatDecimalAmount(row.amount_cents, row.currency),
  Refunded: (row) => formatDecimalAmount(row.refunded_cents, row.currency),
  Paid: (row) => formatDecimalAmount(getPaidCents(row), row.currency),
  Currency: (row) => row.currency,
  Status: (row) => RECEIPT_STATUS_LABELS[row.status],
  Reference: (row) => row.processor_ref,
};

export async function buildStatement({ db, user, params }: RequestContext<typeof getStatement>) {
  const firstDate = `${params.month}-01`;
  const rows = await db.query<StatementRow>(sql`
    select * from app.receipt
    where rider_id = ${user.id} and date >= ${firstDate} and date < ${firstDate}::date + interval '1 month'
    order by date, pickup_at`);
  const records = rows.map((row) => Object.values(COLUMNS).map((getCell) => getCell(row)));
  // The byte-order mark makes Excel read the file as UTF-8.
  return stringify([Object.keys(COLUMNS), ...records], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
}
