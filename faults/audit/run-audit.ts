import type { Context, World } from '../workload/create-world';
import { auditAcknowledgements, auditCapacity, auditRequests } from './audit-bookings';
import { auditCharges, auditLedger } from './audit-charges';
import { auditInboxes, auditPushes } from './audit-notices';
import { countWorkload } from './count-workload';
import { takeSnapshot } from './snapshot';
import { RECOVERY_LIMIT_SECONDS, waitForRecovery } from './wait-for-recovery';

const MAX_PRINTED_VIOLATIONS = 5;

const SNAPSHOT_AUDITS = {
  'No run is over capacity': auditCapacity,
  'No acknowledged booking, cancellation or mark is lost': auditAcknowledgements,
  'Nothing is booked twice, unasked or at another price': auditRequests,
  'Each completed booking has one charge, at the booked price': auditCharges,
  'Each charge is debited at most once, and nothing else is debited': auditLedger,
  'Every notice owed is in its inbox once': auditInboxes,
  'Every notice is pushed at least once': auditPushes,
};

type Check = { title: string; violations: string[] };

function printCheck({ title, violations }: Check): void {
  if (violations.length === 0) console.log(`PASS  ${title}`);
  else console.log(`FAIL  ${title} (violations: ${violations.length})`);
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
    console.log(`        ${violation}`);
  }
}

/** Prints the figures and the result of each check. Resolves to true if all of them pass. */
export async function runAudit(context: Context, world: World): Promise<boolean> {
  const { system, records, profile } = context;
  console.log('Waiting for recovery\n');
  const recovery = await waitForRecovery(system.db, records.lastFaultAt);
  const snapshot = await takeSnapshot(context, world);
  const figures = countWorkload(snapshot, records, profile);

  const checks: Check[] = [
    ...Object.entries(SNAPSHOT_AUDITS).map(([title, findViolations]) => ({
      title,
      violations: [...findViolations(snapshot, records)],
    })),
    {
      title: `Nothing is waiting ${RECOVERY_LIMIT_SECONDS} s after the last fault`,
      violations: recovery.violations,
    },
    { title: 'No server crashes or has an unexpected error', violations: records.serverErrors },
    {
      title: 'The workload has its stated size',
      violations: figures
        .filter(({ count, minCount }) => count < minCount)
        .map(({ label, count, minCount }) => `${label}: ${count}, expected at least ${minCount}.`),
    },
  ];

  for (const { label, count } of figures) console.log(`${String(count).padStart(7)}  ${label}`);
  console.log(`${recovery.elapsedSeconds.toFixed(1).padStart(7)}  seconds of recovery\n`);
  checks.forEach(printCheck);
  return checks.every((check) => check.violations.length === 0);
}
