import {useEffect, useRef} from 'react';
import {useIsVisible} from './useVisibleStore';

/**
 * Calls the latest `onLeave` when the screen is hidden or the component unmounts.
 * A focused field reports no blur in either case.
 */
export function useLeaveEffect(onLeave: () => void): void {
  const isVisible = useIsVisible();
  const onLeaveRef = useRef(onLeave);
  useEffect(() => {
    onLeaveRef.current = onLeave;
  });
  useEffect(() => {
    if (isVisible) {
      return () => onLeaveRef.current();
    }
  }, [isVisible]);
}
