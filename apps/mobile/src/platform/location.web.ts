import { FIX_INTERVAL_MS } from '@shuttle/domain/contract/tracking';
import type { LatLng } from '@shuttle/domain/geo';
import type { DeviceFix, FixHandler, LocationAccess } from './types';

const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: FIX_INTERVAL_MS };

let handleFixes: FixHandler | undefined;
let stopWatching: (() => void) | undefined;

/** Stamped with the current time, because browsers disagree on the epoch of a position's own. */
function toDeviceFix({ coords }: GeolocationPosition): DeviceFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: coords.heading || null,
    recordedAtMs: Date.now(),
  };
}

function readFix(): Promise<DeviceFix> {
  const options = { ...POSITION_OPTIONS, timeout: FIX_INTERVAL_MS };
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toDeviceFix(position)),
      reject,
      options,
    );
  });
}

export async function getCurrentLocation(): Promise<LatLng | null> {
  const fix = await readFix().catch(() => null);
  return fix && { lat: fix.lat, lng: fix.lng };
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  try {
    await readFix();
    return 'granted';
  } catch (error) {
    if (!(error instanceof GeolocationPositionError)) return 'services_off';
    // Any other failure is a missing signal, which does not stop a run from starting.
    return error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
  }
}

export function defineLocationTask(onFixes: FixHandler): void {
  handleFixes = onFixes;
}

/** Works only while the tab is visible. */
export async function startLocationUpdates(): Promise<void> {
  stopWatching?.();
  let latestPosition: GeolocationPosition | null = null;

  function reportPosition(position: GeolocationPosition | null): void {
    // A hidden tab gets no updates, so its last position may no longer be true.
    latestPosition = document.hidden ? null : position;
    void handleFixes?.(latestPosition ? [toDeviceFix(latestPosition)] : []);
  }

  const watchId = navigator.geolocation.watchPosition(
    reportPosition,
    () => reportPosition(null),
    POSITION_OPTIONS,
  );
  // watchPosition is silent while the van stands still.
  const timer = setInterval(() => reportPosition(latestPosition), FIX_INTERVAL_MS);
  stopWatching = () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  };
}

export async function stopLocationUpdates(): Promise<void> {
  stopWatching?.();
}
