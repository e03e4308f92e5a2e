import { deriveTitle } from '@/domain/script-text/derive-title';
import type { AppStore } from '@/store/app-store';
import { saveScriptText, setScriptSpeed } from '@/store/scripts';

/** 30 words, which take 15 s at the speed that `addScript` sets. */
export const SAMPLE_BODY = [
  'Last year I filmed everything twice. Once wide, and once upright.',
  'Today I will show you how one take gives you both, with no editing at all.',
  'Let us begin.',
].join('\n');

/** Saves a script at the top of the list, at 120 words a minute. Its id is its title. */
export function addScript(store: AppStore, body = SAMPLE_BODY, title = deriveTitle(body)): void {
  saveScriptText(store, title, { title, body }, Date.now());
  setScriptSpeed(store, title, 120);
}
