import { isRefusal } from '@shuttle/server/database/errors';
import { replaceCard, setUpAccount, signInByMail } from './account-actions';
import { cancelTrip, moveTrip, reserveExtraTrips, reserveWeek } from './booking-actions';
import type { Task, TaskContext } from './create-world';
import { boardRun, finishRun } from './driver-actions';
import { OPERATOR_ACTIONS } from './operator-actions';

/** An action is listed more than once to raise its probability. */
const RIDER_ACTIONS = [
  reserveExtraTrips,
  reserveExtraTrips,
  reserveExtraTrips,
  cancelTrip,
  cancelTrip,
  cancelTrip,
  moveTrip,
  replaceCard,
  signInByMail,
];

function planSignUps({ riders }: TaskContext): Task[] {
  return riders.map((rider) => async (context) => {
    await setUpAccount(context, rider);
    await reserveWeek(context, rider);
  });
}

/** At most one task per rider, as a person does one thing at a time. */
function planRiderTasks({ riders, profile, random }: TaskContext): Task[] {
  const activeRiders = random.shuffleItems(riders).slice(0, profile.riderActionsPerStep);
  return activeRiders.map((rider) => {
    const performAction = random.pickItem(RIDER_ACTIONS);
    return (context) => performAction(context, rider);
  });
}

function listCurrentRuns({ runs, step }: TaskContext) {
  return runs.filter((run) => run.date === step.date && run.departTime === step.departTime);
}

function planDriverTasks(stepContext: TaskContext): Task[] {
  const { phase } = stepContext.step;
  if (phase === 'evening_before') return [];
  const performAction = phase === 'boarding' ? boardRun : finishRun;
  return listCurrentRuns(stepContext).map((run) => (context) => performAction(context, run));
}

/** About half of the edits race the drivers. No run is edited twice, so their order is known. */
function planOperatorTasks(stepContext: TaskContext, stepIndex: number): Task[] {
  const { runs, step, profile, random } = stepContext;
  const currentRuns = listCurrentRuns(stepContext);
  const laterRuns = runs.filter((run) => run.date + run.departTime > step.date + step.departTime);
  const candidates = [
    ...currentRuns,
    ...random.shuffleItems(laterRuns).slice(0, currentRuns.length),
  ];
  const editedRuns = random.shuffleItems(candidates).slice(0, profile.operatorActionsPerStep);

  return editedRuns.map((run, index) => async (context) => {
    const actionIndex = stepIndex * profile.operatorActionsPerStep + index;
    const performAction = OPERATOR_ACTIONS[actionIndex % OPERATOR_ACTIONS.length]!;
    try {
      const hasChanged = await performAction(context, run);
      if (hasChanged) context.records.actionCounts.incrementCount('operator edits');
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  });
}

/** What riders, drivers and the operator do at the same time in one step. */
export function planTasks(stepContext: TaskContext, stepIndex: number): Task[] {
  return [
    ...(stepIndex === 0 ? planSignUps(stepContext) : planRiderTasks(stepContext)),
    ...planDriverTasks(stepContext),
    ...planOperatorTasks(stepContext, stepIndex),
  ];
}
