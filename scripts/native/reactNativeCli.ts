import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_ROOT } from '../paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const CLI_FILE = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');

/** Returns the command's stdout. Throws if its exit code is not 0. */
export function runReactNativeCli(args: string[]): string {
  return execFileSync(process.execPath, [CLI_FILE, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
