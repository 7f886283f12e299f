import { sql } from '@shuttle/server/database/database';
import type { LocalServer } from '../stand-ins/local-server';
import { signInDirectly } from '../testing/people';
import { CORRIDORS } from './corridors';
import { ensureCurrentRuns } from './current-runs';
import { readServerTime, runDemoTransaction } from './demo-transaction';
import { DEMO_RIDER, findDriverId, LIVE_VAN_DRIVER, type Identity } from './people';
import { createSimulatedDriver } from './simulated-driver';

/** Skips the emailed code, whose rate limit a few restarts would reach. */
async function signInDriver(server: LocalServer, identity: Identity) {
  const id = await findDriverId(server.db, identity);
  if (!id) return undefined;
  const { call } = await signInDirectly(server, id);
  return { id, ...createSimulatedDriver(call) };
}

/**
 * Brings a seeded demo up to the server's time: the demo driver has a run to start, and a van is
 * on its way to the demo rider. It has no timer, so call `advance` whenever time has passed.
 */
export async function startSimulation(server: LocalServer) {
  const liveVanDriver = await signInDriver(server, LIVE_VAN_DRIVER);
  const regularDrivers = await Promise.all(
    CORRIDORS.map(({ driver }) => signInDriver(server, driver)),
  );
  const drivers = [liveVanDriver, ...regularDrivers].filter((driver) => driver !== undefined);

  async function advance(): Promise<void> {
    for (const driver of drivers) await driver.driveUntil(await readServerTime(server.db));
    await runDemoTransaction(server, ensureCurrentRuns);
    // A run that was just opened starts without waiting for the next call.
    await liveVanDriver?.startDueRuns(await readServerTime(server.db));
  }

  /** A run resumed after the demo rider's pickup would show no van approaching. */
  async function finishRunPastPickup(): Promise<void> {
    if (!liveVanDriver) return;
    const nowMs = await readServerTime(server.db);
    await liveVanDriver.driveUntil(nowMs);
    const runs = await server.db.query<{ id: string }>(sql`
      select run.id from run join ops.passenger_list passenger on passenger.run_id = run.id
      where driver_id = ${liveVanDriver.id} and email = ${DEMO_RIDER.email} and passenger.status = 'boarded'`);
    for (const run of runs) await liveVanDriver.finishRun(run.id, nowMs);
  }

  await finishRunPastPickup();
  await advance();
  return { advance };
}
