import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { logError } from '../errors/log-error';

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logError);
}

export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(logError);
}
