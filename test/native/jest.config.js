/** Packages that ship ES modules, TypeScript or Flow, by the start of their names. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'lucide-react-native',
  'standard-navigation',
];

// Testing Library would otherwise fast-forward the fake clock past the timeout of a real request.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: import.meta.dirname,
    setupFilesAfterEnv: [
      '<rootDir>/support/remove-missing-apis.ts',
      '<rootDir>/support/mock-native-modules.ts',
      '<rootDir>/support/configure-tests.ts',
    ],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          // Only the keyboard library has worklets, and it is mocked.
          presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
          // Jest runs CommonJS, in which import() needs an experimental Node flag.
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
          babelrc: false,
          configFile: false,
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      // Hundreds of files that are already CommonJS.
      '/node_modules/expo-router/build/',
    ],
    clearMocks: true,
    // The clock starts at the server's time and runs by itself. No timer outlives its test file.
    fakeTimers: {
      enableGlobally: true,
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/support/global-setup.ts',
  globalTeardown: '<rootDir>/support/global-teardown.ts',
  maxWorkers: 2,
  // The first render of a cold run transpiles much of React Native.
  testTimeout: 120_000,
};
