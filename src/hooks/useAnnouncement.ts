import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `sentences` to the screen reader on mount and whenever they change. */
export function useAnnouncement(...sentences: (string | undefined)[]): void {
  const announcement = sentences.filter(Boolean).join('. ');

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}
