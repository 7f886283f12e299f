import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from '@shuttle/server/database/database';
import type { TcpProxy } from './system/tcp-proxy';
import { waitUntil } from './wait-until';
import { signInByMail } from './workload/account-actions';
import { createClient } from './workload/client';
import type { Task, TaskContext } from './workload/create-world';
import { notifyRun } from './workload/operator-actions';

const MIN_OUTAGE_MS = 300;
const MAX_OUTAGE_MS = 2000;

async function killServer({ system, random }: TaskContext): Promise<void> {
  const server = random.pickItem(system.servers);
  await server.waitUntilListening();
  server.sendSigkill();
}

/** The caller never gets the response, so it dies between the debit and its own commit. */
function killServerAfterDebit({ system }: TaskContext): Promise<void> {
  return system.processor.withholdResponse('after_debit', (callerPid) => {
    const caller = system.servers.find((server) => server.url && server.pid === callerPid);
    caller?.sendSigkill();
    return caller !== undefined;
  });
}

async function cutDatabaseConnections({ system }: TaskContext): Promise<void> {
  const proxy = system.proxies.database;
  await waitUntil('a server has a database connection', () => proxy.getConnectionCount() > 0);
  proxy.cutConnections();
}

/** Lasts until a connection was refused, so that no outage passes unnoticed. */
function causeOutage(
  { random }: TaskContext,
  proxy: TcpProxy,
  causeTraffic?: () => Promise<unknown>,
) {
  const initialCount = proxy.getRefusedCount();
  return proxy.runWithOutage(async () => {
    await sleep(random.pickInteger(MIN_OUTAGE_MS, MAX_OUTAGE_MS));
    await waitUntil('an outage has refused a connection', async () => {
      if (proxy.getRefusedCount() > initialCount) return true;
      await causeTraffic?.();
      return false;
    });
  });
}

async function causeMailOutage(context: TaskContext): Promise<void> {
  const { system, records, random } = context;
  const client = createClient(system, records, random.createChild());
  await Promise.all([
    causeOutage(context, system.proxies.mail),
    signInByMail(context, { email: `${randomUUID()}@example.com`, client }),
  ]);
}

function causePushOutage(context: TaskContext): Promise<void> {
  const { system, runs, random } = context;
  return causeOutage(context, system.proxies.push, async () => {
    const duePushes = await system.db.query(sql`
      select from notice where push_due_at <= get_current_time() limit 1`);
    if (duePushes.length === 0) await notifyRun(context, random.pickItem(runs));
  });
}

/** `inject` resolves once the fault has taken effect. */
export type Fault = { kind: string; inject: Task; needsCharges?: true };

export const FAULTS: Fault[] = [
  { kind: 'SIGKILL', inject: killServer },
  { kind: 'SIGKILL between debit and commit', inject: killServerAfterDebit, needsCharges: true },
  { kind: 'database connections cut', inject: cutDatabaseConnections },
  {
    kind: 'database connections refused',
    inject: (context) => causeOutage(context, context.system.proxies.database),
  },
  {
    kind: 'processor timeout before the debit',
    inject: ({ system }) => system.processor.withholdResponse('before_debit'),
    needsCharges: true,
  },
  {
    kind: 'processor timeout after the debit',
    inject: ({ system }) => system.processor.withholdResponse('after_debit'),
    needsCharges: true,
  },
  { kind: 'mail outage', inject: causeMailOutage },
  { kind: 'push outage', inject: causePushOutage },
];
