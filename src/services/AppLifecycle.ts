import {AppState} from 'react-native';
import type {Subscribable} from '../utils/Emitter';

/** `inactive` is the iOS transition in which the app is visible without focus. */
export type LifecycleState = 'active' | 'inactive' | 'background';

/** Emits each change. Until the first event the app counts as active. */
export type AppLifecycle = Subscribable<LifecycleState>;

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'unknown' && state !== 'extension') {
          listener(state);
        }
      });
      return () => subscription.remove();
    },
  };
}
