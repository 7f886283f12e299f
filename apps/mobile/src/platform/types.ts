// Types that each module here shares with its .web twin.
import type { LatLng } from '@shuttle/domain/geo';
import type { ReactElement, ReactNode } from 'react';

export type DateInputProps = {
  label: string;
  value: string;
  minDate: string;
  onChange: (date: string) => void;
};

export type DeviceFix = LatLng & { heading: number | null; recordedAtMs: number };
export type FixHandler = (fixes: DeviceFix[]) => Promise<void>;
export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'services_off';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type TappedNotice = { id: string; link: string | null };

export type MapViewProps = {
  styleUrl: string | undefined;
  /** The camera frames these points, and moves when they change. */
  framedPoints: LatLng[];
  line?: LatLng[];
  stops?: LatLng[];
  /** A map inside a scrolling screen is not interactive, so that it cannot trap the scroll. */
  isInteractive?: boolean;
  onCenterChange?: (center: LatLng) => void;
  children?: ReactNode;
};
export type MapMarkerProps = { point: LatLng; children: ReactElement };
