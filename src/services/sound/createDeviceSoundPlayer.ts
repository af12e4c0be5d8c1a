import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundPlayer } from './SoundPlayer';

const LOOP_FOREVER = -1;

/** Selects the audio category that plays in silent mode. */
function setAudioCategory() {
  if (Platform.OS === 'android') {
    Sound.setCategory('Alarm', true);
  } else {
    Sound.setCategory('Playback', false);
  }
}

export function createDeviceSoundPlayer(): SoundPlayer {
  let currentSound: Sound | null = null;

  // `release` rather than `stop`: iOS restarts a stopped player after a call.
  function stopPlayback() {
    currentSound?.release();
    currentSound = null;
  }

  return {
    play(tone, { loop, onEnd }) {
      stopPlayback();
      setAudioCategory();
      const sound = new Sound(tone.assetFile, Sound.MAIN_BUNDLE, handleLoad);
      currentSound = sound;

      function handleEnd() {
        if (sound === currentSound) {
          stopPlayback();
          onEnd?.();
        }
      }

      function handleLoad(error: unknown) {
        if (sound !== currentSound) {
          // The library ignored the `release` call made during loading.
          sound.release();
        } else if (error) {
          console.error(`Loading ${tone.assetFile} failed`, error);
          handleEnd();
        } else {
          sound.setNumberOfLoops(loop ? LOOP_FOREVER : 0).play(handleEnd);
        }
      }
    },
    stop: stopPlayback,
  };
}
