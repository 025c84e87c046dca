const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'cheap-ruler',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

// Workers inherit the time zone, so formatted times are the same on every machine.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'scripts'],
  testPathIgnorePatterns: process.env.DATA_DIRECTORY
    ? []
    : ['\\.realdata\\.test\\.'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  testTimeout: 120_000,
};
