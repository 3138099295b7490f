import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../components';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('retry')} onPress={resetErrorBoundary} />}>
      <EmptyState title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}
