import { getErrorCode } from '@/domain/get-error-code';
import { chooseSpeechLocale } from '@/domain/script-text/choose-speech-locale';
import { listContextualStrings } from '@/domain/script-text/list-contextual-strings';
import type { ParsedScript } from '@/domain/script-text/parse-script';
import { findRangeIndex } from '@/domain/script-text/text-range';
import { createScriptMatcher, type ScriptMatcher } from '@/domain/speech-alignment/script-matcher';
import { combineSubscriptions } from '@/lib/combine-subscriptions';
import { runTimeSliced } from '@/lib/time-slicing';
import { getSettings, updateSettings } from '@/store/settings';
import type { RecognitionOptions, Subscription } from '@capture-engine/contract';

import type { TeleprompterDependencies } from './teleprompter-dependencies';
import type { TeleprompterStore, VoiceFallbackReason } from './teleprompter-state';

/** Any failure selects Fixed and sets `fallbackReason`. */
export interface VoiceFollower {
  /** Checks that the script can be recognized, and requests the permission at first use. */
  prepareRecognition: () => Promise<void>;
  /** Moves `charOffset` to the next word to say, until the subscription is removed. */
  startFollowing: () => Subscription;
}

interface SpeechContext {
  script: ParsedScript;
  options: RecognitionOptions;
  matcher: ScriptMatcher;
}

/** Returns the start of the first word that starts at or after `charOffset`, or the text's end. */
function findNextWordStart({ words, text }: ParsedScript, charOffset: number): number {
  const index = findRangeIndex(words, charOffset);
  const nextWord = words.slice(index, index + 2).find(({ start }) => start >= charOffset);
  return nextWord?.start ?? text.length;
}

export function createVoiceFollower(
  { services, store, cameraSession, permissions, diagnosticsLog }: TeleprompterDependencies,
  state: TeleprompterStore,
): VoiceFollower {
  const { speechRecognizer } = services;
  let context: SpeechContext | null = null;

  /** Indexing a long script is slow, so it is done once, ahead of the countdown. */
  function getSpeechContext(): SpeechContext {
    const { script } = state.getState();
    if (context?.script !== script) {
      const locale = chooseSpeechLocale(script, services.system.getLocales());
      const options = { locale, contextualStrings: listContextualStrings(script) };
      context = { script, options, matcher: createScriptMatcher(script.text, locale) };
    }
    return context;
  }

  function fallBackToFixed(fallbackReason: VoiceFallbackReason): void {
    if (state.getState().mode !== 'voice') return;
    updateSettings(store, { teleprompterMode: 'fixed' });
    state.setState({ fallbackReason });
  }

  function handleError(error: unknown): void {
    diagnosticsLog.logError('speech recognition', error);
    const isDenied = getErrorCode(error) === 'ERR_PERMISSION_DENIED';
    fallBackToFixed(isDenied ? 'permission_denied' : 'failed');
  }

  async function findFallbackReason(): Promise<VoiceFallbackReason | null> {
    const { locale } = getSpeechContext().options;
    const { isOnDeviceAvailable, permission } = await speechRecognizer.getAvailability(locale);
    const { status, format } = cameraSession.state.getState();
    if (permissions.state.getState().microphone === 'denied') return 'microphone_denied';
    const isFormatCurrent = status === 'running' && format?.mode === getSettings(store).mode;
    if (isFormatCurrent && !format.configuration.isAudioEnabled) return 'no_audio';
    if (!isOnDeviceAvailable) return 'unavailable';
    const finalPermission =
      permission === 'undetermined' ? await speechRecognizer.requestPermission() : permission;
    return finalPermission === 'granted' ? null : 'permission_denied';
  }

  return {
    async prepareRecognition() {
      try {
        const fallbackReason = await findFallbackReason();
        if (fallbackReason) fallBackToFixed(fallbackReason);
        else await runTimeSliced(getSpeechContext().matcher.buildIndex());
      } catch (error) {
        handleError(error);
      }
    },
    startFollowing() {
      const { script, options, matcher } = getSpeechContext();
      const currentWord = script.words[findRangeIndex(script.words, state.getState().charOffset)];
      matcher.setCharOffset(currentWord?.start ?? script.text.length);
      const subscription = combineSubscriptions(
        speechRecognizer.addListener('onError', handleError),
        speechRecognizer.addListener('onTranscript', (event) => {
          const spokenOffset = matcher.processTranscript(event);
          state.setState({ charOffset: findNextWordStart(script, spokenOffset) });
        }),
      );
      speechRecognizer.startRecognition(options).catch(handleError);

      return {
        remove() {
          subscription.remove();
          speechRecognizer
            .stopRecognition()
            .catch((error: unknown) => diagnosticsLog.logError('stopRecognition', error));
        },
      };
    },
  };
}
