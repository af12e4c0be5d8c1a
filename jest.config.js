const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleError.js'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  // With a cold cache, the first screen test transpiles React Native.
  testTimeout: 180000,
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
