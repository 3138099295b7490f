import type { LovedOne, TrustedContactInput } from '../../api/types';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { formatBirthday, getAgeOn, toLocalDate } from './birthday';
import { formatPhoneNumber, isSmsSupported } from './phoneNumber';

export type Addresses = Pick<LovedOne, 'email' | 'mobileE164'>;

const t = i18n.getFixedT(null, 'lovedOnes');

/** Joins the names of one or two trusted contacts: "you and Jonas". */
export function formatTrustedNames({
  trustedContacts,
}: {
  trustedContacts: TrustedContactInput[];
}): string {
  const [first = '', second] = trustedContacts.map(({ isSender, name }) =>
    isSender ? t('summary.you') : name,
  );
  return second === undefined ? first : t('summary.twoNames', { first, second });
}

/** "Daughter · 3 years old", or empty when neither is known. */
export function formatSummary({ relationship, age }: LovedOne): string {
  const ageText = age === undefined ? undefined : t('summary.age', { count: age });
  return [relationship, ageText].filter(Boolean).join(' · ');
}

export function formatNextBirthday({ birthday, nextBirthday }: LovedOne): string | undefined {
  if (!birthday || !nextBirthday) return undefined;
  if (birthday.year !== undefined && toLocalDate(birthday) >= nextBirthday) {
    return t('summary.due', { date: formatBirthday(birthday) });
  }
  const date = formatDate(nextBirthday, 'monthDay');
  const age = getAgeOn(birthday, nextBirthday);
  return age ? t('summary.birthdayWithAge', { age, date }) : t('summary.birthday', { date });
}

/** Names the channels that a delivery uses. A number outside Europe is not one. */
export function formatChannels({ email, mobileE164 }: Addresses): string {
  if (!mobileE164 || !isSmsSupported(mobileE164)) return t('channels.email');
  return email ? t('channels.both') : t('channels.text');
}

export function formatReach(lovedOne: LovedOne): string {
  return lovedOne.noDirectContact
    ? t('summary.via', { names: formatTrustedNames(lovedOne) })
    : formatChannels(lovedOne);
}

export function listAddresses({ email, mobileE164 }: Addresses): string[] {
  return [email, mobileE164 && formatPhoneNumber(mobileE164)].filter((address): address is string =>
    Boolean(address),
  );
}
