import { z } from 'zod';

const MAX_NAME_LENGTH = 80;

/** Soft hyphen, zero-width space, bidirectional controls, word joiner and byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Returns `text` as one trimmed line in NFC form, with single spaces. */
export function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export const nameSchema = z
  .string()
  .overwrite(normalizeLine)
  .min(1, 'common:validation.nameRequired')
  .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, 'common:validation.nameTooLong');
