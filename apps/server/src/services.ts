import type { ServerPaymentProvider } from '@shuttle/domain/payment-provider';
import type { Logger } from 'pino';
import type { TokenCodec } from './accounts/tokens';
import type { Mailer } from './accounts/mailer';
import type { Database } from './database/database';
import type { PushService } from './notices/push-service';
import type { Settings } from './settings';

/** Returns the current time in epoch milliseconds. */
export type Clock = () => number;

/** The parts that an entry point hands in. */
export type Dependencies = {
  settings: Settings;
  db: Database;
  clock: Clock;
  mailer: Mailer;
  push: PushService;
  payments: ServerPaymentProvider;
  logger: Logger;
};

export type JobName =
  | 'confirm_booking'
  | 'finish_run'
  | 'collect_charges'
  | 'generate_runs'
  | 'refresh_prices'
  | 'renew_standing_reservations'
  | 'send_timely_notices'
  | 'send_pushes'
  | 'read_push_receipts'
  | 'summarize_runs'
  | 'delete_expired_rows';

export type JobRunner = {
  /** Resolves once a pass that began after this call has ended. Concurrent calls share a pass. */
  run: (name: JobName) => Promise<void>;
  /** Like `run`, without waiting. A failure is logged, and the next sweep tries again. */
  wake: (name: JobName) => void;
  startSweeps: () => void;
  stop: () => Promise<void>;
};

export type Services = Dependencies & { jobs: JobRunner; tokens: TokenCodec };
