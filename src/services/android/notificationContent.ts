import type {NotificationContent} from '../../specs/NativeForegroundServiceAndroid';
import type {
  BackgroundActivity,
  BackgroundCommand,
} from '../BackgroundExecution';

const COMMAND_LABELS: Record<BackgroundCommand, string> = {
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
};

const STATE_COMMANDS: Record<BackgroundActivity['state'], BackgroundCommand[]> =
  {
    running: ['pause', 'stop'],
    paused: ['resume', 'stop'],
    finishing: [],
  };

export function isBackgroundCommand(value: string): value is BackgroundCommand {
  return Object.keys(COMMAND_LABELS).includes(value);
}

export function createNotificationContent(
  activity: BackgroundActivity,
): NotificationContent {
  return {
    title: activity.host,
    text: activity.statusText,
    actions: STATE_COMMANDS[activity.state].map(command => ({
      command,
      label: COMMAND_LABELS[command],
    })),
  };
}
