const toolingImports = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Entry points inject dev and test services; src never imports them.',
};
const nativeModuleImports = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@sayem314/*',
    'react-native-haptic-feedback',
    'react-native-sound',
  ],
  message: 'Import this native module only from its adapter in src/services.',
};
const serviceImports = {
  group: ['**/services/**'],
  message: 'UI code dispatches actions instead of calling services.',
};
const impureImports = {
  group: ['react', 'react-*', '@*/*', '**/redux/**', '**/services/**'],
  message: 'src/domain depends on no UI, store or native module.',
};
const oversizedEntryPoints = [
  { name: 'zod', message: 'Import zod/v3, which is much smaller.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
];

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: oversizedEntryPoints, patterns },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['build/', 'coverage/', 'playwright-report/', 'ios/Pods/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: restrictImports(toolingImports, nativeModuleImports),
    },
    {
      files: ['src/services/**'],
      rules: restrictImports(toolingImports),
    },
    {
      files: ['src/{components,hooks,navigation,screens}/**'],
      rules: restrictImports(
        toolingImports,
        nativeModuleImports,
        serviceImports,
      ),
    },
    {
      files: ['src/domain/**'],
      rules: {
        ...restrictImports(toolingImports, impureImports),
        'no-restricted-syntax': [
          'error',
          {
            selector: [
              'MemberExpression[object.name="Date"][property.name="now"]',
              'NewExpression[callee.name="Date"][arguments.length=0]',
              'CallExpression[callee.name="dayjs"][arguments.length=0]',
            ].join(', '),
            message: 'src/domain takes `now` as a parameter.',
          },
        ],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true, es2021: true },
      globals: { setTimeZone: 'readonly' },
    },
    {
      files: ['dev/**', 'test/browser/**'],
      env: { browser: true },
    },
  ],
};
