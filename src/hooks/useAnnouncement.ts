import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `sentences` to the screen reader on mount and whenever they change, unless the screen is covered. */
export function useAnnouncement(...sentences: (string | undefined)[]): void {
  const announcement = sentences.filter(Boolean).join('. ');
  // Undefined outside the navigator, where the snackbar is.
  const navigation = use(NavigationContext);
  const isOnScreen = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (announcement && isOnScreen()) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}
