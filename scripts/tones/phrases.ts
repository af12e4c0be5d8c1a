import type { Note, Phrase } from './synthesis';

// MIDI pitches from 659 Hz to 2349 Hz: phone speakers roll off below 600 Hz.
const E5 = 76;
const G5 = 79;
const A5 = 81;
const B5 = 83;
const C6 = 84;
const D6 = 86;
const E6 = 88;
const G6 = 91;
const A6 = 93;
const B6 = 95;
const D7 = 98;

interface Rhythm {
  startSec: number;
  stepSec: number;
  durationSec: number;
}

function createSequence(midiPitches: number[], rhythm: Rhythm): Note[] {
  return midiPitches.map((midiPitch, index) => ({
    midiPitch,
    startSec: rhythm.startSec + index * rhythm.stepSec,
    durationSec: rhythm.durationSec,
  }));
}

/** A slow descending arpeggio on metal bars. */
const chime: Phrase = {
  durationSec: 2.5,
  instrument: {
    attackSec: 0.005,
    releaseSec: 0.5,
    partials: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 0.55 },
      { frequencyRatio: 2, amplitude: 0.15, decaySec: 0.35 },
      { frequencyRatio: 2.76, amplitude: 0.18, decaySec: 0.15 },
    ],
  },
  notes: createSequence([G6, E6, C6, G5], {
    startSec: 0,
    stepSec: 0.32,
    durationSec: 1.5,
  }),
};

/** A call and response on wooden bars. */
const marimba: Phrase = {
  durationSec: 2.5,
  instrument: {
    attackSec: 0.004,
    releaseSec: 0.15,
    partials: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 0.2 },
      { frequencyRatio: 3.98, amplitude: 0.25, decaySec: 0.04 },
    ],
  },
  notes: [
    ...createSequence([E5, G5, C6, G5, A5], {
      startSec: 0,
      stepSec: 0.15,
      durationSec: 0.5,
    }),
    ...createSequence([G5, A5, E6, D6, C6], {
      startSec: 1.05,
      stepSec: 0.15,
      durationSec: 0.5,
    }),
  ],
};

/** One strike with a bell's minor-third partial and a slow beat. */
const bell: Phrase = {
  durationSec: 2,
  instrument: {
    attackSec: 0.005,
    releaseSec: 0.7,
    partials: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 1.8 },
      { frequencyRatio: 1.2, amplitude: 0.2, decaySec: 0.9 },
      { frequencyRatio: 2, amplitude: 0.8, decaySec: 1.2 },
      { frequencyRatio: 2.005, amplitude: 0.15, decaySec: 1.2 },
      { frequencyRatio: 3, amplitude: 0.3, decaySec: 0.5 },
      { frequencyRatio: 4.16, amplitude: 0.18, decaySec: 0.25 },
      { frequencyRatio: 5.43, amplitude: 0.08, decaySec: 0.12 },
    ],
  },
  notes: [{ midiPitch: G5, startSec: 0, durationSec: 1.96 }],
};

/** Four short beeps, like a digital kitchen timer. */
const pulse: Phrase = {
  durationSec: 1.25,
  instrument: {
    attackSec: 0.01,
    releaseSec: 0.025,
    partials: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 1 },
      { frequencyRatio: 3, amplitude: 0.1, decaySec: 1 },
    ],
  },
  notes: createSequence([E6, E6, E6, E6], {
    startSec: 0,
    stepSec: 0.15,
    durationSec: 0.095,
  }),
};

/** A fast plucked pentatonic run, up and then down. */
const ripple: Phrase = {
  durationSec: 2,
  instrument: {
    attackSec: 0.008,
    releaseSec: 0.3,
    partials: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 0.2 },
      { frequencyRatio: 2, amplitude: 0.2, decaySec: 0.08 },
    ],
  },
  notes: createSequence([B5, D6, E6, G6, A6, B6, D7, B6, A6, G6, E6, G6], {
    startSec: 0,
    stepSec: 0.085,
    durationSec: 0.8,
  }),
};

/** Two sustained notes, a rising fifth, with a slow attack. */
const beacon: Phrase = {
  durationSec: 2,
  instrument: {
    attackSec: 0.12,
    releaseSec: 0.3,
    partials: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 3 },
      { frequencyRatio: 2, amplitude: 0.5, decaySec: 2 },
      { frequencyRatio: 3, amplitude: 0.22, decaySec: 1 },
      { frequencyRatio: 4, amplitude: 0.08, decaySec: 1 },
    ],
  },
  notes: createSequence([E5, B5], {
    startSec: 0,
    stepSec: 0.6,
    durationSec: 0.75,
  }),
};

/** Keyed by the tone ids in src/assets/tones.json. */
export const PHRASES: Record<string, Phrase> = {
  chime,
  marimba,
  bell,
  pulse,
  ripple,
  beacon,
};
