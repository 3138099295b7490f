import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreditExpiry, CreditKind, Credits, Entitlement } from '../../api/types';
import { Row, RowGroup, SectionLabel } from '../../components';
import { formatInstantDate } from '../../i18n/formatInstantDate';
import { formatBalance } from './creditText';

function groupExpiries(expiries: CreditExpiry[]): [string, Record<CreditKind, number>][] {
  const countsByDate = new Map<string, Record<CreditKind, number>>();
  for (const { kind, count, expiresAt } of expiries) {
    const date = formatInstantDate(expiresAt);
    const counts = countsByDate.get(date) ?? { short: 0, long: 0 };
    countsByDate.set(date, { ...counts, [kind]: counts[kind] + count });
  }
  return [...countsByDate];
}

function PlanRow({ plan, activeUntil }: Entitlement): ReactElement {
  const { t } = useTranslation('store');
  const date = activeUntil && formatInstantDate(activeUntil);
  if (plan === 'none') {
    const subtitle = date ? t('plan.ended', { date }) : t('plan.noneDetail');
    return <Row icon="leaf-outline" tone="neutral" title={t('plan.none')} subtitle={subtitle} />;
  }
  return (
    <Row
      icon="checkmark-circle-outline"
      tone="success"
      title={t(`plan.${plan}`)}
      subtitle={date && t('plan.activeUntil', { date })}
    />
  );
}

/** The current plan, the credits that expire, and the way to the history. */
export function PlanSummary({ credits }: { credits: Credits }): ReactElement {
  const { t } = useTranslation('store');
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel title={t('plan.section')} />
      <RowGroup>
        <PlanRow {...credits.entitlement} />
        {groupExpiries(credits.expiries).map(([date, counts]) => (
          <Row
            key={date}
            icon="hourglass-outline"
            tone="accent"
            title={t('plan.expiry', { date })}
            subtitle={formatBalance(counts)}
          />
        ))}
        <Row
          icon="receipt-outline"
          title={t('history.title')}
          onPress={() => navigation.navigate('CreditHistory')}
        />
      </RowGroup>
    </>
  );
}
