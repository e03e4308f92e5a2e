import { MODES } from '@/domain/modes/modes';
import { parseScript } from '@/domain/script-text/parse-script';
import type { Script } from '@/domain/script-text/script';
import { mapCharOffset } from '@/domain/script-text/text-change';
import { addEntitlementListener, getEntitlement } from '@/store/entitlement';
import { addScriptsListener, getActiveScript } from '@/store/scripts';
import { addSettingsListener, getSettings } from '@/store/settings';

import type { TeleprompterDependencies } from './teleprompter-dependencies';
import type { TeleprompterState, TeleprompterStore } from './teleprompter-state';

/** Keeps the visibility, the script and its options in `state` equal to those in the store. */
export function syncActiveScript(
  { services, store, cameraSession }: TeleprompterDependencies,
  state: TeleprompterStore,
): void {
  let parsedBody = '';

  /** An edited script keeps its reading position; another script starts at the top. */
  function loadScript({ id, body, lastSpeedWpm }: Script): Partial<TeleprompterState> {
    const previous = state.getState();
    const isSameScript = id === previous.scriptId;
    if (isSameScript && body === parsedBody) return { speedWpm: lastSpeedWpm };

    parsedBody = body;
    const script = parseScript(body);
    const mappedOffset = isSameScript
      ? mapCharOffset(previous.script.text, script.text, previous.startCharOffset)
      : 0;
    const charOffset = mappedOffset < script.text.length ? mappedOffset : 0;
    return {
      scriptId: id,
      script,
      speedWpm: lastSpeedWpm,
      charOffset,
      startCharOffset: charOffset,
    };
  }

  function updateState(): void {
    const { isTeleprompterVisible, mode, teleprompterMode } = getSettings(store);
    const isEnabled =
      isTeleprompterVisible && getEntitlement(store).isPro && MODES[mode].recordsAudio;
    const isOnScreen =
      isEnabled && cameraSession.state.getState().isVisible && services.appState.isInForeground();
    if (!isOnScreen) {
      state.setState({ isEnabled, isOnScreen });
      return;
    }
    const script = getActiveScript(store);
    const scriptFields = script ? loadScript(script) : { scriptId: null };
    state.setState({ isEnabled, isOnScreen, mode: teleprompterMode, ...scriptFields });
  }

  updateState();
  addSettingsListener(store, updateState);
  addEntitlementListener(store, updateState);
  addScriptsListener(store, updateState);
  services.appState.addForegroundListener(updateState);
  cameraSession.state.subscribe(({ isVisible }, previous) => {
    if (isVisible !== previous.isVisible) updateState();
  });
}
