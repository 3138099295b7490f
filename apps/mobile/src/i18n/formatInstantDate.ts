import { formatDate, toLocalDateTime } from './format';

/** Formats the day of an RFC 3339 timestamp in the device's time zone. */
export function formatInstantDate(timestamp: string): string {
  return formatDate(toLocalDateTime(new Date(timestamp)));
}
