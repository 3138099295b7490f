import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LovedOne, ScheduleOption } from '../../api/types';
import { Notice } from '../../components';

interface BirthdayNoticeProps {
  /** The option that the sender asked for, which the server does not offer for `lovedOne`. */
  occasion: ScheduleOption['kind'];
  lovedOne: LovedOne;
  onEdit(): void;
}

/** Explains why a memory that was started for a birthday has no such option. */
export function BirthdayNotice({
  occasion,
  lovedOne,
  onEdit,
}: BirthdayNoticeProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  if (occasion !== 'next_birthday' && occasion !== 'eighteenth_birthday') {
    return null;
  }
  const { name, birthday } = lovedOne;
  if (birthday?.year) {
    return <Notice tone="accent" icon="gift-outline" message={t('birthday.adult', { name })} />;
  }
  return (
    <Notice
      tone="accent"
      icon="gift-outline"
      message={t(birthday ? 'birthday.noYear' : 'birthday.unknown', { name })}
      action={{ label: t(birthday ? 'birthday.addYear' : 'birthday.add'), onPress: onEdit }}
    />
  );
}
