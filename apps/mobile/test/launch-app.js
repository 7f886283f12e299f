import storedFormat1 from './stored-format-1.json';

export const [STORED_TRIP] = Object.values(storedFormat1.rider).at(-1).value.data;
export const STORED_MANIFEST = Object.values(storedFormat1.driver).at(-1).value.data;

/** Puts a section of what storage format 1 saves on the device. That file is never edited. */
export function installStoredData(sectionName) {
  for (const [key, entry] of Object.entries(storedFormat1[sectionName])) {
    device.storage.set(key, JSON.stringify(entry));
  }
  device.keychain.set('session-token', 'token');
}

/** `getResponse(path, body)` returns `{ status, body }`, or throws for no signal. */
export function connectServer(getResponse) {
  const requests = [];
  device.fetch = async (url, init) => {
    const request = { path: new URL(url).pathname, body: init.body && JSON.parse(init.body) };
    const { status = 200, body } = getResponse(request.path, request.body);
    requests.push(request);
    return {
      status,
      headers: new Map([['x-server-time', String(Date.now())]]),
      text: async () => JSON.stringify(body),
    };
  };
  return requests;
}

export function disconnectServer() {
  connectServer(() => {
    throw new Error('fetch failed: The Internet connection appears to be offline.');
  });
}

function loadEntry() {
  require('../src/register-app').registerApp({ apiUrl: 'https://shuttle.test' });
  // Loading Expo installs its own fetch.
  global.fetch = (url, init) => device.fetch(url, init);
  global.WebSocket = ScriptedSocket;
}

/** Loads the entry file in a new module registry and renders nothing, as a headless start does. */
export function launchHeadless() {
  jest.resetModules();
  loadEntry();
  return {
    ...require('../src/api/session'),
    ...require('../src/features/runs/driver-actions'),
    ...require('../src/features/runs/send-queues'),
  };
}

/** Stays connecting until a test emits its events. */
class ScriptedSocket {
  static OPEN = 1;
  readyState = 0;
  sentMessages = [];
  listeners = {};

  constructor() {
    device.sockets.push(this);
  }

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }

  emitEvent(type, message) {
    if (type === 'open') this.readyState = ScriptedSocket.OPEN;
    this.listeners[type]({ data: JSON.stringify(message) });
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = 3;
  }
}

/** Starts the whole app as the phone would, and returns Testing Library for it. */
export function launchApp() {
  jest.resetModules();
  const library = require('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  loadEntry();

  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');

  library.configure({ asyncUtilTimeout: 30_000 });
  library.render(require('react').createElement(getRootComponent()));
  device.unmountApp = library.cleanup;
  return library;
}

/** Delivers fixes to the background task, each this many seconds from now. */
export function reportLocations(...offsetsSeconds) {
  const locations = offsetsSeconds.map((seconds) => ({
    timestamp: Date.now() + seconds * 1000,
    coords: { latitude: -30.1, longitude: -51.2, heading: -1 },
  }));
  return device.tasks['share-van-location']({ data: { locations }, error: null });
}
