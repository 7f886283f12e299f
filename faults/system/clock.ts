import type pg from 'pg';

/** Ticks in real time, `offsetMs` ahead of the system clock. */
export class OffsetClock {
  offsetMs = 0;

  readonly now = () => Date.now() + this.offsetMs;

  readonly getInstant = () => new Date(this.now()).toISOString();

  readonly prepareConnection = (client: pg.ClientBase) =>
    client.query(`select set_config('shuttle.now', $1, false)`, [this.getInstant()]);
}
