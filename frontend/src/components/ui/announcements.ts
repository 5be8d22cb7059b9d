import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader, if one is on, read `message`. iOS ignores `aria-live`. */
export function announceMessage(message: string): void {
  // Unless it is queued, an announcement on iOS interrupts the previous one.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` when it appears or changes, unless its screen is not focused. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  const announceIfFocused = useEffectEvent((text: string) => {
    if (navigation?.isFocused() ?? true) announceMessage(text);
  });
  useEffect(() => {
    if (message !== undefined) announceIfFocused(message);
  }, [message]);
}
