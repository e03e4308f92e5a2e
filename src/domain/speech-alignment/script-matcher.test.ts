import fc from 'fast-check';

import { createScriptMatcher } from './script-matcher';

const SCRIPT = [
  'Welcome back to my kitchen. Today we are baking a simple loaf of bread.',
  'First, mix the flour with warm water. Leave the dough to rest for an hour.',
  'Finally, bake it until the crust turns golden. Thanks for watching.',
].join('\n');
const FILLER = 'Nothing in this paragraph is ever read aloud.\n'.repeat(1000);

/** `recognize` returns the part of `script` that the matcher reports as spoken. */
function setUpMatcher(script = SCRIPT, locale = 'en-US') {
  const matcher = createScriptMatcher(script, locale);
  const recognize = (transcript: string, utteranceId = 0) =>
    script.slice(0, matcher.processTranscript({ utteranceId, transcript, isFinal: false }));
  return { matcher, recognize };
}

describe('reading', () => {
  it('returns the offset after the last spoken word', () => {
    expect(setUpMatcher().recognize('welcome back')).toBe('Welcome back');
  });

  it('follows through misrecognized words', () => {
    const { recognize } = setUpMatcher();

    expect(recognize('well come bag to my chicken today we are baking')).toMatch(/are baking$/);
  });

  it('follows a skip to a later paragraph', () => {
    const { recognize } = setUpMatcher();

    expect(recognize('welcome back to my kitchen finally bake it')).toMatch(/Finally, bake it$/);
  });

  it('follows a skip over 46,000 characters', () => {
    const { recognize } = setUpMatcher(FILLER + SCRIPT);

    expect(recognize('first mix the flour with warm')).toMatch(/flour with warm$/);
  });

  it('moves back on a retake', () => {
    const { recognize } = setUpMatcher();
    recognize('welcome back to my kitchen today we are baking a simple loaf');

    expect(recognize('sorry welcome back to my', 1)).toBe('Welcome back to my');
  });

  it('holds the position during an ad-lib', () => {
    const { recognize } = setUpMatcher();
    recognize('welcome back to my kitchen');

    expect(recognize('excuse the noise outside', 1)).toBe('Welcome back to my kitchen.');
  });

  it('resumes after an ad-lib', () => {
    const { recognize } = setUpMatcher();
    recognize('welcome back to my kitchen excuse the noise outside');

    expect(recognize('today we', 1)).toMatch(/Today we$/);
  });

  it('does not jump to a distant phrase that an ad-lib happens to contain', () => {
    const { recognize } = setUpMatcher(`Hello everyone.\n${FILLER}${SCRIPT}`);

    expect(recognize('hello everyone i just spilled warm water')).toBe('Hello everyone.');
  });

  it('advances through identical lines in order', () => {
    const { recognize } = setUpMatcher('Breathe in slowly. Breathe in slowly. Breathe in slowly.');

    expect(recognize('breathe in slowly breathe in')).toBe('Breathe in slowly. Breathe in');
  });

  it('passes over a cue of several sentences', () => {
    const { recognize } = setUpMatcher('Look here. [Wait. Hold up the box. Smile.] This is it.');

    expect(recognize('look here this')).toMatch(/\] This$/);
  });

  it('matches spoken numbers to digits in the script', () => {
    const { recognize } = setUpMatcher('It costs $1,250 a month.');

    expect(recognize('it costs one thousand two hundred fifty dollars')).toBe('It costs $1,250');
  });

  it('matches digits in the transcript to number words in the script', () => {
    const { recognize } = setUpMatcher('I save eighteen percent of it.');

    expect(recognize('I save 18%')).toBe('I save eighteen percent');
  });

  it('resumes after a number in a language whose numbers are not spelled out', () => {
    const { recognize } = setUpMatcher('Im Jahr 1987 zogen wir nach Köln.', 'de-DE');

    expect(recognize('im Jahr neunzehnhundertsiebenundachtzig zogen wir')).toMatch(/zogen wir$/);
  });
});

describe('recognizer results', () => {
  const LONG_TRANSCRIPT = SCRIPT.slice(0, SCRIPT.indexOf(' turns')).replaceAll('\n', ' ');

  it('moves back when a partial result is retracted', () => {
    const { recognize } = setUpMatcher();
    recognize('welcome back to my kitchen today');

    expect(recognize('welcome back to my')).toBe('Welcome back to my');
  });

  it('keeps the position when the start of a long utterance is revised', () => {
    const { recognize } = setUpMatcher();
    recognize(LONG_TRANSCRIPT);

    expect(recognize(LONG_TRANSCRIPT.replace('Welcome back to', 'In'))).toMatch(/the crust$/);
  });

  it('continues in a new utterance without a final result', () => {
    const { recognize } = setUpMatcher();
    recognize('welcome back to my');

    expect(recognize('kitchen', 1)).toBe('Welcome back to my kitchen.');
  });

  it('continues when a long transcript is cleared under the same utteranceId', () => {
    const { recognize } = setUpMatcher();
    recognize(LONG_TRANSCRIPT);

    expect(recognize('turns')).toMatch(/crust turns$/);
  });

  it('keeps the position on an empty result', () => {
    const { recognize } = setUpMatcher();
    recognize('welcome back');

    expect(recognize('')).toBe('Welcome back');
  });
});

describe('setCharOffset', () => {
  it('continues from the given offset', () => {
    const { matcher, recognize } = setUpMatcher('Breathe in slowly. Breathe in slowly.');
    matcher.setCharOffset(19);

    expect(recognize('breathe')).toBe('Breathe in slowly. Breathe');
  });

  it('does not align the earlier words of the current utterance again', () => {
    const { matcher, recognize } = setUpMatcher();
    recognize('welcome back to my kitchen');
    matcher.setCharOffset(SCRIPT.indexOf('Leave'));

    expect(recognize('welcome back to my kitchen leave')).toMatch(/Leave$/);
  });
});

describe('buildIndex', () => {
  it('yields for each sentence', () => {
    expect([...createScriptMatcher(FILLER, 'en-US').buildIndex()]).toHaveLength(1000);
  });

  it('does not have to finish before the first transcript', () => {
    const { matcher, recognize } = setUpMatcher();
    matcher.buildIndex().next();

    expect(recognize('thanks for watching')).toBe(SCRIPT);
  });
});

describe('writing systems', () => {
  it.each([
    ['fr-FR', 'Un café très serré, merci.', 'un cafe tres', 'Un café très'],
    ['zh-CN', '大家好，欢迎回到我的频道。', '大家好欢迎', '大家好，欢迎'],
    ['ja-JP', 'まずレンズを拭いてください。', 'まずれんずを', 'まずレンズを'],
    ['ko-KR', '오늘은 빵을 만들어 볼게요.', '오늘은빵을', '오늘은 빵을'],
    ['th-TH', 'วันนี้เราจะทำขนมปัง', 'วันนี้ เรา จะ', 'วันนี้เราจะ'],
    ['ru-RU', 'Сегодня мы испечём хлеб.', 'сегодня мы испечем', 'Сегодня мы испечём'],
    ['hi-IN', 'आज हम रोटी बनाएंगे।', 'आज हम रोटी', 'आज हम रोटी'],
    ['ar-SA', 'أَهْلاً بِكُـــم في مطبخي.', 'اهلا بكم', 'أَهْلاً بِكُـــم'],
    ['he-IL', '\u200Fשָׁלוֹם לכולם וברוכים הבאים.', 'שלום לכולם', '\u200Fשָׁלוֹם לכולם'],
  ])('follows %s', (locale, script, transcript, expectedText) => {
    expect(setUpMatcher(script, locale).recognize(transcript)).toBe(expectedText);
  });

  it('counts emoji in the offset without expecting them in speech', () => {
    const { recognize } = setUpMatcher('Hello 👩🏽‍🍳🎉 dear friends');

    expect(recognize('hello dear')).toBe('Hello 👩🏽‍🍳🎉 dear');
  });

  it('ignores the punctuation and ligatures of a word processor', () => {
    const { recognize } = setUpMatcher('“It’s ﬁne”—she\u00A0said… twice.');

    expect(recognize("it's fine she")).toBe('“It’s ﬁne”—she');
  });

  it('returns an offset within any script for any transcripts', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, fc.array(text), (script, transcripts) => {
        const matcher = createScriptMatcher(script, 'en-US');
        for (const transcript of [script, ...transcripts]) {
          const charOffset = matcher.processTranscript({
            utteranceId: 0,
            transcript,
            isFinal: false,
          });
          expect(charOffset).toBeGreaterThanOrEqual(0);
          expect(charOffset).toBeLessThanOrEqual(script.length);
        }
      }),
    );
  });
});
