import { formatDate, toLocalDateTime } from './format';

/** Formats the day of an RFC 3339 timestamp in `timeZone`, which defaults to the device's. */
export function formatInstantDate(timestamp: string, timeZone?: string): string {
  return formatDate(toLocalDateTime(new Date(timestamp), timeZone));
}
