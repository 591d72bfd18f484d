import type {
  BackgroundActivity,
  BackgroundCommand,
  BackgroundExecution,
} from '../../src/services/BackgroundExecution';
import {Emitter} from '../../src/utils/Emitter';

export class RecordingBackgroundExecution implements BackgroundExecution {
  /** `commands.emit` simulates a notification button. */
  readonly commands = new Emitter<BackgroundCommand>();
  /** Every argument of `setActivity`, oldest first. */
  readonly activities: (BackgroundActivity | null)[] = [];

  get activity(): BackgroundActivity | null {
    return this.activities[this.activities.length - 1] ?? null;
  }

  setActivity(activity: BackgroundActivity | null): void {
    this.activities.push(activity);
  }
}
