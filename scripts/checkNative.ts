/** Runs the slow native checks that need no Android or iOS SDK. */

import { checkAutolinking } from './native/autolinking';
import { PLATFORMS } from './native/reactNativeCli';
import { checkReleaseBundle } from './native/releaseBundle';

const failures = [
  ...checkAutolinking(),
  ...PLATFORMS.flatMap(checkReleaseBundle),
];

if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Native checks passed');
}
