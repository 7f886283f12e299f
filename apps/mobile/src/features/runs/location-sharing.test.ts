import {
  connectServer,
  disconnectServer,
  installStoredData,
  launchHeadless,
  reportLocations,
  STORED_MANIFEST,
} from '../../../test/launch-app';

const RUN_ID = STORED_MANIFEST.id;
const BOOKING_ID = STORED_MANIFEST.passengers[0].booking_id;

function acceptRequest(_path, body) {
  const results = body.actions?.map((action) => ({ action_id: action.id, outcome: 'applied' }));
  return results ? { body: { results, manifest: STORED_MANIFEST } } : { status: 204 };
}

function createRefusal(status, code) {
  return () => ({ status, body: { code, message: code } });
}

function getSentFixes(requests) {
  return requests.flatMap((request) => request.body.fixes ?? []);
}

async function launchWithRunStarted() {
  const app = launchHeadless();
  connectServer(acceptRequest);
  await app.startRun(RUN_ID);
  await app.sendQueues();
  return app;
}

beforeEach(() => installStoredData('driver'));

test('asks for updates that continue while the van stands and the screen is off', async () => {
  await launchWithRunStarted();

  expect(device.locationOptions).toMatchObject({
    timeInterval: 10_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Run in progress' },
  });
});

test.each([
  ['denied', { locationPermission: { granted: false } }],
  ['approximate', { locationPermission: { granted: true, ios: { accuracy: 'reduced' } } }],
  ['approximate', { locationPermission: { granted: true, android: { accuracy: 'coarse' } } }],
  ['services_off', { isLocationEnabled: false }],
])('does not start a run while location is %s', async (expected, deviceState) => {
  Object.assign(device, deviceState);
  const app = launchHeadless();
  const requests = connectServer(acceptRequest);

  expect(await app.startRun(RUN_ID)).toBe(expected);
  expect(requests).toEqual([]);
});

test('uploads fixes after a headless restart', async () => {
  await launchWithRunStarted();
  launchHeadless();
  const requests = connectServer(acceptRequest);

  await reportLocations(0);

  expect(getSentFixes(requests)).toEqual([
    { lat: -30.1, lng: -51.2, heading: null, recorded_at: new Date().toISOString() },
  ]);
});

test('thins a fix every second to about one in ten', async () => {
  await launchWithRunStarted();
  const requests = connectServer(acceptRequest);

  await reportLocations(...Array(25).keys());

  expect(getSentFixes(requests)).toHaveLength(3);
});

test('sends the fixes from a tunnel as one batch', async () => {
  await launchWithRunStarted();
  disconnectServer();
  for (const seconds of [0, 10, 20]) await reportLocations(seconds);
  const requests = connectServer(acceptRequest);

  await reportLocations(30);

  expect(requests.map((request) => request.body.fixes.length)).toEqual([4]);
});

test('stays signed in and keeps fixes while the keychain is locked', async () => {
  await launchWithRunStarted();
  device.isKeychainLocked = true;
  launchHeadless();
  const requests = connectServer(acceptRequest);
  await reportLocations(0);
  expect(requests).toEqual([]);

  device.isKeychainLocked = false;
  await reportLocations(10);

  expect(getSentFixes(requests)).toHaveLength(2);
});

test('replays an offline run in order after a restart', async () => {
  const app = launchHeadless();
  disconnectServer();
  await app.startRun(RUN_ID);
  await reportLocations(0);
  app.markPassenger(RUN_ID, BOOKING_ID, 'no_show');
  app.markPassenger(RUN_ID, BOOKING_ID, 'boarded');
  await app.finishRun(RUN_ID);
  await app.sendQueues();

  const restartedApp = launchHeadless();
  const requests = connectServer(acceptRequest);
  await restartedApp.sendQueues();

  const sent = requests.flatMap(
    ({ body }) => body.actions?.map((action) => action.status ?? action.type) ?? 'fixes',
  );
  expect(sent).toEqual(['start', 'no_show', 'boarded', 'fixes', 'finish']);
});

test('sends an offline Finish when the system wakes the app', async () => {
  const app = await launchWithRunStarted();
  disconnectServer();
  await app.finishRun(RUN_ID);
  await app.sendQueues();
  launchHeadless();
  const requests = connectServer(acceptRequest);

  await device.tasks['send-driver-queues']();

  expect(requests).toMatchObject([{ body: { actions: [{ type: 'finish' }] } }]);
});

test('stops a task that outlived Finish, and sends nothing', async () => {
  const app = await launchWithRunStarted();
  const { locationOptions } = device;
  await app.finishRun(RUN_ID);
  await app.sendQueues();
  // The process was killed before the system had stopped the task.
  device.locationOptions = locationOptions;
  launchHeadless();
  const requests = connectServer(acceptRequest);

  await reportLocations(0);

  expect(device.locationOptions).toBeNull();
  expect(requests).toEqual([]);
});

test('stops sharing when the server says that the run has ended', async () => {
  await launchWithRunStarted();
  connectServer(createRefusal(409, 'run_not_in_progress'));

  await reportLocations(0);

  expect(device.locationOptions).toBeNull();
});

test("sends an expired sign-in's queue for that driver only", async () => {
  installStoredData('unsentActions');
  const app = launchHeadless();
  const { account } = app.storedSession.get();
  connectServer(createRefusal(401, 'unauthenticated'));
  await app.sendQueues();
  expect(app.storedSession.get()).toBeNull();
  const requests = connectServer(acceptRequest);

  app.startSession('token', { ...account, id: 'another-driver' });
  await app.sendQueues();
  expect(requests).toEqual([]);

  app.startSession('token', account);
  await app.sendQueues();
  expect(requests[0].body.actions).toMatchObject([{ type: 'start' }, { status: 'boarded' }]);
});
