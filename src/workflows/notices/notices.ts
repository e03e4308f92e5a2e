import { createStore, type StoreApi } from 'zustand/vanilla';

/** An action that the user can repeat, which makes the notice of its earlier attempt untrue. */
type NoticeTopic = 'capture' | 'dial' | 'format' | 'import' | 'script_deletion';

export interface NoticeContent {
  tone: 'info' | 'success' | 'warning';
  /** In the user's words. */
  message: string;
  action?: { label: string; onPress: () => void };
  topic?: NoticeTopic;
}

export interface Notice extends NoticeContent {
  id: number;
}

/** The queue of toasts. The focused route shows the first one. */
export interface Notices {
  state: StoreApi<{ queue: Notice[] }>;
  /** Replaces any queued notice that has the same message or topic. */
  showNotice: (content: NoticeContent) => void;
  dismissNotice: (id: number) => void;
  dismissTopic: (topic: NoticeTopic) => void;
}

export function createNotices(): Notices {
  const state = createStore<{ queue: Notice[] }>(() => ({ queue: [] }));
  let nextId = 0;

  return {
    state,
    showNotice(content) {
      const otherNotices = state
        .getState()
        .queue.filter(
          ({ message, topic }) =>
            message !== content.message && (!topic || topic !== content.topic),
        );
      state.setState({ queue: [...otherNotices, { ...content, id: nextId++ }] });
    },
    dismissNotice(id) {
      state.setState(({ queue }) => ({ queue: queue.filter((notice) => notice.id !== id) }));
    },
    dismissTopic(topic) {
      state.setState(({ queue }) => ({ queue: queue.filter((notice) => notice.topic !== topic) }));
    },
  };
}
