import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';

import { PROJECT_ROOT } from '../paths';
import { type Platform, runReactNativeCli } from './reactNativeCli';

const ENTRY_FILE = 'index.js';
const MAX_BUNDLE_BYTES = 3_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)[\\/]/;
const HERMESC_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface Bundle {
  bundleFile: string;
  sourceMapFile: string;
}

function buildBundle(platform: Platform): Bundle {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/native', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return { bundleFile, sourceMapFile };
}

/** Returns the path of the bytecode file. Throws if hermesc reports an error. */
function compileBytecode(bundleFile: string): string {
  const executable = HERMESC_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(
      `hermesc is not available for platform ${process.platform}`,
    );
  }
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', executable),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-max-diagnostic-width=80',
      '-out',
      bytecodeFile,
      bundleFile,
    ],
    { stdio: 'inherit' },
  );
  return bytecodeFile;
}

/** Returns the bundled modules' paths, relative to the project root. */
function readModulePaths(sourceMapFile: string): string[] {
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapFile, 'utf8')),
  );
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Builds and compiles the release bundle, and returns its failure messages. */
export function checkReleaseBundle(platform: Platform): string[] {
  const { bundleFile, sourceMapFile } = buildBundle(platform);
  const bundleBytes = statSync(bundleFile).size;
  const bundleSize = formatMegabytes(bundleBytes);
  const bytecodeSize = formatMegabytes(
    statSync(compileBytecode(bundleFile)).size,
  );
  const modulePaths = readModulePaths(sourceMapFile);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${bundleSize} of minified JavaScript, ${bytecodeSize} of Hermes bytecode`,
  );

  const failures = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `The ${platform} bundle contains ${modulePath}`);
  // A change in the source map's path format would disable the check above.
  if (!modulePaths.includes(ENTRY_FILE)) {
    failures.push(`The ${platform} source map does not list ${ENTRY_FILE}`);
  }
  if (bundleBytes >= MAX_BUNDLE_BYTES) {
    failures.push(
      `The ${platform} bundle is ${bundleBytes} bytes; it must be under ${MAX_BUNDLE_BYTES}`,
    );
  }
  return failures;
}
