import i18next from 'i18next';

import type { MemorySummary } from '../../api/types';
import { formatTime, formatTimeZone, getDeviceTimeZone } from '../../i18n/format';
import { formatPhoneNumber } from '../lovedOnes/phoneNumber';

const DAY_MS = 86_400_000;
/** "Mia, at 18" marks a step in growing up; an adult's age is left out. */
const MAX_SHOWN_AGE = 30;

export function formatRecipient({ lovedOneName: name, age }: MemorySummary): string {
  return age && age <= MAX_SHOWN_AGE
    ? i18next.t('memories:toAtAge', { name, age })
    : i18next.t('memories:to', { name });
}

/** Returns the delivery time, with the memory's zone when the device is in another one. */
export function formatDeliveryTime({ localDateTime, timeZone }: MemorySummary): string {
  const time = formatTime(localDateTime);
  return timeZone === getDeviceTimeZone() ? time : `${time}, ${formatTimeZone(timeZone)}`;
}

/** Formats an email address or an E.164 number. */
export function formatAddress(address: string): string {
  return address.includes('@') ? address : formatPhoneNumber(address);
}

function getDayNumber(timestampMs: number): number {
  return Math.floor((timestampMs - new Date(timestampMs).getTimezoneOffset() * 60_000) / DAY_MS);
}

/**
 * Returns today's date by the server's clock, as `YYYY-MM-DD`. `fetchedAtMs` is when `memory` was
 * fetched, so that the days that a cached list has spent offline are counted too.
 */
export function getToday(memory: MemorySummary, fetchedAtMs: number): string {
  const elapsedDays = getDayNumber(Date.now()) - getDayNumber(fetchedAtMs);
  const deliveryDayMs = Date.parse(memory.localDateTime.slice(0, 10));
  const todayMs = deliveryDayMs + (elapsedDays - memory.daysUntilDelivery) * DAY_MS;
  return new Date(todayMs).toISOString().slice(0, 10);
}
