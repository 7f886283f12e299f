import { sql } from '@shuttle/server/database/database';
import pMap from 'p-map';
import { FAULTS, type Fault } from './inject-faults';
import type { System } from './system/start-system';
import { waitUntil } from './wait-until';
import type { Context, Task, TaskContext, World } from './workload/create-world';
import { planTasks } from './workload/plan-tasks';
import { listSteps, type Step } from './workload/timetable';

/** The first step makes most of the bookings, so it gets a larger share of the faults. */
const FIRST_STEP_FAULT_PERCENT = 25;
const DRAIN_CLOCK_STEP_MS = 5000;

/** The last step gets one fault of each kind, because only its recovery runs without a clock jump. */
function planFaults({ profile, random }: Context, steps: Step[]) {
  const arrivalSteps = steps.filter((step) => step.phase === 'arrival');

  function pickStep(fault: Fault) {
    if (fault.needsCharges) return random.pickItem(arrivalSteps);
    return random.pickBoolean(FIRST_STEP_FAULT_PERCENT) ? steps[0] : random.pickItem(steps);
  }

  return FAULTS.flatMap((fault) =>
    Array.from({ length: profile.faultsPerKind }, (_, index) => ({
      fault,
      step: index === 0 ? steps.at(-1) : pickStep(fault),
    })),
  );
}

/**
 * A jump must not age an unanswered charge attempt past its 20 hours, or a push past its 24.
 * Such rows drain first, while the clock runs fast so that their leases expire sooner.
 */
async function jumpClocks({ db, clock, advanceClocks }: System, timeMs: number): Promise<void> {
  const cutoff = sql`${new Date(timeMs).toISOString()}::timestamptz - interval '19 hours'`;
  await waitUntil('old charge attempts and pushes have drained', async () => {
    const oldRows = await db.query(sql`
      select from charge_attempt where created_at < ${cutoff}
      union all
      select from notice where push_due_at is not null and created_at < ${cutoff}`);
    if (oldRows.length === 0) return true;
    await advanceClocks(Math.min(timeMs, clock.now() + DRAIN_CLOCK_STEP_MS));
    return false;
  });
  await advanceClocks(timeMs);
}

function toTask({ kind, inject }: Fault): Task {
  return async (context) => {
    await inject(context);
    context.records.recordFault(kind);
  };
}

async function runStep(stepContext: TaskContext, workload: Task[], faults: Fault[]): Promise<void> {
  const { profile, random } = stepContext;
  // Processor faults start first, or the step's charges could all be collected before them.
  const processorFaults = faults.filter((fault) => fault.needsCharges).map(toTask);
  const otherFaults = faults.filter((fault) => !fault.needsCharges).map(toTask);
  const tasks = [...processorFaults, ...random.shuffleItems([...workload, ...otherFaults])];
  await pMap(tasks, (task) => task({ ...stepContext, random: random.createChild() }), {
    concurrency: profile.concurrency + processorFaults.length,
  });
}

/** Drives the workload through the compressed week, and injects the faults into it. */
export async function runWeek(context: Context, world: World): Promise<void> {
  const steps = listSteps(context.profile.dayCount);
  const faultPlan = planFaults(context, steps);

  for (const [stepIndex, step] of steps.entries()) {
    if (step.phase === 'evening_before') console.log(`Running ${step.date}`);
    await jumpClocks(context.system, step.timeMs);
    const stepContext = { ...context, ...world, step };
    const faults = faultPlan.filter((entry) => entry.step === step).map((entry) => entry.fault);
    await runStep(stepContext, planTasks(stepContext, stepIndex), faults);
  }
}
