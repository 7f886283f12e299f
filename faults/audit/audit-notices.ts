import type { Notice } from '@shuttle/domain/contract/notices';
import { Counter } from '../counter';
import type { ExpectedNotice, Records } from '../records';
import { SPARE_PLATE_PATTERN } from '../workload/operator-actions';
import { listExpectedNotices } from './expected-notices';
import type { Snapshot } from './snapshot';

function getSubject({ kind, body, link }: Notice): string | undefined {
  if (kind === 'operator_message') return body;
  if (kind === 'van_changed') return SPARE_PLATE_PATTERN.exec(body)?.[0];
  if (kind === 'trip_cancelled' || kind === 'cancellation_reminder') return link ?? undefined;
  return undefined;
}

function describeNotice({ userId, kind, subject }: ExpectedNotice): string {
  return `Notice ${kind}${subject ? ` (${subject})` : ''} for user ${userId}`;
}

export function* auditInboxes(snapshot: Snapshot, records: Records): Generator<string> {
  const expected = [...listExpectedNotices(snapshot, records)];
  const minCounts = new Counter(
    expected.filter((notice) => !notice.isOptional).map(describeNotice),
  );
  const maxCounts = new Counter(expected.map(describeNotice));
  const actualCounts = new Counter(
    snapshot.notices.map((notice) => describeNotice({ ...notice, subject: getSubject(notice) })),
  );

  for (const [description, minCount] of minCounts) {
    const count = actualCounts.getCount(description);
    if (count < minCount) yield `${description} arrived ${count} times, expected ${minCount}.`;
  }
  for (const [description, count] of actualCounts) {
    const maxCount = maxCounts.getCount(description);
    if (count > maxCount) yield `${description} arrived ${count} times, expected ${maxCount}.`;
  }
}

/** Only riders have a device here, and a reminder's push expires when the clock jumps. */
export function* auditPushes(
  { notices, pushedNoticeIds }: Snapshot,
  records: Records,
): Generator<string> {
  const pushedIds = new Set(pushedNoticeIds);
  for (const { id, kind, userId } of notices) {
    const isOwed = records.cardTokens.has(userId) && kind !== 'cancellation_reminder';
    if (isOwed && !pushedIds.has(id)) yield `Notice ${id} (${kind}) was never pushed.`;
  }
}
