function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/mock-native-modules.js'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: ['/node_modules/(?!.*(react-native|expo|standard-navigation))'],
    clearMocks: true,
    // Five minutes before the stored sample's run. React's scheduler needs the real task queues.
    fakeTimers: {
      now: Date.parse('2027-03-01T10:55:00Z'),
      doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'],
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first test also compiles React Native.
  testTimeout: 300_000,
  maxWorkers: 2,
};
