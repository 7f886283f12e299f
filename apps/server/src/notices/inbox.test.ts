import { PAGE_SIZE } from '@shuttle/domain/contract/fields';
import { getUnreadNotices, listNotices, markNoticesRead } from '@shuttle/domain/contract/notices';
import { expect } from 'vitest';
import { createRider, getNotices } from '@shuttle/dev/testing/people';
import { bookTrip } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { openAuthenticatedSocket } from '@shuttle/dev/testing/socket-client';
import { MONDAY } from '@shuttle/dev/testing/test-server';
import { sql } from '../database/database';

/** Their titles count up from "1". */
function sendNotices(server, rider, count) {
  return server.db.query(sql`
    select app.send_notice(${rider.id}, 'operator_message', number::text, 'Body', null)
    from generate_series(1, ${count}::int) number`);
}

test('pages through the inbox, latest first', async ({ server, rider }) => {
  await sendNotices(server, rider, PAGE_SIZE + 2);

  const firstPage = await rider.call(listNotices, { query: {} });
  const secondPage = await rider.call(listNotices, { query: { after: firstPage.next } });

  expect(firstPage.items[0]).toMatchObject({
    title: `${PAGE_SIZE + 2}`,
    date: MONDAY,
    time: '05:00',
  });
  expect(secondPage).toMatchObject({ items: [{ title: '2' }, { title: '1' }], next: null });
});

test('lists a change to a trip until it is read', async ({ server, rider, route }) => {
  const trip = await bookTrip(rider, route);
  await server.runAsOperator(`update schedule set depart_time = '07:45'`);
  const unread = await rider.call(getUnreadNotices);
  expect(unread).toMatchObject({
    count: 2,
    trip_changes: [{ kind: 'trip_changed', link: `/ticket/${trip.id}` }],
  });

  await rider.call(markNoticesRead, { body: { id: unread.trip_changes[0].id } });

  expect(await rider.call(getUnreadNotices)).toEqual({ count: 1, trip_changes: [] });
});

test('marks earlier notices as read, and leaves later ones', async ({ server, rider }) => {
  await sendNotices(server, rider, 3);
  const [, middle] = await getNotices(rider);

  await rider.call(markNoticesRead, { body: { id: middle.id, include_earlier: true } });

  expect((await getNotices(rider)).map((notice) => notice.is_read)).toEqual([false, true, true]);
});

test("hides one rider's notices from another", async ({ server, rider }) => {
  await sendNotices(server, rider, 1);
  const [{ id }] = await getNotices(rider);
  const otherRider = await createRider(server);

  expect(await getNotices(otherRider)).toEqual([]);
  await expect(otherRider.call(markNoticesRead, { body: { id } })).rejects.toMatchObject({
    status: 404,
  });
});

test('tells an open app when a notice arrives and when it is read', async ({ server, rider }) => {
  const socket = await openAuthenticatedSocket(server, rider);
  const countEvents = () => socket.messages.filter(({ topic }) => topic === 'notices').length;

  await sendNotices(server, rider, 1);
  await rider.call(markNoticesRead, { body: { id: (await getNotices(rider))[0].id } });

  await expect.poll(countEvents, { timeout: 20_000 }).toBe(2);
});
