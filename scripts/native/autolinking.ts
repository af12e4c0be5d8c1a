import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';

import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from '../paths';
import { PLATFORMS, runReactNativeCli } from './reactNativeCli';

const platformsSchema = z.object({
  android: z.object({}).nullish(),
  ios: z.object({}).nullish(),
});

const configSchema = z.object({
  project: platformsSchema,
  dependencies: z.record(z.object({ platforms: platformsSchema })),
});

function isNativeModule(packageName: string): boolean {
  const directory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android/src')) ||
    readdirSync(directory).some(file => file.endsWith('.podspec'))
  );
}

/** Returns a failure message for each project or native module not linked. */
export function checkAutolinking(): string[] {
  const config = configSchema.parse(JSON.parse(runReactNativeCli(['config'])));
  const moduleNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && isNativeModule(name),
  );
  console.log(`Native modules: ${moduleNames.join(', ')}`);

  const failures = [];
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      failures.push(`react-native config finds no ${platform} project`);
    }
    for (const name of moduleNames) {
      if (!config.dependencies[name]?.platforms[platform]) {
        failures.push(`${name} does not autolink on ${platform}`);
      }
    }
  }
  return failures;
}
