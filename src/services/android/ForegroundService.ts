import type {
  NotificationContent,
  Spec,
} from '../../specs/NativeForegroundServiceAndroid';
import type {Clock} from '../Clock';

/** Android drops an app's notification updates beyond five per second. */
export const UPDATE_INTERVAL_MS = 500;

/** One run of the service, from `start` to `stop`, with throttled updates. */
export class ForegroundService {
  private readonly abortController = new AbortController();
  private postedJson: string | null = null;
  private isStarted = false;
  private isThrottled = false;

  constructor(
    private readonly nativeModule: Spec,
    private readonly clock: Clock,
    private content: NotificationContent,
  ) {}

  start(): void {
    void this.postChanges();
  }

  setContent(content: NotificationContent): void {
    this.content = content;
    void this.postChanges();
  }

  /** Posts the content again, even though it is unchanged. */
  repostNotification(): void {
    this.postedJson = null;
    void this.postChanges();
  }

  stop(): void {
    this.abortController.abort();
    this.nativeModule.stopService();
  }

  /** Posts at once when idle, and otherwise the latest content after the interval. */
  private async postChanges(): Promise<void> {
    if (this.isThrottled) {
      return;
    }
    this.isThrottled = true;
    const {signal} = this.abortController;
    while (!signal.aborted && JSON.stringify(this.content) !== this.postedJson) {
      this.postContent();
      await this.clock.waitUntil(
        this.clock.getMonotonicTimeMs() + UPDATE_INTERVAL_MS,
        signal,
      );
    }
    this.isThrottled = false;
  }

  private postContent(): void {
    this.postedJson = JSON.stringify(this.content);
    if (this.isStarted) {
      this.nativeModule.updateNotification(this.content);
      return;
    }
    this.isStarted = true;
    this.nativeModule.startService(this.content).catch(() => {
      // The app left the screen first. The next change of content tries again.
      this.isStarted = false;
    });
  }
}
