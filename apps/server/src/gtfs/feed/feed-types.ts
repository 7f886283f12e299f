import type { LatLng } from '@shuttle/domain/geo';

/** A row of routes.txt. One line becomes several of the app's routes. */
export type Line = { id: string; name: string; agencyName: string };

export type FeedStop = LatLng & { id: string; name: string };

export type DateRange = { startDate: string; endDate: string };

export type Service = {
  id: string;
  /** Absent if only calendar_dates.txt gives the service any days. */
  weekly?: DateRange & { weekdays: number[] };
  /** By date: true adds service, false removes it. */
  exceptions: Map<string, boolean>;
};

export type StopTime = {
  lineNumber: number;
  sequence: number;
  stop: FeedStop;
  arrivalSeconds: number | undefined;
  departureSeconds: number | undefined;
  isPickupAllowed: boolean;
  isDropoffAllowed: boolean;
};

export type Frequency = { startSeconds: number; endSeconds: number; headwaySeconds: number };

export type Shape = { id: string; points: LatLng[] };

export type Trip = {
  id: string;
  line: Line;
  service: Service;
  shape: Shape | undefined;
  stopTimes: StopTime[];
  frequencies: Frequency[];
  isOnDemand: boolean;
};

export type Feed = { timeZone: string; lines: Line[]; services: Service[]; trips: Trip[] };
