import type {Spec} from '../../specs/NativeForegroundServiceAndroid';
import {Emitter} from '../../utils/Emitter';
import type {
  BackgroundActivity,
  BackgroundCommand,
  BackgroundExecution,
} from '../BackgroundExecution';
import type {Clock} from '../Clock';
import {ForegroundService} from './ForegroundService';
import {
  createNotificationContent,
  isBackgroundCommand,
} from './notificationContent';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export interface NotificationPermission {
  apiLevel: number;
  /** Shows the system prompt where needed. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
}

/** Runs a foreground service for each activity, with a wake lock while it needs the CPU. */
export class AndroidBackgroundExecution implements BackgroundExecution {
  readonly commands = new Emitter<BackgroundCommand>();
  private service: ForegroundService | null = null;
  private isWakeLockHeld = false;
  private shouldRequestPermission: boolean;

  constructor(
    private readonly nativeModule: Spec,
    private readonly permission: NotificationPermission,
    private readonly clock: Clock,
  ) {
    this.shouldRequestPermission =
      permission.apiLevel >= NOTIFICATION_PERMISSION_API_LEVEL;
    nativeModule.onCommand(({command}) => {
      if (isBackgroundCommand(command)) {
        this.commands.emit(command);
      }
    });
    nativeModule.onTaskRemoved(() => this.commands.emit('stop'));
  }

  setActivity(activity: BackgroundActivity | null): void {
    if (!activity) {
      this.service?.stop();
      this.service = null;
    } else if (this.service) {
      this.service.setContent(createNotificationContent(activity));
    } else {
      this.startService(activity);
    }
    this.setWakeLockHeld(activity?.needsCpu ?? false);
  }

  private startService(activity: BackgroundActivity): void {
    const content = createNotificationContent(activity);
    this.service = new ForegroundService(this.nativeModule, this.clock, content);
    this.service.start();
    if (this.shouldRequestPermission) {
      void this.requestPermission();
    }
  }

  /** The service runs whatever the answer; only its notification depends on it. */
  private async requestPermission(): Promise<void> {
    this.shouldRequestPermission = false;
    try {
      if (await this.permission.requestPermission()) {
        // The system discarded what was posted before the grant.
        this.service?.repostNotification();
      }
    } catch {
      // No Android activity could show the prompt.
      this.shouldRequestPermission = true;
    }
  }

  private setWakeLockHeld(isHeld: boolean): void {
    if (isHeld !== this.isWakeLockHeld) {
      this.isWakeLockHeld = isHeld;
      this.nativeModule.setWakeLockHeld(isHeld);
    }
  }
}
