import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const ANDROID_RESOURCE_DIRECTORY = path.join(
  PROJECT_ROOT,
  'android/app/src/main/res',
);
