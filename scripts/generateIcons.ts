/** Generates every Android and iOS icon from src/assets/icon.svg. */

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatSolidDrawable, formatVectorDrawable } from './icons/androidXml';
import {
  type Artwork,
  type ArtworkPath,
  CANVAS_SIZE,
  parseArtwork,
} from './icons/artwork';
import { renderRoundIcon, renderSquareIcon } from './icons/png';
import { ANDROID_RESOURCE_DIRECTORY, PROJECT_ROOT } from './paths';

const SOURCE_FILE = path.join(PROJECT_ROOT, 'src/assets/icon.svg');
const IOS_ICON_FILE = path.join(
  PROJECT_ROOT,
  'ios/Meanwhile/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);
const IOS_ICON_SIZE_PX = 1024;
const LEGACY_ICON_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const NOTIFICATION_ICON_SIZE_DP = 24;
const NOTIFICATION_CROP_SIZE = 58;

function writeOutput(file: string, content: string | Buffer): void {
  writeFileSync(file, content);
  console.log(path.relative(PROJECT_ROOT, file));
}

function writeDrawable(name: string, xml: string): void {
  writeOutput(
    path.join(ANDROID_RESOURCE_DIRECTORY, `drawable/${name}.xml`),
    xml,
  );
}

/** Omits the track, which in one colour would close the gap in the ring. */
function convertToMonochrome(paths: ArtworkPath[]): ArtworkPath[] {
  const convertPaint = (paint: string) =>
    paint === 'none' ? paint : '#FFFFFF';
  return paths
    .filter(artworkPath => artworkPath.id !== 'track')
    .map(artworkPath => ({
      ...artworkPath,
      fill: convertPaint(artworkPath.fill),
      stroke: convertPaint(artworkPath.stroke),
    }));
}

function writeDrawables({ backgroundColor, paths }: Artwork): void {
  const monochromePaths = convertToMonochrome(paths);
  writeDrawable('ic_launcher_background', formatSolidDrawable(backgroundColor));
  writeDrawable(
    'ic_launcher_foreground',
    formatVectorDrawable(paths, CANVAS_SIZE, CANVAS_SIZE),
  );
  writeDrawable(
    'ic_launcher_monochrome',
    formatVectorDrawable(monochromePaths, CANVAS_SIZE, CANVAS_SIZE),
  );
  writeDrawable(
    'ic_notification',
    formatVectorDrawable(
      monochromePaths,
      NOTIFICATION_CROP_SIZE,
      NOTIFICATION_ICON_SIZE_DP,
    ),
  );
}

async function writeBitmaps(svg: Buffer): Promise<void> {
  for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
    writeOutput(
      path.join(
        ANDROID_RESOURCE_DIRECTORY,
        `mipmap-${density}/ic_launcher.png`,
      ),
      await renderRoundIcon(svg, sizePx),
    );
  }
  writeOutput(IOS_ICON_FILE, await renderSquareIcon(svg, IOS_ICON_SIZE_PX));
}

async function generateIcons(): Promise<void> {
  const svg = readFileSync(SOURCE_FILE);
  writeDrawables(parseArtwork(svg));
  await writeBitmaps(svg);
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
