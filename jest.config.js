const { availableParallelism } = require('node:os');

// Tests expect the same times on every machine, and a zone other than UTC exposes a missing offset.
process.env.TZ = 'Europe/Bratislava';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@formatjs',
  '@shopify/flash-list',
  'cheap-ruler',
  'kdbush',
  'lucide-react-native',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test-support/jestSetup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so axios needs the build with the Node HTTP adapter.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  // The default leaves one core idle, which doubles the run time on a machine with two.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker that has rendered the app many times collects garbage slowly and misses Jest's exit timeout.
  workerIdleMemoryLimit: '600MB',
};
