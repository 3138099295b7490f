import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { ProgressBar, Text } from '../../components';
import type { UploadProgress } from '../../media';

const BYTES_PER_MEGABYTE = 1_000_000;
const megabyteFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** Rounds up, so that a small upload never reads "0.0 of 0.0". */
function formatMegabytes(bytes: number): string {
  return megabyteFormat.format(Math.ceil((10 * bytes) / BYTES_PER_MEGABYTE) / 10);
}

interface UploadMeterProps {
  progress: StoreApi<UploadProgress>;
  isCommitting: boolean;
}

/** The only component that subscribes to upload progress. */
export function UploadMeter({ progress, isCommitting }: UploadMeterProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { sentBytes, totalBytes } = useStore(progress);
  const sentFraction = totalBytes > 0 ? sentBytes / totalBytes : 0;
  const byteText =
    totalBytes > 0
      ? t('sending.bytes', { sent: formatMegabytes(sentBytes), total: formatMegabytes(totalBytes) })
      : t('sending.preparing');

  return (
    <View style={styles.meter}>
      <ProgressBar progress={isCommitting ? 1 : sentFraction} label={t('sending.progressLabel')} />
      <Text variant="label" color="textMuted" align="center" style={styles.bytes}>
        {isCommitting ? t('sending.committing') : byteText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, marginTop: spacing.sm },
  bytes: { fontVariant: ['tabular-nums'] },
});
