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
  testTimeout: 60000,
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
