import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useIsVisible} from './useVisibleStore';

/** Reads `message` aloud when it comes into view. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isVisible, message]);
}
