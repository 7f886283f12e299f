import { confirmBookings } from '../bookings/confirm-booking';
import { refreshPrices } from '../commute/refresh-prices';
import { renewStandingReservations } from '../commute/standing-reservation';
import { sendTimelyNotices } from '../commute/timely-notices';
import { readPushReceipts, sendPushes } from '../notices/deliver-pushes';
import { collectCharges } from '../payments/collect-charges';
import { closeOverdueRuns, generateRuns } from '../runs/maintain-runs';
import type { Dependencies, JobName } from '../services';
import { summarizeRuns } from '../tracking/summarize-runs';
import { deleteExpiredRows } from './delete-expired-rows';

type Job = {
  intervalSeconds: number;
  /** Resolves to true if more rows may be due. `signal` aborts when the server stops. */
  runBatch: (dependencies: Dependencies, signal: AbortSignal) => Promise<boolean | void>;
};

export const JOBS: Record<JobName, Job> = {
  confirm_booking: { intervalSeconds: 2, runBatch: confirmBookings },
  collect_charges: { intervalSeconds: 5, runBatch: collectCharges },
  send_pushes: { intervalSeconds: 2, runBatch: sendPushes },
  send_timely_notices: { intervalSeconds: 15, runBatch: sendTimelyNotices },
  renew_standing_reservations: { intervalSeconds: 30, runBatch: renewStandingReservations },
  refresh_prices: { intervalSeconds: 30, runBatch: refreshPrices },
  finish_run: { intervalSeconds: 30, runBatch: closeOverdueRuns },
  summarize_runs: { intervalSeconds: 30, runBatch: summarizeRuns },
  read_push_receipts: { intervalSeconds: 300, runBatch: readPushReceipts },
  generate_runs: { intervalSeconds: 600, runBatch: generateRuns },
  delete_expired_rows: { intervalSeconds: 600, runBatch: deleteExpiredRows },
};
