import { ANDROID_RESOURCE_DIRECTORY, readBinary } from './projectFiles';

const WAV_HEADER_BYTES = 44;
const FRAME_LENGTH = 256;

export function readToneFile(tone) {
  const file = readBinary(
    `${ANDROID_RESOURCE_DIRECTORY}/raw/${tone.assetFile}`,
  );
  const sampleCount = file.readUInt32LE(40) / 2;
  return {
    byteCount: file.length,
    container: file.toString('ascii', 8, 12),
    isLinearPcm: file.readUInt16LE(20) === 1,
    channelCount: file.readUInt16LE(22),
    sampleRate: file.readUInt32LE(24),
    bitsPerSample: file.readUInt16LE(34),
    samples: Float64Array.from(
      { length: sampleCount },
      (_, index) => file.readInt16LE(WAV_HEADER_BYTES + index * 2) / 32768,
    ),
  };
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

export function measurePeak(samples) {
  return samples
    .map(Math.abs)
    .reduce((peak, value) => (value > peak ? value : peak));
}

export function computeDotProduct(left, right) {
  let total = 0;
  for (let index = 0; index < left.length; index++) {
    total += left[index] * right[index];
  }
  return total;
}

function createWindowedBasis(binIndex, waveform) {
  return Float64Array.from({ length: FRAME_LENGTH }, (_, index) => {
    const angle = (2 * Math.PI * index) / FRAME_LENGTH;
    const hannGain = (1 - Math.cos(angle)) / 2;
    return (hannGain * waveform(angle * binIndex) * 4) / FRAME_LENGTH;
  });
}

/** Returns each frequency bin's power per frame; a full-scale sine has power 1. */
export function computeSpectrogram({ samples, sampleRate }) {
  const frames = [];
  for (let end = FRAME_LENGTH; end <= samples.length; end += FRAME_LENGTH / 2) {
    frames.push(samples.subarray(end - FRAME_LENGTH, end));
  }
  return Array.from({ length: FRAME_LENGTH / 2 }, (_, binIndex) => {
    const cosine = createWindowedBasis(binIndex, Math.cos);
    const sine = createWindowedBasis(binIndex, Math.sin);
    const powers = frames.map(
      frame =>
        computeDotProduct(frame, cosine) ** 2 +
        computeDotProduct(frame, sine) ** 2,
    );
    return {
      frequencyHz: (binIndex * sampleRate) / FRAME_LENGTH,
      powers,
      meanPower: sumValues(powers) / powers.length,
    };
  });
}

/** The unnormalized amplitude response of the IEC 61672 A-weighting curve. */
function getAWeight(frequencyHz) {
  const squared = frequencyHz ** 2;
  return (
    (12194 ** 2 * squared ** 2) /
    ((squared + 20.6 ** 2) *
      Math.sqrt((squared + 107.7 ** 2) * (squared + 737.9 ** 2)) *
      (squared + 12194 ** 2))
  );
}

/** Independent of the generator, which normalizes by gated K-weighted loudness. */
export function measureAWeightedDb(spectrogram) {
  const powers = spectrogram.map(
    bin => bin.meanPower * getAWeight(bin.frequencyHz) ** 2,
  );
  return 10 * Math.log10(sumValues(powers));
}
