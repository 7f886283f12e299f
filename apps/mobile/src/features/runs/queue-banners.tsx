import type { ActionOutcome } from '@shuttle/domain/contract/runs';
import { formatCount } from '@shuttle/domain/format';
import { useConnectivity } from '../../api/connectivity';
import { useServerTime } from '../../api/server-clock';
import { useStoredValue } from '../../storage/stored-value';
import { Banner } from '../../ui/banner';
import { storedOutcomes, useQueuedActions, type QueuedAction } from './action-queue';

// A banner that appeared during every normal upload would move the buttons under the driver's thumb.
const SLOW_UPLOAD_MS = 5000;

const OUTCOME_TEXTS: Record<ActionOutcome, { title: string; detail?: string }> = {
  applied: { title: 'Sent' },
  run_cancelled: { title: 'The operator cancelled this run', detail: 'Nobody on it is charged.' },
  sent_to_operator: {
    title: 'The run was closed or reassigned',
    detail: 'Your marks were passed to the operator.',
  },
  booking_cancelled: {
    title: 'A ticket that you marked had been cancelled',
    detail: 'That rider is not charged.',
  },
  driver_replaced: {
    title: 'This run now has another driver',
  },
  not_started: {
    title: 'The run had not started',
    detail: 'Start it, then mark the riders again.',
  },
  too_early: {
    title: 'It was too early to start',
    detail: 'A run can start from 60 minutes before it leaves.',
  },
};

function describeQueue(queue: QueuedAction[]): string {
  const countType = (type: string) => queue.filter(({ action }) => action.type === type).length;
  const parts = [
    countType('start') && 'Start',
    countType('mark') && formatCount(countType('mark'), 'mark'),
    countType('finish') && 'Finish',
  ];
  return parts.filter(Boolean).join(', ');
}

/** What the driver has done that is still unsent, and what the server did not accept. */
export function QueueBanners() {
  const queue = useQueuedActions();
  const outcomes = useStoredValue(storedOutcomes);
  const isReachable = useConnectivity((state) => state.isServerReachable);
  const isSlow = useServerTime((nowMs) =>
    queue.some(({ action }) => nowMs - Date.parse(action.occurred_at) > SLOW_UPLOAD_MS),
  );

  return (
    <>
      {queue.length > 0 && (!isReachable || isSlow) && (
        <Banner
          icon="offline"
          title={`Not sent yet: ${describeQueue(queue)}`}
          detail="Saved on this phone. Keep the app open until it is sent."
        />
      )}
      {outcomes.map((outcome) => (
        <Banner
          key={outcome}
          tone="negative"
          {...OUTCOME_TEXTS[outcome]}
          onDismiss={() => storedOutcomes.set(outcomes.filter((other) => other !== outcome))}
        />
      ))}
    </>
  );
}
