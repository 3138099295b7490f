import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreditEntry } from '../../api/types';
import { Pill, Row, RowGroup, type IconName } from '../../components';
import { formatInstantDate } from '../../i18n/formatInstantDate';

const ICONS: Record<CreditEntry['source'], IconName> = {
  signup: 'gift-outline',
  yearly: 'calendar-outline',
  monthly: 'calendar-outline',
  single: 'ticket-outline',
  consume: 'mail-outline',
  refund: 'arrow-undo-outline',
};

export function CreditEntryRow({ entry }: { entry: CreditEntry }): ReactElement {
  const { t } = useTranslation('store');
  const { source, kind, delta, memoryTitle, createdAt, expiresAt } = entry;
  const isForMemory = source === 'consume' || source === 'refund';
  const details = [`${t(`history.kind.${kind}`)} · ${formatInstantDate(createdAt)}`];
  if (expiresAt && delta > 0) {
    details.push(t('history.validUntil', { date: formatInstantDate(expiresAt) }));
  }
  return (
    <RowGroup>
      <Row
        icon={ICONS[source]}
        tone={kind === 'short' ? 'primary' : 'accent'}
        title={
          isForMemory && memoryTitle
            ? t(`history.${source}Titled`, { title: memoryTitle })
            : t(`history.${source}`)
        }
        subtitle={details.join('\n')}
        trailing={
          <Pill
            tone={delta > 0 ? 'success' : 'neutral'}
            label={`${delta > 0 ? '+' : '−'}${Math.abs(delta)}`}
          />
        }
      />
    </RowGroup>
  );
}
