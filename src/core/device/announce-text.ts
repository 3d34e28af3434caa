import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `text` aloud if a screen reader is on. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    // Otherwise the focused control's change of state interrupts it.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}
