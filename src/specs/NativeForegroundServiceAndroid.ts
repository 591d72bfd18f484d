import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NotificationAction = {
  command: string;
  label: string;
};

export type NotificationContent = {
  title: string;
  text: string;
  actions: NotificationAction[];
};

/** Calls take effect in the order in which they are made. */
export interface Spec extends TurboModule {
  /** Rejects when the system forbids a start from the background. */
  startService(content: NotificationContent): Promise<void>;
  /** Has no effect while the service is stopped. */
  updateNotification(content: NotificationContent): void;
  /** Safe at any time, also before the service has entered the foreground. */
  stopService(): void;
  setWakeLockHeld(isHeld: boolean): void;
  /** The `command` of the notification action that the user tapped. */
  readonly onCommand: CodegenTypes.EventEmitter<{command: string}>;
  readonly onTaskRemoved: CodegenTypes.EventEmitter<void>;
}

// Null on iOS, where `getEnforcing` would throw at import.
export default TurboModuleRegistry.get<Spec>('ForegroundServiceAndroid');
