import { execa } from 'execa';
import { beforeAll, expect, test } from 'vitest';
import { MOBILE_DIRECTORY } from './prepare-public-directory';

let infoPlist;
let androidManifest;

beforeAll(async () => {
  const options = {
    cwd: MOBILE_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  };
  const { stdout } = await execa(options)`expo config --type introspect --json`;
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
});

test('Android asks for a location foreground service and the camera, and nothing else sensitive', () => {
  const permissions = androidManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(new Set(permissions)).toEqual(
    new Set([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]),
  );
});

test("Android keeps the app's data out of backups", () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS may receive locations in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

test('iOS explains location and camera use, and asks for nothing else', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('tickets'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('during a run'),
  });
});
