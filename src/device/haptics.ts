import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '@/services/system';

import { ignoreRejection } from './ignore-rejection';

const EFFECT_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  tick: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playHaptic: (kind) => ignoreRejection(EFFECT_BY_KIND[kind]()),
};
