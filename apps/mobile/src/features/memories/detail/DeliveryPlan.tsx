import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLovedOne } from '../../../api/lovedOnes';
import type { LovedOne, Memory } from '../../../api/types';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { formatDate, formatTime, formatTimeUntil, formatTimeZone } from '../../../i18n/format';
import { formatInstantDate } from '../../../i18n/formatInstantDate';
import { formatTrustedNames, listAddresses } from '../../lovedOnes/lovedOneText';

function AddresseeRow({ lovedOne }: { lovedOne: LovedOne }): ReactElement {
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const { id: lovedOneId, name, noDirectContact } = lovedOne;
  const addresses = listAddresses(lovedOne);
  return (
    <Row
      icon={noDirectContact ? 'people-outline' : 'mail-outline'}
      title={t('plan.recipient', { name: noDirectContact ? formatTrustedNames(lovedOne) : name })}
      subtitle={noDirectContact ? t('plan.trustedDetail', { name }) : addresses.join('\n')}
      onPress={() => navigation.navigate('LovedOneEdit', { lovedOneId })}
    />
  );
}

/** When a scheduled memory leaves, to whom, and on which credit. */
export function DeliveryPlan({ memory, today }: { memory: Memory; today: string }): ReactElement {
  const { t } = useTranslation('memories');
  const { data: lovedOne } = useLovedOne(memory.lovedOneId);
  const { localDateTime, timeZone, creditKind } = memory;
  const time = `${formatTime(localDateTime)}, ${formatTimeZone(timeZone)}`;
  return (
    <>
      <SectionLabel title={t('plan.section')} />
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={formatDate(localDateTime, 'full')}
          subtitle={`${time} · ${formatTimeUntil(localDateTime, today)}`}
        />
        {lovedOne && <AddresseeRow lovedOne={lovedOne} />}
        <Row
          icon="ticket-outline"
          tone={creditKind === 'long' ? 'accent' : 'primary'}
          title={t(`plan.credit.${creditKind}`)}
          subtitle={t('plan.written', { date: formatInstantDate(memory.writtenAt) })}
        />
      </RowGroup>
    </>
  );
}
