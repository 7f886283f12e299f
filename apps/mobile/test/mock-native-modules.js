// Stand-ins for the native modules. Their state is in `global.device`, so that it outlives
// jest.resetModules() as a phone's state outlives the app's process.

afterEach(() => global.device.unmountApp?.());

beforeEach(() => {
  jest.useFakeTimers();
  global.device = {
    storage: new Map(),
    keychain: new Map(),
    isKeychainLocked: false,
    locationPermission: { granted: true },
    isLocationEnabled: true,
    tasks: {},
    sockets: [],
    locationOptions: null,
  };
});

jest.mock('react-native-mmkv', () => {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const storage = {
    getString: (key) => global.device?.storage.get(key),
    getAllKeys: () => [...global.device.storage.keys()],
    set: (key, text) => notifyListeners(global.device.storage.set(key, text)),
    remove: (key) => notifyListeners(global.device.storage.delete(key)),
    addOnValueChangedListener: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return { createMMKV: () => storage };
});

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItem: jest.fn((key, value) => global.device.keychain.set(key, value)),
  deleteItemAsync: async (key) => global.device.keychain.delete(key),
  getItem: (key) => {
    if (global.device.isKeychainLocked) throw new Error('User interaction is not allowed.');
    return global.device.keychain.get(key) ?? null;
  },
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => (global.device.tasks[name] = task),
  isTaskRegisteredAsync: async () => global.device.locationOptions !== null,
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: async () => global.device.locationPermission,
  hasServicesEnabledAsync: async () => global.device.isLocationEnabled,
  startLocationUpdatesAsync: async (_name, options) => (global.device.locationOptions = options),
  stopLocationUpdatesAsync: async () => (global.device.locationOptions = null),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[device]' }),
  getLastNotificationResponse: () => global.device.tappedNotification ?? null,
  clearLastNotificationResponse: () => delete global.device.tappedNotification,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: jest.fn(),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => {},
  unregisterTaskAsync: async () => {},
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'NativeMap',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
}));

// Jest has no require.context.
jest.mock('../src/route-files', () => {
  const directory = require('node:path').join(__dirname, '../src/app');
  const files = require('node:fs').readdirSync(directory, { recursive: true });
  const keys = () =>
    files.filter((file) => file.endsWith('.tsx')).map((file) => `./${String(file)}`);
  return { routeFiles: Object.assign((key) => require('../src/app/' + key), { keys }) };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: require('../app.config') },
  };
});
