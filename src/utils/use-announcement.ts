import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `message` aloud on iOS, which ignores `aria-live`. Use both on the same element. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
