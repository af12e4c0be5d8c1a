import type { SoundPlayer } from '../../src/services/sound/SoundPlayer';

const toneUrls = import.meta.glob<string>('./*.wav', {
  base: '../../android/app/src/main/res/raw',
  query: '?url',
  import: 'default',
  eager: true,
});

export function createBrowserSoundPlayer(): SoundPlayer {
  let currentAudio: HTMLAudioElement | null = null;

  function stopPlayback() {
    currentAudio?.pause();
    currentAudio = null;
  }

  return {
    play(tone, { loop, onEnd }) {
      stopPlayback();
      const audio = new Audio(toneUrls[`./${tone.assetFile}`]);
      currentAudio = audio;
      audio.loop = loop;
      audio.onended = () => onEnd?.();
      // Rejects after `stop`, or if the page has had no interaction yet.
      audio.play().catch(error => {
        if (audio === currentAudio) {
          console.warn(`Playing ${tone.assetFile} failed`, error);
          onEnd?.();
        }
      });
    },
    stop: stopPlayback,
  };
}
