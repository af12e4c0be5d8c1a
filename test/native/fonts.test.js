import { readPlist } from './support/plist';
import { readBinary, readText } from './support/projectFiles';
import { readFeatureTags, readPostScriptName } from './support/trueType';
import { listBuildPhaseFiles } from './support/xcodeProject';

describe.each(['Inter-Regular', 'Inter-SemiBold', 'Inter-Bold'])('%s', name => {
  const fontPath = `src/assets/fonts/${name}.ttf`;

  test('is named by its PostScript name, so one fontFamily suits both platforms', () => {
    expect(readPostScriptName(readBinary(fontPath))).toBe(name);
  });

  test('has tabular figures', () => {
    expect(readFeatureTags(readBinary(fontPath))).toContain('tnum');
  });

  test('is a resource of the Xcode target', () => {
    expect(listBuildPhaseFiles('Resources')).toContain(fontPath);
  });

  test('is registered in Info.plist', () => {
    expect(readPlist('ios/Meanwhile/Info.plist').UIAppFonts).toContain(
      `${name}.ttf`,
    );
  });
});

test('the licence is a resource of the Xcode target', () => {
  expect(listBuildPhaseFiles('Resources')).toContain(
    'src/assets/fonts/Inter-OFL.txt',
  );
});

test('Gradle packages src/assets, which puts the fonts and licence in assets/fonts', () => {
  expect(readText('android/app/build.gradle')).toContain(
    'assets.srcDir("../../src/assets")',
  );
});
