import { readdirSync } from 'node:fs';

import manifest from '../../src/assets/tones.json';
import {
  computeDotProduct,
  computeSpectrogram,
  measureAWeightedDb,
  measurePeak,
  readToneFile,
  sumValues,
} from './support/audio';
import {
  ANDROID_RESOURCE_DIRECTORY,
  resolveProjectPath,
} from './support/projectFiles';
import { listBuildPhaseFiles } from './support/xcodeProject';

const TONE_DIRECTORY = `${ANDROID_RESOURCE_DIRECTORY}/raw`;

const tones = manifest.map(tone => ({ ...tone, wav: readToneFile(tone) }));
const audibleTones = tones
  .filter(tone => tone.id !== 'silent')
  .map(tone => ({ ...tone, spectrogram: computeSpectrogram(tone.wav) }));

function computeCosineSimilarity(leftSpectrogram, rightSpectrogram) {
  const left = leftSpectrogram.flatMap(bin => bin.powers);
  const right = rightSpectrogram.flatMap(bin => bin.powers);
  return (
    computeDotProduct(left, right) /
    Math.sqrt(computeDotProduct(left, left) * computeDotProduct(right, right))
  );
}

test('the manifest lists six audible tones and then the silent one', () => {
  const hasSound = tones.map(tone => measurePeak(tone.wav.samples) > 0);

  expect(hasSound).toEqual([true, true, true, true, true, true, false]);
});

test('the Android project has exactly the files in the manifest', () => {
  const files = readdirSync(resolveProjectPath(TONE_DIRECTORY)).filter(file =>
    file.endsWith('.wav'),
  );

  expect(files.sort()).toEqual(tones.map(tone => tone.assetFile).sort());
});

test('the files total less than 5 MB', () => {
  expect(sumValues(tones.map(tone => tone.wav.byteCount))).toBeLessThan(5e6);
});

test('the audible tones are within 2 dB(A) of each other', () => {
  const levels = audibleTones.map(tone => measureAWeightedDb(tone.spectrogram));

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2);
});

describe.each(tones)('$assetFile', ({ assetFile, durationMs, wav }) => {
  test('has an Android resource name with the prefix that shrinking keeps', () => {
    expect(assetFile).toMatch(/^tone_[a-z0-9_]+\.wav$/);
  });

  test('is a resource of the Xcode target', () => {
    expect(listBuildPhaseFiles('Resources')).toContain(
      `${TONE_DIRECTORY}/${assetFile}`,
    );
  });

  test('is mono 16-bit linear PCM', () => {
    expect(wav).toMatchObject({
      container: 'WAVE',
      isLinearPcm: true,
      channelCount: 1,
      bitsPerSample: 16,
    });
  });

  test('has the duration in the manifest', () => {
    expect((wav.samples.length / wav.sampleRate) * 1000).toBe(durationMs);
  });

  test('is under the 30 s limit for an iOS notification sound', () => {
    expect(durationMs).toBeLessThan(30000);
  });
});

describe.each(audibleTones)('$label', ({ id, wav, spectrogram }) => {
  test('peaks between -9 and -1 dBFS', () => {
    const peakDbfs = 20 * Math.log10(measurePeak(wav.samples));

    expect(peakDbfs).toBeGreaterThan(-9);
    expect(peakDbfs).toBeLessThan(-1);
  });

  test('has over 95% of its power between 500 Hz and 5 kHz', () => {
    const sumPower = bins => sumValues(bins.map(bin => bin.meanPower));
    const speakerBand = spectrogram.filter(
      bin => bin.frequencyHz >= 500 && bin.frequencyHz <= 5000,
    );

    expect(sumPower(speakerBand) / sumPower(spectrogram)).toBeGreaterThan(0.95);
  });

  test('has no click: no frame exceeds -80 dBFS above 7 kHz', () => {
    const powers = spectrogram
      .filter(bin => bin.frequencyHz > 7000)
      .flatMap(bin => bin.powers);

    expect(10 * Math.log10(measurePeak(powers))).toBeLessThan(-80);
  });

  test('is at zero on both sides of the loop point', () => {
    const loopPoint = [...wav.samples.slice(-100), wav.samples[0]];

    expect(measurePeak(loopPoint)).toBe(0);
  });

  test('is audible within 100 ms', () => {
    const onset = wav.samples.slice(0, wav.sampleRate / 10);

    expect(measurePeak(onset)).toBeGreaterThan(0.1);
  });

  test('has a spectrogram unlike that of any other tone', () => {
    const similarities = audibleTones
      .filter(other => other.id !== id)
      .map(other => computeCosineSimilarity(spectrogram, other.spectrogram));

    expect(Math.max(...similarities)).toBeLessThan(0.5);
  });
});
