import { z } from 'zod';

import { countCharacters } from '../../validation/text';

const MIN_CHARACTER_COUNT = 8;
/** bcrypt's input limit. */
const MAX_BYTE_COUNT = 72;

export const passwordSchema = z
  .string()
  .refine((text) => countCharacters(text) >= MIN_CHARACTER_COUNT, 'settings:password.tooShort')
  .refine(
    (text) => new TextEncoder().encode(text).length <= MAX_BYTE_COUNT,
    'settings:password.tooLong',
  );
