import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { openDirections } from './directions';
import MapView from './map/map-view';
import { requestNotificationPermission } from './notifications';
import { SettingsLink } from './settings-link';
import { saveToken } from './token-store';

const POINTS = [
  { lat: -30.1, lng: -51.2 },
  { lat: -30, lng: -51.1 },
];

test('stores the token so that a locked screen can still read it', () => {
  saveToken('token');

  expect(SecureStore.setItem.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('has a notification channel when it asks for permission, on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await requestNotificationPermission();

  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

test("opens a stop in the platform's own maps app", () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

  openDirections(POINTS[0]);

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=-30.1,-51.2',
      android: 'geo:-30.1,-51.2?q=-30.1,-51.2',
    }),
  );
});

test("links to the system's settings", () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  render(<SettingsLink />);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('keeps the route on a blank map when the style fails', () => {
  render(<MapView styleUrl="https://tiles.test/style.json" framedPoints={POINTS} line={POINTS} />);

  fireEvent(screen.root, 'didFailLoadingMap');

  expect(screen.root.props.mapStyle).toMatchObject({ layers: [{ type: 'background' }] });
  expect(
    screen.UNSAFE_getByType('GeoJSONSource').props.data.features[0].geometry.coordinates,
  ).toEqual([
    [
      [-51.2, -30.1],
      [-51.1, -30],
    ],
  ]);
});
