import type { Credits, LovedOne, Quote, ScheduleOption } from '../../api/types';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { formatTrustedNames } from '../lovedOnes/lovedOneText';
import { isSmsSupported } from '../lovedOnes/phoneNumber';

const t = i18n.getFixedT(null, 'schedule');

/** Returns an option's date with the loved one's age on that day. */
export function describeOption({ kind, localDateTime, age }: ScheduleOption): string {
  const date = formatDate(localDateTime);
  if (age === undefined || kind === 'eighteenth_birthday') {
    return date;
  }
  return t(kind === 'next_birthday' ? 'option.withBirthdayAge' : 'option.withAge', { date, age });
}

/** Returns which credit the date uses or lacks. `credits` is undefined until it has loaded. */
export function describeCredit(quote: Quote, credits: Credits | undefined): string {
  if (quote.keepsCredit) {
    return t('credit.keeps');
  }
  if (quote.creditKind === null) {
    return t(`credit.missing_${quote.range}`);
  }
  const count = credits?.[quote.creditKind];
  return count
    ? t(`credit.uses_${quote.creditKind}`, { count })
    : t(`credit.usesOne_${quote.creditKind}`);
}

/** Returns who receives a memory for `lovedOne`, and how. */
export function describeRoute(lovedOne: LovedOne): string {
  const { name, email, mobileE164, noDirectContact } = lovedOne;
  if (noDirectContact) {
    return t('route.trusted', { name, contacts: formatTrustedNames(lovedOne) });
  }
  if (!email) {
    return t('route.sms', { name });
  }
  return t(mobileE164 && isSmsSupported(mobileE164) ? 'route.both' : 'route.email', { name });
}
