import type { LatLng } from '@shuttle/domain/geo';
import type { Line } from '../feed/feed-types';
import type { Calendar } from './calendar';

export const MINUTES_PER_DAY = 1440;

export type PatternStop = LatLng & {
  name: string;
  km_from_start: number;
  offset_min: number;
  pickup_allowed: boolean;
  dropoff_allowed: boolean;
};

/** A distinct sequence of stops and running times on one line. */
export type Pattern = { key: string; line: Line; stops: PatternStop[]; shape: LatLng[] | null };

export type Departure = {
  /** Hash of the pattern, time and weekdays. */
  key: string;
  pattern: Pattern;
  minuteOfDay: number;
  calendar: Calendar;
  tripIdHash: string;
};

export type Omission = { kind: 'trip' | 'service' | 'route'; id: string; reason: string };

export type Timetable = { departures: Departure[]; omissions: Omission[] };
