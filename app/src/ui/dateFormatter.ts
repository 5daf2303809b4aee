import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { createContext, use } from 'react';

/** `time` is ISO 8601 or milliseconds since the epoch. A date without a time is the same day in every time zone. */
type FormatTime = (time: string | number) => string;

/** The examples are for en-US. */
export interface DateFormatter {
  /** "Mar 2, 2025, 9:14 AM" */
  formatDateTime: FormatTime;
  /** "Mar 2, 2025" */
  formatDate: FormatTime;
  /** "Mar 2" */
  formatDay: FormatTime;
  /** "Sun 9:14 AM" */
  formatWeekdayTime: FormatTime;
  /** "9:14 AM" */
  formatTime: FormatTime;
  /** "just now", "5m ago", "3h ago", "6d ago", then "Mar 2". A time after `nowMs` is "just now". */
  formatRelativeTime: (iso: string, nowMs: number) => string;
}

export function createDateFormatter(locale: string, uses24HourClock: boolean): DateFormatter {
  /** Each `Intl.DateTimeFormat` is created on first use, because that is slow on a phone. */
  function defineFormat(options: Intl.DateTimeFormatOptions): FormatTime {
    let format: Intl.DateTimeFormat | undefined;
    return (time) => {
      format ??= new Intl.DateTimeFormat(locale, options);
      return format.format(typeof time === 'string' ? parseISO(time) : time);
    };
  }

  const dayOptions = { month: 'short', day: 'numeric' } as const;
  const dateOptions = { ...dayOptions, year: 'numeric' } as const;
  const timeOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  } as const;
  const formatDay = defineFormat(dayOptions);
  const formatDate = defineFormat(dateOptions);

  return {
    formatDateTime: defineFormat({ ...dateOptions, ...timeOptions }),
    formatDate,
    formatDay,
    formatWeekdayTime: defineFormat({ weekday: 'short', ...timeOptions }),
    formatTime: defineFormat(timeOptions),
    formatRelativeTime(iso, nowMs) {
      const timeMs = Date.parse(iso);
      const ageMs = nowMs - timeMs;
      if (ageMs < millisecondsInMinute) return 'just now';
      if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)}m ago`;
      if (ageMs < millisecondsInDay) return `${Math.floor(ageMs / millisecondsInHour)}h ago`;
      if (ageMs < millisecondsInWeek) return `${Math.floor(ageMs / millisecondsInDay)}d ago`;
      return isSameYear(timeMs, nowMs) ? formatDay(timeMs) : formatDate(timeMs);
    },
  };
}

export const DateFormatterContext = createContext<DateFormatter | null>(null);

export function useDateFormatter(): DateFormatter {
  const formatter = use(DateFormatterContext);
  if (!formatter) throw new Error('useDateFormatter was called outside DateFormatterContext');
  return formatter;
}
