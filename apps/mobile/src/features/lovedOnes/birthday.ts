import { z } from 'zod';

import type { Birthday } from '../../api/types';
import { formatDate, padTwoDigits } from '../../i18n/format';

const MIN_YEAR = 1900;
/** Stands in for an unknown year, so that 29 February exists. */
const LEAP_YEAR = 2000;

function countDaysInMonth(month: number, year = LEAP_YEAR): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Next year is valid, for a child who is not born yet. */
function isValidYear(year: number): boolean {
  return year >= MIN_YEAR && year <= new Date().getFullYear() + 1;
}

function isValidDay({ day, month, year }: Birthday): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(month, year);
}

export function toLocalDate({ year = LEAP_YEAR, month, day }: Birthday): string {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function formatBirthday(birthday: Birthday): string {
  return formatDate(toLocalDate(birthday), birthday.year === undefined ? 'monthDay' : 'medium');
}

/**
 * Returns the age in completed years on `localDate`. It is undefined without a birth year and
 * before birth. A birthday on 29 February counts on 28 February in other years.
 */
export function getAgeOn(birthday: Birthday | undefined, localDate: string): number | undefined {
  if (birthday?.year === undefined) return undefined;
  const year = Number(localDate.slice(0, 4));
  const day = Math.min(birthday.day, countDaysInMonth(birthday.month, year));
  const isBeforeBirthday = localDate < toLocalDate({ year, month: birthday.month, day });
  const age = year - birthday.year - (isBeforeBirthday ? 1 : 0);
  return age >= 0 ? age : undefined;
}

/** Drops a placeholder year, such as the 1604 that iOS stores, and an impossible date. */
export function normalizeImportedBirthday(birthday: Birthday | undefined): Birthday | undefined {
  if (!birthday) return undefined;
  const { month, day, year } = birthday;
  const hasYear = year !== undefined && isValidYear(year) && isValidDay(birthday);
  const normalized = hasYear ? { month, day, year } : { month, day };
  return isValidDay(normalized) ? normalized : undefined;
}

const digitsSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').trim().replace(/\.$/, ''));

/** `month` is 0 until one is chosen. */
export const birthdayFormSchema = z
  .object({
    day: digitsSchema.regex(/^\d{1,2}$/, 'lovedOnes:validation.day'),
    month: z.number().min(1, 'lovedOnes:validation.month'),
    year: digitsSchema
      .regex(/^(\d{4})?$/, 'lovedOnes:validation.year')
      .refine((year) => year === '' || isValidYear(Number(year)), 'lovedOnes:validation.yearRange'),
  })
  .transform(({ day, month, year }): Birthday => ({
    month,
    day: Number(day),
    ...(year !== '' && { year: Number(year) }),
  }))
  .refine(isValidDay, { path: ['day'], message: 'lovedOnes:validation.day' });
