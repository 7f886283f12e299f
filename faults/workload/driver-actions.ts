import { randomUUID } from 'node:crypto';
import { sendDriverActions, type DriverAction } from '@shuttle/domain/contract/runs';
import type { Run, TaskContext } from './create-world';
import { MORNING_DEPARTURES } from './timetable';

const MARKED_PERCENT = 96;
const BOARDED_PERCENT = 92;
const REMARKED_PERCENT = 10;
const UNFINISHED_PERCENT = 15;
const MAX_MARKS_PER_REQUEST = 8;

function createStamp({ system }: TaskContext) {
  return { id: randomUUID(), occurred_at: system.clock.getInstant() };
}

/** Sends the actions in one request, and records the marks that the server says it applied. */
async function sendActions({ records }: TaskContext, run: Run, actions: DriverAction[]) {
  const input = { params: { id: run.id }, body: { actions } };
  const { results, manifest } = await run.driver.client.call(sendDriverActions, input);
  const outcomes = new Map(results.map((result) => [result.action_id, result.outcome]));
  for (const action of actions) {
    if (action.type === 'mark' && outcomes.get(action.id) === 'applied') {
      records.marks.set(action.booking_id, action.status);
      records.actionCounts.incrementCount('boarding marks');
    }
  }
  const bookingIds = manifest?.passengers.map((passenger) => passenger.booking_id) ?? [];
  for (const bookingId of bookingIds) records.confirmedBookingIds.add(bookingId);
  return bookingIds;
}

/** Starts the run and marks most of its riders, some of them twice. */
export async function boardRun(context: TaskContext, run: Run): Promise<void> {
  const { random } = context;
  const bookingIds = await sendActions(context, run, [{ ...createStamp(context), type: 'start' }]);
  const queue = [
    ...bookingIds.filter(() => random.pickBoolean(MARKED_PERCENT)),
    ...bookingIds.filter(() => random.pickBoolean(REMARKED_PERCENT)),
  ].map((bookingId): DriverAction => ({
    ...createStamp(context),
    type: 'mark',
    booking_id: bookingId,
    status: random.pickBoolean(BOARDED_PERCENT) ? 'boarded' : 'no_show',
  }));
  while (queue.length > 0) {
    await sendActions(context, run, queue.splice(0, random.pickInteger(1, MAX_MARKS_PER_REQUEST)));
  }
}

/** Some morning runs are left open, and the job must finish them that afternoon. */
export async function finishRun(context: TaskContext, run: Run): Promise<void> {
  context.records.drivenRunIds.add(run.id);
  const isMorning = MORNING_DEPARTURES.includes(run.departTime);
  if (isMorning && run.isDisruptable && context.random.pickBoolean(UNFINISHED_PERCENT)) return;
  await sendActions(context, run, [{ ...createStamp(context), type: 'finish' }]);
}
