export class FakeSoundPlayer {
  /** Every playback as `{ toneId, loop, onEnd, startedAt }`. */
  playbacks = [];
  current = null;

  play(tone, options) {
    this.current = { toneId: tone.id, ...options, startedAt: Date.now() };
    this.playbacks.push(this.current);
  }

  stop() {
    this.current = null;
  }
}
