import type { TranscriptEvent } from '@capture-engine/contract';

import { alignLetters } from './align-letters';
import { createAlignment, type Alignment } from './alignment';
import { findPosition, indexScript, type ScriptIndex } from './index-script';
import { extractLetters } from './letters';
import { createUtterance, getLastAlignment, resetAlignment, reviseUtterance } from './utterance';

export interface ScriptMatcher {
  /** Indexes the script in short steps. The other methods first finish any steps that remain. */
  buildIndex: () => Generator<void, void>;
  /** Returns the UTF-16 offset just after the last script word that has been spoken. */
  processTranscript: (event: TranscriptEvent) => number;
  /** Expects the speaker to continue with the first word that ends after `charOffset`. */
  setCharOffset: (charOffset: number) => void;
}

/** `locale` is the BCP 47 tag of the recognizer's language. */
export function createScriptMatcher(script: string, locale: string): ScriptMatcher {
  const indexingSteps = indexScript(script, locale);
  let indexingStep = indexingSteps.next();
  let currentUtteranceId: number | null = null;
  let utterance = createUtterance(createAlignment(0));

  function getScriptIndex(): ScriptIndex {
    while (!indexingStep.done) indexingStep = indexingSteps.next();
    return indexingStep.value;
  }

  function alignWord(alignment: Alignment, text: string): Alignment {
    return alignLetters(getScriptIndex(), alignment, extractLetters(text, locale));
  }

  function alignTranscript({ utteranceId, transcript }: TranscriptEvent): void {
    // A recognizer can also clear a long transcript without changing `utteranceId`.
    const wasCleared = transcript.length <= utterance.tailStart;
    if (utteranceId !== currentUtteranceId || wasCleared) {
      currentUtteranceId = utteranceId;
      utterance = createUtterance(getLastAlignment(utterance));
    }
    utterance = reviseUtterance(utterance, transcript, alignWord);
  }

  return {
    *buildIndex() {
      while (!indexingStep.done) {
        indexingStep = indexingSteps.next();
        yield;
      }
    },
    processTranscript(event) {
      // An empty result ends an utterance; it does not retract it.
      if (event.transcript.trim() !== '') alignTranscript(event);
      return getScriptIndex().charOffsets[getLastAlignment(utterance).confirmedPosition] ?? 0;
    },
    setCharOffset(charOffset) {
      const position = findPosition(getScriptIndex(), charOffset);
      utterance = resetAlignment(utterance, createAlignment(position));
    },
  };
}
