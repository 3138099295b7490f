import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { components } from '../api/schema';
import type { Tone } from '../theme';
import type { IconName } from './Icon';
import { Pill } from './Pill';

type MemoryStatus = components['schemas']['MemoryStatus'];

const STATUS_STYLES: Record<MemoryStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  scheduled: { icon: 'time-outline', tone: 'primary' },
  delivering: { icon: 'paper-plane-outline', tone: 'accent' },
  delivered: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export function StatusPill({ status }: { status: MemoryStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}
