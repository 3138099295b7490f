import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface CancelUploadButtonProps {
  disabled: boolean;
  onPress(): void;
}

/** It appears where Confirm was, so it stays disabled until a double tap's second press is over. */
export function CancelUploadButton({ disabled, onPress }: CancelUploadButtonProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Button
      variant="outline"
      label={t('sending.cancel')}
      disabled={disabled || !isReady}
      onPress={onPress}
    />
  );
}
