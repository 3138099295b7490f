import { z } from 'zod';

import { countCharacters } from '../../validation/text';

const MIN_CHARACTER_COUNT = 8;
/** bcrypt's input limit. */
const MAX_BYTE_COUNT = 72;

const UTF8_LENGTH_THRESHOLDS = [0, 0x80, 0x800, 0x10000];

function countUtf8Bytes(text: string): number {
  return Array.from(text).flatMap((character) =>
    UTF8_LENGTH_THRESHOLDS.filter((threshold) => (character.codePointAt(0) ?? 0) >= threshold),
  ).length;
}

export const passwordSchema = z
  .string()
  .refine((text) => countCharacters(text) >= MIN_CHARACTER_COUNT, 'settings:password.tooShort')
  .refine((text) => countUtf8Bytes(text) <= MAX_BYTE_COUNT, 'settings:password.tooLong');
