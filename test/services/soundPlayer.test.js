import { getTone } from '../../src/domain/tones';
import { takeLoggedErrors } from '../support/failOnConsoleError';

const BELL = getTone('bell');
const PULSE = getTone('pulse');

/** Loads the real player and react-native-sound over a fake native module. */
function loadSoundPlayer(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Object.defineProperty(Platform, 'OS', { value: platform });
  const nativePlayers = [];
  let category;
  const updatePlayer = (key, values) =>
    Object.assign(nativePlayers[key], values);
  NativeModules.RNSound = {
    addListener() {},
    removeListeners() {},
    getDirectories: () => ({ MainBundlePath: '/bundle' }),
    setCategory(...values) {
      category = values;
    },
    prepare(path, key, _options, onLoad) {
      nativePlayers[key] = { path, category, onLoad, status: 'prepared' };
    },
    setLooping: (key, isLooping) => updatePlayer(key, { isLooping }),
    setNumberOfLoops: (key, count) =>
      updatePlayer(key, { isLooping: count < 0 }),
    play: (key, onEnd) => updatePlayer(key, { status: 'playing', onEnd }),
    release: key => updatePlayer(key, { status: 'released' }),
  };
  const {
    createDeviceSoundPlayer,
  } = require('../../src/services/sound/createDeviceSoundPlayer');
  return { player: createDeviceSoundPlayer(), nativePlayers };
}

describe.each([
  ['android', 'tone_bell', ['Alarm', true]],
  ['ios', '/bundle/tone_bell.wav', ['Playback', false]],
])('on %s', (platform, expectedPath, expectedCategory) => {
  function startLoading(options) {
    const context = loadSoundPlayer(platform);
    const onEnd = jest.fn();
    context.player.play(BELL, { loop: false, onEnd, ...options });
    return { ...context, onEnd, nativePlayer: context.nativePlayers[0] };
  }

  test('it loads the bundled file', () => {
    expect(startLoading().nativePlayer.path).toBe(expectedPath);
  });

  test('the category for silent mode is set before loading', () => {
    expect(startLoading().nativePlayer.category).toEqual(expectedCategory);
  });

  test.each([true, false])('it plays once loaded, with loop %s', loop => {
    const { nativePlayer } = startLoading({ loop });
    nativePlayer.onLoad(null);
    expect(nativePlayer).toMatchObject({ status: 'playing', isLooping: loop });
  });

  test('stop releases the native player', () => {
    const { player, nativePlayer } = startLoading();
    nativePlayer.onLoad(null);
    player.stop();
    expect(nativePlayer.status).toBe('released');
  });

  test('a tone stopped while loading never plays', () => {
    const { player, nativePlayer } = startLoading();
    player.stop();
    nativePlayer.onLoad(null);
    expect(nativePlayer.status).toBe('released');
    expect(nativePlayer.onEnd).toBeUndefined();
  });

  test('only the latest tone plays when loads finish out of order', () => {
    const { player, nativePlayers } = startLoading();
    player.play(PULSE, { loop: true });
    nativePlayers[1].onLoad(null);
    nativePlayers[0].onLoad(null);
    expect(nativePlayers.map(item => item.status)).toEqual([
      'released',
      'playing',
    ]);
  });

  test('a tone that ends is released and reported', () => {
    const { nativePlayer, onEnd } = startLoading();
    nativePlayer.onLoad(null);
    nativePlayer.onEnd(true);
    expect(nativePlayer.status).toBe('released');
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a load failure is logged and reported as the end', () => {
    const { nativePlayer, onEnd } = startLoading();
    nativePlayer.onLoad({ message: 'resource not found' });
    expect(takeLoggedErrors()).toEqual([expect.stringContaining('tone_bell')]);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});
