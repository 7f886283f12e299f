import { bookingStatus, runStatus } from '@shuttle/domain/contract/fields';
import {
  bookingMachine,
  getNextBookingStatus,
  getNextRunStatus,
  runMachine,
} from '@shuttle/domain/state-machines';
import { expect } from 'vitest';
import { bookTrip } from '@shuttle/dev/testing/rides';
import { getRunId } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { runWithConnection } from '../database/connect';

function listPairs(statuses) {
  return statuses.flatMap((from) => statuses.filter((to) => to !== from).map((to) => [from, to]));
}

/** Runs `setup` with the triggers off and `change` with them on, then rolls both back. */
async function isChangeAccepted(client, setup, change) {
  await client.query(`
    begin;
    alter table run disable trigger user; alter table booking disable trigger user;
    ${setup};
    alter table run enable trigger user; alter table booking enable trigger user`);
  try {
    await client.query(change);
    return true;
  } catch (error) {
    if (error.constraint === 'invalid_transition') return false;
    throw error;
  } finally {
    await client.query('rollback');
  }
}

test('the run machine and the database allow the same transitions', async ({ server, route }) => {
  const runId = await getRunId(server, route);
  const buildUpdate = (status) => `update run set status = '${status}' where id = '${runId}'`;
  server.clock.set(toInstant('08:00'));

  await runWithConnection(server.settings.DATABASE_URL, async (client) => {
    await server.clock.prepareConnection(client);
    for (const [from, to] of listPairs(runStatus.options)) {
      const expected = runMachine.events.some((event) => getNextRunStatus(from, event) === to);
      expect(
        await isChangeAccepted(client, buildUpdate(from), buildUpdate(to)),
        `${from} to ${to}`,
      ).toBe(expected);
    }
  });
});

test('the booking machine and the database allow the same transitions', async ({
  server,
  rider,
  route,
}) => {
  const trip = await bookTrip(rider, route);

  await runWithConnection(server.settings.DATABASE_URL, async (client) => {
    for (const [from, to] of listPairs(bookingStatus.options)) {
      let isAcceptedInSomeRun = false;
      for (const status of runStatus.options) {
        const setup = `
          update run set status = '${status}' where id = '${trip.run_id}';
          update booking set status = '${from}', cancel_reason = ${from === 'cancelled' ? `'rider'` : 'null'}`;
        isAcceptedInSomeRun ||= await isChangeAccepted(
          client,
          setup,
          `update booking set status = '${to}'`,
        );
      }
      const expected = bookingMachine.events.some(
        (event) => getNextBookingStatus(from, event) === to,
      );
      expect(isAcceptedInSomeRun, `${from} to ${to}`).toBe(expected);
    }
  });
});
