import { existsSync, readdirSync } from 'node:fs';

import app from '../../app.json';
import { version } from '../../package.json';
import { readPlist } from './support/plist';
import {
  readBinary,
  readText,
  resolveProjectPath,
} from './support/projectFiles';
import {
  getBuildSetting,
  listBuildPhaseFiles,
  TARGET_ID,
} from './support/xcodeProject';

const APP_DIRECTORY = 'ios/Meanwhile';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const PNG_COLOR_TYPE_RGB = 2;

const info = readPlist(`${APP_DIRECTORY}/Info.plist`);

describe('the target', () => {
  test.each(listBuildPhaseFiles('Resources'))('resource %s exists', file => {
    expect(existsSync(resolveProjectPath(file))).toBe(true);
  });

  test('compiles exactly the Swift files in the app directory', () => {
    const swiftFiles = readdirSync(resolveProjectPath(APP_DIRECTORY))
      .filter(file => file.endsWith('.swift'))
      .map(file => `${APP_DIRECTORY}/${file}`);

    expect(listBuildPhaseFiles('Sources').sort()).toEqual(swiftFiles.sort());
  });

  test('is the only one that the scheme references', () => {
    const scheme = readText(
      'ios/Meanwhile.xcodeproj/xcshareddata/xcschemes/Meanwhile.xcscheme',
    );
    const targetIds = scheme.match(/(?<=BlueprintIdentifier = ")\w+/g);

    expect([...new Set(targetIds)]).toEqual([TARGET_ID]);
  });

  test('starts the component named in app.json', () => {
    expect(readText(`${APP_DIRECTORY}/AppDelegate.swift`)).toContain(
      `withModuleName: "${app.name}"`,
    );
  });
});

describe.each(['Debug', 'Release'])('the %s configuration', configuration => {
  test('has the application id', () => {
    expect(getBuildSetting(configuration, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      'app.meanwhile.timer',
    );
  });

  test('has the version in package.json', () => {
    expect(getBuildSetting(configuration, 'MARKETING_VERSION')).toBe(version);
  });

  test('has the time-sensitive entitlement and no other', () => {
    const file = getBuildSetting(configuration, 'CODE_SIGN_ENTITLEMENTS');

    expect(readPlist(`ios/${file}`)).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

describe('Info.plist', () => {
  test('has the display name in app.json', () => {
    expect(info.CFBundleDisplayName).toBe(app.displayName);
  });

  test('selects the dark appearance and a light status bar', () => {
    expect(info).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      UIViewControllerBasedStatusBarAppearance: false,
    });
  });

  test('names a launch screen colour that is in the asset catalog', () => {
    expect(readdirSync(resolveProjectPath(ASSET_CATALOG))).toContain(
      `${info.UILaunchScreen.UIColorName}.colorset`,
    );
  });

  test('names a scene delegate that the target compiles', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );

    expect(listBuildPhaseFiles('Sources').map(readText).join('\n')).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('requests access to no protected resource', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });
});

describe('the privacy manifest', () => {
  const manifestPath = `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`;

  test('is a resource of the target', () => {
    expect(listBuildPhaseFiles('Resources')).toContain(manifestPath);
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test('the app icon is 1024 px square with no alpha channel', () => {
  const iconSet = `${ASSET_CATALOG}/AppIcon.appiconset`;
  const [image] = JSON.parse(readText(`${iconSet}/Contents.json`)).images;
  const png = readBinary(`${iconSet}/${image.filename}`);
  const header = {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  };

  expect(header).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});
