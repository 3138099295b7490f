import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, type IconName } from '../../components';
import { formatBalance } from './creditText';
import type { StoreOutcome } from './purchases';

const ICONS: Record<Exclude<StoreOutcome['kind'], 'cancelled'>, IconName> = {
  purchased: 'heart-outline',
  restored: 'checkmark-circle-outline',
  pending: 'hourglass-outline',
  failed: 'card-outline',
  expired: 'calendar-outline',
  invalid: 'help-circle-outline',
  otherAccount: 'person-outline',
  unsent: 'shield-checkmark-outline',
  nothingToRestore: 'receipt-outline',
  restoreFailed: 'cloud-offline-outline',
};

interface OutcomeDialogProps {
  outcome: StoreOutcome;
  visible: boolean;
  onDismiss(): void;
}

export function OutcomeDialog(props: OutcomeDialogProps): ReactElement | null {
  const { outcome, visible, onDismiss } = props;
  const { t } = useTranslation('store');
  if (outcome.kind === 'cancelled') {
    return null;
  }
  const balance = 'credits' in outcome ? formatBalance(outcome.credits) : '';
  return (
    <Dialog
      visible={visible}
      icon={ICONS[outcome.kind]}
      title={t(`outcome.${outcome.kind}.title`)}
      message={t(`outcome.${outcome.kind}.message`, { balance })}
      onDismiss={onDismiss}
    >
      <Button label={t('done')} onPress={onDismiss} />
    </Dialog>
  );
}
