import { FIX_INTERVAL_MS } from '@shuttle/domain/contract/tracking';
import type { LatLng } from '@shuttle/domain/geo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { DeviceFix, FixHandler, LocationAccess } from './types';

const TASK_NAME = 'share-van-location';

/** Null if the rider refuses, or the phone cannot tell. */
export async function getCurrentLocation(): Promise<LatLng | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return 'denied';
  if (permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse')
    return 'approximate';
  // With location switched off, Android starts the task without error and never reports.
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'services_off';
}

function toDeviceFix({ coords, timestamp }: Location.LocationObject): DeviceFix {
  // An unknown heading is -1 on iOS and 0 on Android.
  const heading = coords.heading !== null && coords.heading > 0 ? coords.heading : null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading,
    recordedAtMs: Math.round(timestamp),
  };
}

/** Call it while the entry file loads: a headless start renders nothing, and drops an undefined task. */
export function defineLocationTask(onFixes: FixHandler): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) =>
    onFixes(error ? [] : data.locations.map(toDeviceFix)),
  );
}

/** Android allows this only while the app is in the foreground. */
export function startLocationUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    timeInterval: FIX_INTERVAL_MS,
    // Any other value silences a van that is waiting at a stop.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Run in progress',
      notificationBody: "Your riders can see the van's location until you finish.",
    },
  });
}

export async function stopLocationUpdates(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}
