import type { LatLng } from '@shuttle/domain/geo';
import type { ExceptionRow, RouteRow, ScheduleRow, StopRow } from '../store/load-routes';

/** `before` is undefined for a new row. */
export type Change<Row> = { before: Row | undefined; after: Row };

export type SchedulePlan = Change<ScheduleRow> & {
  /** The schedule on another route that this one replaces, and whose driver and van it takes. */
  predecessorId?: string;
  savedExceptions: ExceptionRow[];
  deletedExceptions: ExceptionRow[];
  /** Booked dates that the feed no longer has. */
  keptDates: string[];
  /** True if bookings hold the schedule on a route whose pattern is no longer its own. */
  isPinned: boolean;
};

export type StopsPlan = {
  saved: StopRow[];
  deletedIds: string[];
  /** Stops with riders that the feed no longer serves. */
  keptNames: string[];
};

export type RoutePlan = Change<RouteRow> & {
  /** Present if the route is new or the feed changed its geometry. */
  geometry?: { shape: LatLng[] | null; time_zone: string };
  stops: StopsPlan;
  schedules: SchedulePlan[];
};
