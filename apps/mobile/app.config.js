const BOARD_COLOR = '#181B1F';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Shuttle',
  slug: 'shuttle',
  scheme: 'shuttle',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BOARD_COLOR,
  icon: require.resolve('./assets/icon.png'),
  ios: { bundleIdentifier: 'com.example.shuttle' },
  android: {
    package: 'com.example.shuttle',
    // A backup would carry one account's cached tickets to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { color: '#FFB81C' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: "Drivers use the camera to scan riders' tickets.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      // Sharing starts in the foreground and stays visible, so "while using the app" is enough.
      'expo-location',
      {
        locationWhenInUsePermission:
          'Riders use their location to find nearby stops. Drivers share it with their riders during a run.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};
