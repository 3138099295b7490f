import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';

import { normalizeLine } from '../../validation/text';

const MOBILE_TYPES: (string | undefined)[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];
/** ITU zones 3 and 4, and the Faroe Islands. */
const EUROPEAN_PREFIX = /^\+(3|4|298)/;

function parseMobile(text: string, defaultCountry: CountryCode | undefined): string | null {
  const number = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return number && !number.ext && MOBILE_TYPES.includes(number.getType()) ? number.number : null;
}

/**
 * Returns the E.164 form of a typed or pasted mobile number, or null for any other text, landlines
 * included. `region` is the ISO 3166-1 code that a number with no country code belongs to.
 */
export function normalizePhoneNumber(text: string, region: string | undefined): string | null {
  const number = normalizeLine(text)
    .normalize('NFKC')
    // Drops a label such as "tel:" or "Mobile:", quotes, and sentence punctuation.
    .replace(/^[a-z][a-z .]*: ?|^["'“‘]|["'”’.,;]+$/gi, '')
    .replace(/^\((\+|00)(\d+)\)/, '$1$2')
    .trim();
  const regionCode = region?.toUpperCase() ?? '';
  const country = isSupportedCountry(regionCode) ? regionCode : undefined;
  const hasOwnCallingCode = country && number.startsWith(getCountryCallingCode(country));
  return (
    // "00" means "+" on every phone, also in a region with another international prefix.
    parseMobile(number.replace(/^00/, '+'), country) ??
    parseMobile(number, country) ??
    (hasOwnCallingCode ? parseMobile(`+${number}`, country) : null)
  );
}

export function isSmsSupported(mobileE164: string): boolean {
  return EUROPEAN_PREFIX.test(mobileE164);
}

export function formatPhoneNumber(mobileE164: string): string {
  return parsePhoneNumberFromString(mobileE164)?.formatInternational() ?? mobileE164;
}
