/** Synthesizes the file of every tone in src/assets/tones.json. */

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import tones from '../src/assets/tones.json';
import { ANDROID_RESOURCE_DIRECTORY } from './paths';
import { normalizeLoudness } from './tones/loudness';
import { PHRASES } from './tones/phrases';
import { synthesizeLoop } from './tones/synthesis';
import { encodeWav } from './tones/wav';

const SAMPLE_RATE = 16_000;
const TARGET_LUFS = -13;
const MAX_PEAK_DBFS = -1;
const SILENT_TONE_ID = 'silent';

function measurePeakDbfs(samples: Float64Array): number {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return 20 * Math.log10(peak);
}

function renderTone(toneId: string, durationSec: number): Float64Array {
  if (toneId === SILENT_TONE_ID) {
    return new Float64Array(durationSec * SAMPLE_RATE);
  }
  const phrase = PHRASES[toneId];
  if (!phrase) {
    throw new Error(`PHRASES has no entry for tone id "${toneId}"`);
  }
  const samples = synthesizeLoop(phrase, durationSec, SAMPLE_RATE);
  return normalizeLoudness(samples, TARGET_LUFS, SAMPLE_RATE);
}

for (const { id, assetFile, durationMs } of tones) {
  const samples = renderTone(id, durationMs / 1000);
  const peakDbfs = measurePeakDbfs(samples);
  if (peakDbfs > MAX_PEAK_DBFS) {
    throw new RangeError(
      `Tone "${id}" peaks at ${peakDbfs.toFixed(1)} dBFS; the maximum is ${MAX_PEAK_DBFS}`,
    );
  }
  writeFileSync(
    path.join(ANDROID_RESOURCE_DIRECTORY, 'raw', assetFile),
    encodeWav(samples, SAMPLE_RATE),
  );
  console.log(`${assetFile}: peak ${peakDbfs.toFixed(1)} dBFS`);
}
