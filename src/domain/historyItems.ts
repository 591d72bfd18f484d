import {startOfDay} from 'date-fns/startOfDay';
import type {Session} from './session';

export interface DayItem {
  type: 'day';
  key: string;
  dayStartMs: number;
}

export interface SessionItem {
  type: 'session';
  key: string;
  session: Session;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type HistoryItem = DayItem | SessionItem;

/** Keeps the order of `sessions`, and adds a heading wherever the local day changes. */
export function buildHistoryItems(sessions: readonly Session[]): HistoryItem[] {
  const days = sessions.map(({startedAt}) => startOfDay(startedAt).getTime());
  return sessions.flatMap((session, index): HistoryItem[] => {
    const dayStartMs = days[index] ?? 0;
    const item: SessionItem = {
      type: 'session',
      key: session.id,
      session,
      isFirstOfDay: dayStartMs !== days[index - 1],
      isLastOfDay: dayStartMs !== days[index + 1],
    };
    // A day can appear twice after a clock change, so it is not a unique key.
    return item.isFirstOfDay
      ? [{type: 'day', key: `day-${session.id}`, dayStartMs}, item]
      : [item];
  });
}
