import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

/** "Today", "Yesterday", "Fri 8 Jan", or "8 Jan 2026" in another year. */
export function formatDay(epochMs: number, nowMs: number): string {
  switch (differenceInCalendarDays(nowMs, epochMs)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(
        epochMs,
        isSameYear(epochMs, nowMs) ? 'EEE d MMM' : 'd MMM y',
      );
  }
}
