import manifest from '../assets/tones.json';

export interface Tone {
  id: string;
  label: string;
  assetFile: string;
  durationMs: number;
}

export const TONES: readonly Tone[] = manifest;
export const DEFAULT_TONE_ID = 'chime';
export const SILENT_TONE_ID = 'silent';

/** An unknown `toneId` resolves to the default tone, so the timer still rings. */
export function getTone(toneId: string): Tone {
  return TONES.find(tone => tone.id === toneId) ?? getTone(DEFAULT_TONE_ID);
}
