import type { TranscriptEvent } from '@capture-engine/contract';

interface ScriptMatcher {
  processTranscript: (event: TranscriptEvent) => number;
  setCharOffset: (charOffset: number) => void;
}

/** Advances to the next exact occurrence of the last spoken word. */
export function createScriptMatcher(script: string, locale: string): ScriptMatcher {
  const text = script.toLocaleLowerCase(locale);
  let spokenOffset = 0;
  return {
    processTranscript({ transcript }) {
      const word = transcript.trim().toLocaleLowerCase(locale).split(' ').at(-1) ?? '';
      const index = text.indexOf(word, spokenOffset - word.length);
      if (index >= 0) spokenOffset = index + word.length;
      return spokenOffset;
    },
    setCharOffset(charOffset) {
      spokenOffset = charOffset;
    },
  };
}
