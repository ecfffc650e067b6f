import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect } from '../deviceServices';

const PLAYER_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  pickUp: () => impactAsync(ImpactFeedbackStyle.Light),
  drop: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(effect: HapticEffect): void {
  void PLAYER_BY_EFFECT[effect]();
}
