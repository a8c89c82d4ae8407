import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver or TalkBack read the text when it appears or changes; iOS has no live regions.
 * In a browser this does nothing, and the element's `alert` role does the same.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (!text || process.env.EXPO_OS === 'web') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
