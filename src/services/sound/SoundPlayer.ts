import type { Tone } from '../../domain/tones';

export interface PlaybackOptions {
  loop: boolean;
  /** Called when playback ends or fails, but not after `stop` or `play`. */
  onEnd?: () => void;
}

export interface SoundPlayer {
  /** Replaces whatever is playing. */
  play(tone: Tone, options: PlaybackOptions): void;
  /** Also cancels a tone that is still loading. */
  stop(): void;
}
