import type { ContactPrefill } from '../../../navigation/routes';
import type { DeviceContact } from '../../../services';
import { normalizeEmail } from '../../../validation/email';
import { normalizeLine } from '../../../validation/text';
import { normalizeImportedBirthday } from '../birthday';
import { formatPhoneNumber, isSmsSupported, normalizePhoneNumber } from '../phoneNumber';

const NUMBER_KINDS = ['european', 'nonEuropean', 'labeledMobile', 'other'] as const;

export interface NumberChoice {
  text: string;
  /** `labeledMobile` is a number that the contact calls mobile but that does not parse as one. */
  kind: (typeof NUMBER_KINDS)[number];
}

export interface ContactChoices {
  emails: string[];
  /** Mobile numbers first. */
  numbers: NumberChoice[];
  /** The contact with the first email and the first mobile number. */
  prefill: ContactPrefill;
}

function toNumberChoice(
  { number, isMobile }: DeviceContact['phoneNumbers'][number],
  region: string | undefined,
): NumberChoice {
  const mobileE164 = normalizePhoneNumber(number, region);
  if (!mobileE164)
    return { text: normalizeLine(number), kind: isMobile ? 'labeledMobile' : 'other' };
  const kind = isSmsSupported(mobileE164) ? 'european' : 'nonEuropean';
  return { text: formatPhoneNumber(mobileE164), kind };
}

/** Lists a contact's addresses once each, however often and in whatever form they are stored. */
export function getContactChoices(
  contact: DeviceContact,
  region: string | undefined,
): ContactChoices {
  const emails = [...new Set(contact.emails.flatMap((text) => normalizeEmail(text) ?? []))];
  const numbers = contact.phoneNumbers
    .map((phoneNumber) => toNumberChoice(phoneNumber, region))
    .sort((left, right) => NUMBER_KINDS.indexOf(left.kind) - NUMBER_KINDS.indexOf(right.kind))
    .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index);
  const prefill = {
    name: normalizeLine(contact.name),
    email: emails[0],
    mobile: numbers.find(({ kind }) => kind !== 'other')?.text,
    birthday: normalizeImportedBirthday(contact.birthday),
  };
  return { emails, numbers, prefill };
}
