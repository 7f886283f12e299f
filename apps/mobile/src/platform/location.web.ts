import { FIX_INTERVAL_MS } from '@shuttle/domain/contract/tracking';
import type { LatLng } from '@shuttle/domain/geo';
import type { DeviceFix, FixHandler, LocationAccess } from './types';

let handleFixes: FixHandler | undefined;
let pollTimer: ReturnType<typeof setInterval> | undefined;

function readFix(): Promise<DeviceFix> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      // The fix is fresh, and browsers disagree on the epoch of its own timestamp.
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          heading: coords.heading || null,
          recordedAtMs: Date.now(),
        }),
      reject,
      { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_INTERVAL_MS },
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

async function reportFix(): Promise<void> {
  const fix = await readFix().catch(() => null);
  await handleFixes?.(fix ? [fix] : []);
}

/** Polls, because watchPosition is silent while the van stands still. Works while the tab is open. */
export async function startLocationUpdates(): Promise<void> {
  clearInterval(pollTimer);
  pollTimer = setInterval(reportFix, FIX_INTERVAL_MS);
  void reportFix();
}

export async function stopLocationUpdates(): Promise<void> {
  clearInterval(pollTimer);
}
