/** Integrated loudness of a mono signal, as defined by ITU-R BS.1770. */

const BLOCK_SEC = 0.4;
const BLOCK_STEP_SEC = 0.1;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

type Coefficients = [number, number, number];

interface Biquad {
  numerator: Coefficients;
  denominator: Coefficients;
}

/** First K-weighting stage: +4 dB above about 1.7 kHz. */
function createHighShelf(sampleRate: number): Biquad {
  const k = Math.tan((Math.PI * 1682) / sampleRate);
  const damping = k / 0.7072;
  const gain = 10 ** (4 / 20);
  return {
    numerator: [
      gain + Math.sqrt(gain) * damping + k ** 2,
      2 * (k ** 2 - gain),
      gain - Math.sqrt(gain) * damping + k ** 2,
    ],
    denominator: [1 + damping + k ** 2, 2 * (k ** 2 - 1), 1 - damping + k ** 2],
  };
}

/** Second K-weighting stage: a high-pass filter at 38 Hz. */
function createHighPass(sampleRate: number): Biquad {
  const k = Math.tan((Math.PI * 38.14) / sampleRate);
  const damping = k / 0.5003;
  return {
    numerator: [1, -2, 1],
    denominator: [1 + damping + k ** 2, 2 * (k ** 2 - 1), 1 - damping + k ** 2],
  };
}

function applyBiquad(samples: Float64Array, biquad: Biquad): Float64Array {
  const [b0, b1, b2] = biquad.numerator;
  const [a0, a1, a2] = biquad.denominator;
  let firstDelay = 0;
  let secondDelay = 0;
  return samples.map(input => {
    const output = (b0 * input + firstDelay) / a0;
    firstDelay = b1 * input - a1 * output + secondDelay;
    secondDelay = b2 * input - a2 * output;
    return output;
  });
}

function getBlockPowers(samples: Float64Array, sampleRate: number): number[] {
  const blockLength = Math.round(BLOCK_SEC * sampleRate);
  const stepLength = Math.round(BLOCK_STEP_SEC * sampleRate);
  const powers = [];
  for (let end = blockLength; end <= samples.length; end += stepLength) {
    const block = samples.subarray(end - blockLength, end);
    const energy = block.reduce((sum, sample) => sum + sample ** 2, 0);
    powers.push(energy / blockLength);
  }
  return powers;
}

function convertPowerToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

function getGatedLufs(powers: number[], gateLufs: number): number {
  const gatedPowers = powers.filter(
    power => convertPowerToLufs(power) > gateLufs,
  );
  const totalPower = gatedPowers.reduce((sum, power) => sum + power, 0);
  return convertPowerToLufs(totalPower / gatedPowers.length);
}

function measureLufs(samples: Float64Array, sampleRate: number): number {
  const shelved = applyBiquad(samples, createHighShelf(sampleRate));
  const weighted = applyBiquad(shelved, createHighPass(sampleRate));
  const powers = getBlockPowers(weighted, sampleRate);
  const relativeGateLufs =
    getGatedLufs(powers, ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU;
  return getGatedLufs(powers, Math.max(relativeGateLufs, ABSOLUTE_GATE_LUFS));
}

export function normalizeLoudness(
  samples: Float64Array,
  targetLufs: number,
  sampleRate: number,
): Float64Array {
  const gain = 10 ** ((targetLufs - measureLufs(samples, sampleRate)) / 20);
  return samples.map(sample => sample * gain);
}
