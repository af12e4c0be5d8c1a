import { readdirSync } from 'node:fs';
import path from 'node:path';

import app from '../../app.json';
import { version } from '../../package.json';
import {
  ANDROID_RESOURCE_DIRECTORY,
  KOTLIN_DIRECTORY,
  readText,
  readXml,
  resolveProjectPath,
} from './support/projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

const buildScript = readText('android/app/build.gradle');
const { application } = readXml(MAIN_MANIFEST).manifest;
const xmlFiles = listFiles('android/app/src').filter(file =>
  file.endsWith('.xml'),
);

function listFiles(directory) {
  return readdirSync(resolveProjectPath(directory), { recursive: true })
    .filter(entry => path.extname(entry) !== '')
    .map(entry => path.join(directory, entry));
}

function findPermission(manifestPath, name) {
  return readXml(manifestPath).manifest['uses-permission'].find(
    permission => permission['android:name'] === `android.permission.${name}`,
  );
}

/** Returns the "type/name" of each resource that `file` defines. */
function listDefinedResources(file) {
  const [directoryType] = path.basename(path.dirname(file)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.parse(file).name}`];
  }
  return Object.entries(readXml(file).resources)
    .filter(([, elements]) => Array.isArray(elements))
    .flatMap(([type, elements]) =>
      elements.map(({ name }) => `${type}/${name}`),
    );
}

/** Returns the "type/name" of each "@type/name" or R.type.name in `file`. */
function listReferencedResources(file) {
  const pattern = file.endsWith('.kt')
    ? /\bR\.(\w+)\.(\w+)/g
    : /@(\w+)\/([\w.]+)["<]/g;
  return [...readText(file).matchAll(pattern)].map(
    ([, type, name]) => `${type}/${name}`,
  );
}

describe('resources', () => {
  test.each(xmlFiles)('%s is well-formed', file => {
    expect(() => readXml(file)).not.toThrow();
  });

  test('every resource that XML or Kotlin references is defined', () => {
    const defined = listFiles(ANDROID_RESOURCE_DIRECTORY).flatMap(
      listDefinedResources,
    );
    const referenced = [...xmlFiles, ...listFiles(KOTLIN_DIRECTORY)].flatMap(
      listReferencedResources,
    );

    expect(referenced).not.toHaveLength(0);
    expect(referenced.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('resource shrinking keeps the tones and the notification icon', () => {
    const { resources } = readXml(
      `${ANDROID_RESOURCE_DIRECTORY}/raw/app_meanwhile_timer_keep.xml`,
    );

    expect(resources['tools:keep'].split(',')).toEqual([
      '@raw/tone_*',
      '@drawable/ic_notification',
    ]);
  });

  test.each([
    'android:windowBackground',
    'android:windowSplashScreenBackground',
  ])('the theme sets %s to the app background', attribute => {
    const [theme] = readXml(`${ANDROID_RESOURCE_DIRECTORY}/values/styles.xml`)
      .resources.style;

    expect(theme.item.find(item => item.name === attribute)['#text']).toBe(
      '@color/background',
    );
  });
});

describe('permissions', () => {
  test.each(['POST_NOTIFICATIONS', 'VIBRATE', 'USE_EXACT_ALARM'])(
    '%s is declared without conditions',
    name => {
      expect(findPermission(MAIN_MANIFEST, name)).toEqual({
        'android:name': `android.permission.${name}`,
      });
    },
  );

  test("SCHEDULE_EXACT_ALARM replaces Notifee's and ends at Android 12L", () => {
    expect(findPermission(MAIN_MANIFEST, 'SCHEDULE_EXACT_ALARM')).toMatchObject(
      { 'android:maxSdkVersion': '32', 'tools:node': 'replace' },
    );
  });

  test.each(['INTERNET', 'ACCESS_NETWORK_STATE'])(
    'the release manifest removes %s',
    name => {
      expect(findPermission(RELEASE_MANIFEST, name)['tools:node']).toBe(
        'remove',
      );
    },
  );
});

describe('backup', () => {
  test('is disabled in the manifest', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    section => {
      const rules = readXml(
        `${ANDROID_RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      )['data-extraction-rules'];
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

      expect(rules[section]).toEqual({
        exclude: domains.map(domain => ({ domain, path: '.' })),
      });
    },
  );
});

describe('build', () => {
  test('the only signing configuration assigned is the release one', () => {
    expect(buildScript.match(/signingConfig\b.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });

  test.each(['storePassword', 'keyAlias', 'keyPassword'])(
    '%s comes from a Gradle property',
    setting => {
      expect(buildScript).toContain(`${setting} = providers.gradleProperty(`);
    },
  );

  test('no signing property is committed', () => {
    expect(readText('android/gradle.properties')).not.toContain('MEANWHILE_');
  });

  test('edge-to-edge is enabled', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });

  test('the version equals that in package.json', () => {
    expect(buildScript).toContain(`versionName = "${version}"`);
  });

  test('the activity starts the component named in app.json', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${app.name}"`,
    );
  });
});
