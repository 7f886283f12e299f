import {
  connectServer,
  disconnectServer,
  installStoredData,
  launchApp,
  launchHeadless,
  STORED_MANIFEST,
  STORED_TRIP,
} from '../test/launch-app';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));

beforeEach(disconnectServer);

async function pressButton({ screen, fireEvent }, name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('opens a ticket saved in storage format 1, with no connection', async () => {
  installStoredData('rider');
  const app = launchApp();

  await pressButton(app, 'Show ticket');

  expect(await app.screen.findByLabelText('Ticket QR code')).toBeTruthy();
  expect(await app.screen.findByText('Showing saved data')).toBeTruthy();
});

test('resumes a run from unsent actions saved in storage format 1', async () => {
  installStoredData('driver');
  installStoredData('unsentActions');
  const app = launchApp();

  await pressButton(app, /North Line/);

  expect(await app.screen.findByRole('button', { name: 'Undo Ana Souza' })).toBeTruthy();
  expect(device.locationOptions).not.toBeNull();
});

test('switches off location sharing at launch when no run is in progress', async () => {
  installStoredData('driver');
  device.locationOptions = {};

  const { waitFor } = launchApp();

  await waitFor(() => expect(device.locationOptions).toBeNull());
});

test('does not resume sharing for a forgotten run after a later one has finished', async () => {
  installStoredData('driver');
  const forgotten = {
    ...STORED_MANIFEST,
    status: 'in_progress',
    started_at: '2027-03-01T08:00:00Z',
  };
  const finished = {
    ...forgotten,
    id: STORED_TRIP.id,
    status: 'finished',
    started_at: '2027-03-01T10:00:00Z',
  };
  connectServer((path) => (path === '/runs' ? { body: [forgotten, finished] } : { status: 503 }));

  await launchApp().screen.findByText('Finished');

  expect(device.locationOptions).toBeNull();
});

test('boards two riders when the camera reports one code five times and then another', async () => {
  installStoredData('driver');
  const app = launchApp();
  for (const name of [/North Line/, 'Start run', 'Scan tickets']) await pressButton(app, name);
  const camera = await app.waitFor(() => app.screen.UNSAFE_getByType('CameraView'));
  const [ana, bia] = STORED_MANIFEST.passengers;

  for (const { booking_id } of [ana, ana, ana, ana, ana, bia]) {
    await app.act(async () => camera.props.onBarcodeScanned({ data: booking_id }));
    expect(app.screen.queryByText('Already on board')).toBeNull();
  }

  await pressButton(app, 'Done');
  expect(await app.screen.findByText('Not sent yet: Start, 2 marks')).toBeTruthy();
});

test('opens the trip of the push that launched the app', async () => {
  installStoredData('rider');
  const data = { notice_id: STORED_TRIP.id, link: `/ticket/${STORED_TRIP.id}` };
  device.tappedNotification = { notification: { request: { content: { data } } } };

  const { screen } = launchApp();

  expect(await screen.findByLabelText('Ticket QR code')).toBeTruthy();
});

test('registers the push token of a signed-in device', async () => {
  installStoredData('rider');
  const requests = connectServer(() => ({
    status: 503,
    body: { code: 'unavailable', message: '' },
  }));

  const { waitFor } = launchApp();

  await waitFor(() =>
    expect(requests).toContainEqual({
      path: '/me/push-token',
      body: { token: 'ExponentPushToken[device]' },
    }),
  );
});

test('says that payments are not set up when the entry passes no provider', async () => {
  installStoredData('rider');
  const app = launchApp();

  app.fireEvent.press(await app.screen.findByRole('tab', { name: 'Profile' }));
  await pressButton(app, /Visa/);

  expect(await app.screen.findByText('Payments are not set up')).toBeTruthy();
});

test('deletes a token that outlived an uninstall', () => {
  device.keychain.set('session-token', 'token');

  launchHeadless();

  expect(device.keychain.size).toBe(0);
});
