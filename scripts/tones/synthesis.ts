/** One exponentially decaying sine component of a note. */
export interface SinePartial {
  frequencyRatio: number;
  amplitude: number;
  /** Time constant of the decay. */
  decaySec: number;
}

export interface Instrument {
  attackSec: number;
  releaseSec: number;
  partials: SinePartial[];
}

export interface Note {
  midiPitch: number;
  startSec: number;
  durationSec: number;
}

/** The pattern that a tone repeats. Every note ends within `durationSec`. */
export interface Phrase {
  instrument: Instrument;
  durationSec: number;
  notes: Note[];
}

function getFrequencyHz(midiPitch: number): number {
  return 440 * 2 ** ((midiPitch - 69) / 12);
}

/** A raised-cosine ramp from 0 to 1, which starts and ends without a click. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function getNoteSample(
  note: Note,
  instrument: Instrument,
  phraseTimeSec: number,
): number {
  const elapsedSec = phraseTimeSec - note.startSec;
  const remainingSec = note.durationSec - elapsedSec;
  if (elapsedSec <= 0 || remainingSec <= 0) {
    return 0;
  }

  const phase = 2 * Math.PI * getFrequencyHz(note.midiPitch) * elapsedSec;
  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySec } of instrument.partials) {
    const decayGain = Math.exp(-elapsedSec / decaySec);
    sample += amplitude * decayGain * Math.sin(phase * frequencyRatio);
  }
  return (
    sample *
    getRampGain(elapsedSec / instrument.attackSec) *
    getRampGain(remainingSec / instrument.releaseSec)
  );
}

function validatePhrase(phrase: Phrase, sampleRate: number): void {
  const maxFrequencyRatio = Math.max(
    ...phrase.instrument.partials.map(partial => partial.frequencyRatio),
  );
  for (const { midiPitch, startSec, durationSec } of phrase.notes) {
    if (startSec + durationSec > phrase.durationSec) {
      throw new RangeError(
        `Note at startSec ${startSec} exceeds the phrase's durationSec ${phrase.durationSec}`,
      );
    }
    if (getFrequencyHz(midiPitch) * maxFrequencyRatio >= sampleRate / 2) {
      throw new RangeError(
        `A partial of midiPitch ${midiPitch} aliases at sampleRate ${sampleRate}`,
      );
    }
  }
}

/** Repeats `phrase` for `durationSec`, which must be a multiple of its length. */
export function synthesizeLoop(
  phrase: Phrase,
  durationSec: number,
  sampleRate: number,
): Float64Array {
  validatePhrase(phrase, sampleRate);
  if (!Number.isInteger(durationSec / phrase.durationSec)) {
    throw new RangeError(
      `durationSec ${durationSec} is not a multiple of the phrase's durationSec ${phrase.durationSec}`,
    );
  }

  return Float64Array.from({ length: durationSec * sampleRate }, (_, index) => {
    const phraseTimeSec = (index / sampleRate) % phrase.durationSec;
    return phrase.notes.reduce(
      (sum, note) =>
        sum + getNoteSample(note, phrase.instrument, phraseTimeSec),
      0,
    );
  });
}
