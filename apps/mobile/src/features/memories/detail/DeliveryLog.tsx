import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Delivery } from '../../../api/types';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { formatInstant } from '../../../i18n/format';
import type { Tone } from '../../../theme';
import { formatAddress } from '../memoryText';

const TONES: Record<Delivery['status'] | 'retrying', Tone> = {
  queued: 'primary',
  retrying: 'accent',
  sent: 'success',
  failed: 'danger',
  bounced: 'danger',
};

function DeliveryRow({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation('memories');
  const { channel, status, lastError, nextAttemptAt, forwardedBy } = delivery;
  const state = status === 'queued' && lastError ? 'retrying' : status;
  const lines = [
    formatAddress(delivery.to),
    formatInstant(delivery.sentAt ?? delivery.createdAt),
    delivery.role === 'trusted' && t('log.trusted', { name: delivery.name }),
    delivery.isForward &&
      (forwardedBy ? t('log.forwardedBy', { name: forwardedBy }) : t('log.forwarded')),
    status !== 'sent' && lastError && t(`log.reason.${lastError}`),
    state === 'retrying' &&
      nextAttemptAt &&
      t('log.nextAttempt', { time: formatInstant(nextAttemptAt) }),
    state === 'failed' &&
      nextAttemptAt &&
      t('log.nextDailyAttempt', { time: formatInstant(nextAttemptAt) }),
  ];
  return (
    <Row
      icon={channel === 'email' ? 'mail' : 'chatbubble'}
      tone={TONES[state]}
      title={t(`log.${channel}.${state}`)}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

export function DeliveryLog({ deliveries }: { deliveries: Delivery[] }): ReactElement {
  const { t } = useTranslation('memories');
  return (
    <>
      <SectionLabel title={t('log.section')} />
      <RowGroup>
        {deliveries.map((delivery) => (
          <DeliveryRow key={delivery.id} delivery={delivery} />
        ))}
      </RowGroup>
    </>
  );
}
