import { cancelTrip } from '@shuttle/domain/contract/bookings';
import {
  createCalendarFeed,
  getCalendar,
  getCommute,
  revokeCalendarFeed,
} from '@shuttle/domain/contract/commute';
import { expect } from 'vitest';
import { bookTrip, fillSeats, reserveTrips } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { sql } from '../database/database';

async function createCalendarToken(rider) {
  await rider.call(createCalendarFeed);
  return (await rider.call(getCommute)).calendar_token;
}

/** The unfolded lines of the given properties, fetched without signing in. */
async function readProperties(server, token, ...names) {
  const text = await server.call(getCalendar, { params: { token } });
  const lines = text.replaceAll('\r\n ', '').split(/[\r\n]+/);
  return lines.filter((line) => names.some((name) => line.startsWith(`${name}:`)));
}

test("lists only the rider's own trips", async ({ server, rider, route }) => {
  await fillSeats(server, route, 1);
  const trip = await bookTrip(rider, route);
  const token = await createCalendarToken(rider);

  expect(
    await readProperties(server, token, 'UID', 'DTSTART', 'DTEND', 'SUMMARY', 'LOCATION'),
  ).toEqual([
    `UID:${trip.id}`,
    'DTSTART:20270301T110600Z',
    'DTEND:20270301T113500Z',
    'SUMMARY:Van to Tech Park',
    'LOCATION:Praça São João',
  ]);
});

test('follows a cancellation and a new departure time', async ({ server, rider, route }) => {
  const token = await createCalendarToken(rider);
  const [cancelled, kept] = (await reserveTrips(rider, route, { end_date: '2027-03-08' })).trips;

  await rider.call(cancelTrip, { params: cancelled });
  await server.runAsOperator(`update schedule set depart_time = '07:45'`);

  expect(await readProperties(server, token, 'UID', 'DTSTART')).toEqual([
    `UID:${kept.id}`,
    'DTSTART:20270308T105100Z',
  ]);
});

test('keeps a name that looks like iCalendar syntax as text', async ({ server, rider, route }) => {
  const name = 'Gate 1; A,B\\C\r\nEND:VEVENT\rBEGIN:VEVENT';
  await server.db.query(sql`update stop set name = ${name}`);
  await server.db.query(sql`update route set name = ${name}`);
  await bookTrip(rider, route);
  const token = await createCalendarToken(rider);

  expect(await readProperties(server, token, 'BEGIN', 'LOCATION')).toEqual([
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    expect.stringContaining(String.raw`LOCATION:Gate 1\; A\,B\\C`),
  ]);
});

test('never serves a revoked address again', async ({ server, rider }) => {
  const revokedToken = await createCalendarToken(rider);

  await rider.call(revokeCalendarFeed);
  const newToken = await createCalendarToken(rider);

  await expect(readProperties(server, revokedToken)).rejects.toMatchObject({ status: 404 });
  expect(await readProperties(server, newToken, 'BEGIN')).toEqual(['BEGIN:VCALENDAR']);
});
