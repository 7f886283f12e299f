import type { RunStatus } from '@shuttle/domain/contract/fields';
import type { StatusStyle } from '../../ui/figures';

export const RUN_STATUS_STYLES: Record<RunStatus, StatusStyle> = {
  scheduled: { label: 'Scheduled', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'positive' },
  finished: { label: 'Finished', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'negative' },
};
