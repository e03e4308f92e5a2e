import { chooseSpeechLocale } from './choose-speech-locale';
import { parseScript } from './parse-script';

it.each([
  ['the user’s region', 'This is the camera that you want', ['en-GB'], 'en-GB'],
  ['the user’s second language', 'Das ist nicht die Kamera', ['en-US', 'de-AT'], 'de-AT'],
  ['English on a German phone', 'This is the camera that you want', ['de-DE'], 'en'],
  ['the first language with a Latin alphabet', 'Hej och välkomna', ['ru-RU', 'sv-SE'], 'sv-SE'],
  ['English for Latin text on a Japanese phone', 'Hello everyone', ['ja-JP'], 'en'],
  ['the user’s Cyrillic language', 'Привіт усім', ['en-US', 'uk-UA'], 'uk-UA'],
  ['Chinese for Han characters', '今天我们用 iPhone 拍摄', ['en-US'], 'zh'],
  ['Japanese for Han characters with kana', '東京都庁の展望室へ', ['zh-CN'], 'ja'],
  ['Arabic despite English cues', '[look at the lens and smile] مرحبا بكم', ['en-US'], 'ar'],
])('chooses %s', (_name, body, userLocales, expectedLocale) => {
  expect(chooseSpeechLocale(parseScript(body), userLocales)).toBe(expectedLocale);
});
