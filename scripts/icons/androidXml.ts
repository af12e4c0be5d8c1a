import { type ArtworkPath, CANVAS_SIZE } from './artwork';

const HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by "npm run generate:icons". -->`;
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

function formatColor(paint: string): string {
  return paint === 'none' ? '#00000000' : paint;
}

function formatPath(artworkPath: ArtworkPath): string {
  return `        <path
            android:fillColor="${formatColor(artworkPath.fill)}"
            android:pathData="${artworkPath.d}"
            android:strokeColor="${formatColor(artworkPath.stroke)}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${artworkPath['stroke-width']}" />`;
}

/** Formats the central `cropSize` square of the canvas as a vector drawable. */
export function formatVectorDrawable(
  paths: ArtworkPath[],
  cropSize: number,
  sizeDp: number,
): string {
  const offset = (cropSize - CANVAS_SIZE) / 2;
  return `${HEADER}
<vector ${NAMESPACE}
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${cropSize}"
    android:viewportHeight="${cropSize}">
    <group
        android:translateX="${offset}"
        android:translateY="${offset}">
${paths.map(formatPath).join('\n')}
    </group>
</vector>
`;
}

export function formatSolidDrawable(color: string): string {
  return `${HEADER}
<shape ${NAMESPACE}>
    <solid android:color="${color}" />
</shape>
`;
}
