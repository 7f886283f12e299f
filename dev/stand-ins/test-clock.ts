import type pg from 'pg';

/** A clock that stands still until it is moved, for the server and for its SQL. */
export function createTestClock(initialTime: string) {
  let nowMs = Date.parse(initialTime);
  const getInstant = () => new Date(nowMs).toISOString();

  return {
    now: () => nowMs,
    getInstant,
    set: (instant: string) => void (nowMs = Date.parse(instant)),
    advance: ({ days = 0, hours = 0, minutes = 0, seconds = 0 }) => {
      nowMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    },
    prepareConnection: (client: pg.ClientBase) =>
      client.query(`select set_config('shuttle.now', $1, false)`, [getInstant()]),
  };
}
export type TestClock = ReturnType<typeof createTestClock>;
