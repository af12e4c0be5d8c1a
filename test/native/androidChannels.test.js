import tones from '../../src/assets/tones.json';
import {
  getAlertChannelId,
  NOTICE_CHANNEL_ID,
} from '../../src/services/alerts/androidChannels';
import { KOTLIN_DIRECTORY, readText } from './support/projectFiles';

const kotlinSource = readText(`${KOTLIN_DIRECTORY}/NotificationChannels.kt`);

function getKotlinConstant(name) {
  return kotlinSource.match(new RegExp(`const val ${name} = "(.+)"`))[1];
}

/** Expands the string templates in Kotlin's getAlertChannelId. */
function getKotlinAlertChannelId(toneId, vibrate) {
  const [, vibrationOnTemplate, vibrationOffTemplate] = kotlinSource.match(
    /fun getAlertChannelId\(.*=\s+if \(vibrate\) "(.+)" else "(.+)"/,
  );
  const template = vibrate ? vibrationOnTemplate : vibrationOffTemplate;
  return template.replace('${toneId}', toneId);
}

describe.each(tones)('$label', ({ id }) => {
  test.each([true, false])(
    'has the same channel id in Kotlin and TypeScript with vibrate %s',
    vibrate => {
      expect(getKotlinAlertChannelId(id, vibrate)).toBe(
        getAlertChannelId(id, vibrate),
      );
    },
  );
});

test('the notice channel has the same id in Kotlin and TypeScript', () => {
  expect(getKotlinConstant('NOTICE_CHANNEL_ID')).toBe(NOTICE_CHANNEL_ID);
});

test('Kotlin reads the same tone manifest as TypeScript', () => {
  const assetName = getKotlinConstant('TONE_MANIFEST_ASSET');

  expect(JSON.parse(readText(`src/assets/${assetName}`))).toEqual(tones);
});

test('every tone has the fields that Kotlin reads', () => {
  expect.hasAssertions();
  for (const [, field] of kotlinSource.matchAll(/getString\("(\w+)"\)/g)) {
    for (const tone of tones) {
      expect(tone).toHaveProperty(field, expect.any(String));
    }
  }
});

test('the application registers the channels before it loads React Native', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toMatch(
    /registerChannels\(\).*loadReactNative\(this\)/s,
  );
});
