import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/meanwhile/timer';

const REPEATED_ELEMENTS = [
  'color',
  'exclude',
  'item',
  'string',
  'style',
  'uses-permission',
];

export function resolveProjectPath(relativePath) {
  return path.resolve(__dirname, '../../..', relativePath);
}

export function readBinary(relativePath) {
  return readFileSync(resolveProjectPath(relativePath));
}

export function readText(relativePath) {
  return readBinary(relativePath).toString('utf8');
}

/** Throws if the file is not well-formed XML. */
export function readXml(relativePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => REPEATED_ELEMENTS.includes(name),
  });
  return parser.parse(readText(relativePath), true);
}
