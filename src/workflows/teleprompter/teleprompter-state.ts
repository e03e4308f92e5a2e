import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ParsedScript, parseScript } from '@/domain/script-text/parse-script';
import { DEFAULT_SPEED_WPM } from '@/domain/script-text/script';
import type { Settings } from '@/domain/settings/settings';

export type PaceMode = Settings['teleprompterMode'];

export type VoiceFallbackReason =
  'permission_denied' | 'microphone_denied' | 'no_audio' | 'unavailable' | 'failed';

export interface TeleprompterState {
  /** Whether the Camera screen has the overlay: turned on, with Pro, in a mode with sound. */
  isEnabled: boolean;
  /** Whether that overlay is also visible, in the foreground. The script is updated only then. */
  isOnScreen: boolean;
  /** Null when there is no script to show. */
  scriptId: string | null;
  script: ParsedScript;
  speedWpm: number;
  mode: PaceMode;
  /** A run is a take or a rehearsal. It lasts from `countdown` until the phase is `ready` again. */
  phase: 'ready' | 'countdown' | 'running' | 'paused';
  isTake: boolean;
  /** 0 outside the countdown of a rehearsal; the recorder counts down to a take. */
  countdownRemainingSec: number;
  /** The reading position in `script.text`. It is fractional at a fixed pace. */
  charOffset: number;
  /** Where the text returns to when the run ends. */
  startCharOffset: number;
  /** True while the user scrolls by hand, which suspends both pace modes. */
  isDragging: boolean;
  /** Increases whenever the user moves the reading position. */
  seekCount: number;
  /** Why Voice was replaced by Fixed, until the notice is dismissed. */
  fallbackReason: VoiceFallbackReason | null;
}

export type TeleprompterStore = StoreApi<TeleprompterState>;

export function createTeleprompterStore(): TeleprompterStore {
  return createStore<TeleprompterState>(() => ({
    isEnabled: false,
    isOnScreen: false,
    scriptId: null,
    script: parseScript(''),
    speedWpm: DEFAULT_SPEED_WPM,
    mode: 'fixed',
    phase: 'ready',
    isTake: false,
    countdownRemainingSec: 0,
    charOffset: 0,
    startCharOffset: 0,
    isDragging: false,
    seekCount: 0,
    fallbackReason: null,
  }));
}

export function isScriptOnScreen({ isOnScreen, scriptId }: TeleprompterState): boolean {
  return isOnScreen && scriptId !== null;
}

export function isAtScriptEnd({ script, charOffset }: TeleprompterState): boolean {
  return charOffset >= script.text.length;
}

/** Returns the mode that is moving the reading position, or null while none is. */
export function getActiveMode({ phase, isDragging, mode }: TeleprompterState): PaceMode | null {
  return phase === 'running' && !isDragging ? mode : null;
}
