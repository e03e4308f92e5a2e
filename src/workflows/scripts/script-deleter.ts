import type { Script } from '@/domain/script-text/script';
import type { AppStore } from '@/store/app-store';
import { getScript, removeScript, setScript } from '@/store/scripts';
import type { Notices } from '@/workflows/notices/notices';

const NOTICE_TOPIC = 'script_deletion';

export interface ScriptDeleter {
  /** Offers Undo in a notice. Deletions made while that notice is queued are undone together. */
  deleteScript: (scriptId: string) => void;
}

interface ScriptDeleterDependencies {
  store: AppStore;
  notices: Notices;
}

export function createScriptDeleter({ store, notices }: ScriptDeleterDependencies): ScriptDeleter {
  let deletedScripts: Script[] = [];
  const undoAction = {
    label: 'Undo',
    onPress: () => deletedScripts.splice(0).forEach((script) => setScript(store, script)),
  };

  return {
    deleteScript(scriptId) {
      const script = getScript(store, scriptId);
      if (!script) return;
      const canUndo = notices.state.getState().queue.some(({ topic }) => topic === NOTICE_TOPIC);
      deletedScripts = canUndo ? [...deletedScripts, script] : [script];

      removeScript(store, scriptId);
      const count = deletedScripts.length;
      const message = count === 1 ? 'Script deleted' : `${count} scripts deleted`;
      notices.showNotice({ tone: 'info', message, action: undoAction, topic: NOTICE_TOPIC });
    },
  };
}
