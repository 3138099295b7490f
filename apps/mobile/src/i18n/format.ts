// A "local" value is wall-clock text, `2041-05-03T09:00` or `2041-05-03`. It is formatted through
// UTC, because Hermes has wrong daylight-saving dates for some years after 2037.
import { i18n } from './index';

const DAY_MS = 86_400_000;
const MAX_DAY_COUNT = 60;

const DATE_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthDay: { day: 'numeric', month: 'long' },
  shortMonthDay: { day: 'numeric', month: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists format many dates.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

// Only UTC is safe: Hermes throws for a zone name that the OS lacks, such as Europe/Kyiv.
function getFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const formatter =
    formatterCache.get(key) ?? new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  formatterCache.set(key, formatter);
  return formatter;
}

function parseAsUtc(local: string): Date {
  return new Date(`${local.slice(0, 10)}T${local.slice(11, 16) || '00:00'}:00Z`);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalDateTime(instant: Date): string {
  const offsetMs = instant.getTimezoneOffset() * 60_000;
  return new Date(instant.getTime() - offsetMs).toISOString().slice(0, 16);
}

export function formatDate(local: string, style: keyof typeof DATE_STYLES = 'medium'): string {
  return getFormatter(DATE_STYLES[style]).format(parseAsUtc(local));
}

export function formatTime(local: string): string {
  return getFormatter({ timeStyle: 'short' }).format(parseAsUtc(local));
}

function formatDateTime(local: string): string {
  return i18n.t('time.dateTime', { date: formatDate(local), time: formatTime(local) });
}

/** Formats an RFC 3339 timestamp in the device's time zone. */
export function formatInstant(timestamp: string): string {
  return formatDateTime(toLocalDateTime(new Date(timestamp)));
}

/** Formats `Europe/Berlin` as "Berlin time", and `Etc/GMT-2` as "GMT+2". */
export function formatTimeZone(timeZone: string): string {
  // The names under Etc/ have the POSIX sign, which is the inverse of the usual one.
  if (timeZone.startsWith('Etc/')) {
    return timeZone.slice('Etc/'.length).replace(/[+-]/, (sign) => (sign === '+' ? '-' : '+'));
  }
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return timeZone.includes('/') ? i18n.t('time.zone', { city }) : city;
}

/** Formats 161 as "2:41". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${padTwoDigits(wholeSeconds % 60)}`;
}

/** Counts calendar days from `fromLocal` to `toLocal`. */
function countDaysBetween(fromLocal: string, toLocal: string): number {
  const from = parseAsUtc(fromLocal.slice(0, 10));
  const to = parseAsUtc(toLocal.slice(0, 10));
  return (to.getTime() - from.getTime()) / DAY_MS;
}

/** Formats the time until `local` as "tomorrow" or "in 14 years". A past date is "today". */
export function formatTimeUntil(local: string, todayLocal = toLocalDateTime(new Date())): string {
  const dayCount = countDaysBetween(todayLocal, local);
  if (dayCount <= 0) return i18n.t('time.today');
  if (dayCount === 1) return i18n.t('time.tomorrow');
  if (dayCount <= MAX_DAY_COUNT) return i18n.t('time.inDays', { count: dayCount });
  const yearCount = dayCount / 365.25;
  const monthCount = Math.round(yearCount * 12);
  return monthCount < 12
    ? i18n.t('time.inMonths', { count: monthCount })
    : i18n.t('time.inYears', { count: Math.round(yearCount) });
}
