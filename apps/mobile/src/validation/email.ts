import { z } from 'zod';

import { normalizeLine } from './text';

const MAX_EMAIL_LENGTH = 254;
const MAX_INPUT_LENGTH = 4 * MAX_EMAIL_LENGTH;
const NAMED_ADDRESS = /^[^<@]*<([^<>]+)>[.,; ]*$/;
const LOCAL_PART = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN = /^([a-z0-9\u00a1-\uffff-]+\.)+[a-z0-9\u00a1-\uffff-]{2,}$/;

/**
 * Returns the lower-case address in typed or pasted `text`, or null. It accepts
 * `mailto:a@b.example`, `Name <a@b.example>` and trailing punctuation.
 */
export function normalizeEmail(text: string): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const line = normalizeLine(text).normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'");
  const email = (NAMED_ADDRESS.exec(line)?.[1] ?? line)
    .replace(/^mailto:/, '')
    .replace(/^["'“( ]+|["'”).,; ]+$/g, '');
  const [localPart = '', domain = '', ...rest] = email.split('@');
  const isValid =
    email.length <= MAX_EMAIL_LENGTH &&
    rest.length === 0 &&
    LOCAL_PART.test(localPart) &&
    DOMAIN.test(domain);
  return isValid ? email : null;
}

export const emailSchema = z
  .string()
  .refine((text) => normalizeEmail(text) !== null, 'common:validation.email')
  .overwrite((text) => normalizeEmail(text) ?? text);
