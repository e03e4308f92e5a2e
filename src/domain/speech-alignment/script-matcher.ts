import type { TranscriptEvent } from '@capture-engine/contract';

import { alignLetters } from './align-letters';
import { createAlignment, type Alignment } from './alignment';
import { findPosition, indexScript } from './index-script';
import { extractLetters } from './letters';
import { createUtterance, getLastAlignment, resetAlignment, reviseUtterance } from './utterance';

export interface ScriptMatcher {
  /** Returns the UTF-16 offset just after the last script word that has been spoken. */
  processTranscript: (event: TranscriptEvent) => number;
  /** Expects the speaker to continue with the first word that ends after `charOffset`. */
  setCharOffset: (charOffset: number) => void;
}

/** `locale` is the BCP 47 tag of the recognizer's language. */
export function createScriptMatcher(script: string, locale: string): ScriptMatcher {
  const scriptIndex = indexScript(script, locale);
  let currentUtteranceId: number | null = null;
  let utterance = createUtterance(createAlignment(0));

  function alignWord(alignment: Alignment, text: string): Alignment {
    return alignLetters(scriptIndex, alignment, extractLetters(text, locale));
  }

  return {
    processTranscript({ utteranceId, transcript }) {
      // An empty result ends an utterance; it does not retract it.
      if (transcript.trim() !== '') {
        const isRestart = transcript.length <= utterance.tailStart;
        if (utteranceId !== currentUtteranceId || isRestart) {
          currentUtteranceId = utteranceId;
          utterance = createUtterance(getLastAlignment(utterance));
        }
        utterance = reviseUtterance(utterance, transcript, alignWord);
      }
      return scriptIndex.charOffsets[getLastAlignment(utterance).best.position] ?? 0;
    },
    setCharOffset(charOffset) {
      utterance = resetAlignment(utterance, createAlignment(findPosition(scriptIndex, charOffset)));
    },
  };
}
