import {lightFormat} from 'date-fns/lightFormat';

/** Stands for a value that does not exist. */
export const NO_VALUE = '—';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitDuration(durationMs: number) {
  const totalSeconds = Math.floor(Math.max(durationMs, 0) / 1000);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** "02:08", or "1:02:08" from one hour. */
export function formatElapsed(durationMs: number): string {
  const {hours, minutes, seconds} = splitDuration(durationMs);
  const text = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}

/** "0.4s", "40s", "2m 08s" or "1h 02m". */
export function formatDuration(durationMs: number): string {
  const {hours, minutes, seconds} = splitDuration(durationMs);
  if (hours > 0) {
    return `${hours}h ${padTwoDigits(minutes)}m`;
  }
  if (minutes > 0) {
    return `${minutes}m ${padTwoDigits(seconds)}s`;
  }
  return `${seconds > 0 ? seconds : Math.floor(durationMs / 100) / 10}s`;
}

/** "21:38:52" in the local time zone. */
export function formatTime(epochMs: number): string {
  return lightFormat(epochMs, 'HH:mm:ss');
}

/** One decimal, without rounding some loss to none or a partial loss to all. */
export function formatLossPct(lossPct: number): string {
  if (lossPct > 0 && lossPct < 0.05) {
    return '<0.1';
  }
  return (lossPct < 100 ? Math.min(lossPct, 99.9) : 100).toFixed(1);
}

/** "3,600". The first `toLocaleString` call would take a whole frame. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 reply" or "3,600 replies". */
export function formatQuantity(
  count: number,
  singular: string,
  plural: string,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
