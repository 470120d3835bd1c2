import { noop } from 'es-toolkit';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// Haptic feedback is optional, so a rejection (no vibration hardware) is ignored.

export function triggerSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}

export function triggerErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(noop);
}

export function triggerImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(noop);
}

export function triggerSelectionHaptic(): void {
  selectionAsync().catch(noop);
}
