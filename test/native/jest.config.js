/** Packages that ship ES modules, JSX or Flow, by the start of their names. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@maplibre',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

// A reserved name that never resolves. Tests replace `fetch` and `WebSocket`.
process.env.EXPO_PUBLIC_API_URL = 'https://server.invalid';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: import.meta.dirname,
    setupFilesAfterEnv: ['<rootDir>/support/mock-native-modules.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          // Jest runs CommonJS, in which import() needs an experimental Node flag.
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first render of a cold run transpiles much of React Native.
  testTimeout: 120_000,
};
