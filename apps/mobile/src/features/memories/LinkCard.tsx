import { lightColors, radii, skyColors, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MemorySummary, RecipientLink } from '../../api/types';
import { Sky, Text } from '../../components';
import { formatDate } from '../../i18n/format';

const QR_CODE_SIZE = 184;
/** Leaves the sunrise visible under the QR code. */
const HORIZON_HEIGHT = 104;

/** The recipient's link as a QR code, dark on white in both themes so that it scans. */
export function LinkCard(props: { memory: MemorySummary; link: RecipientLink }): ReactElement {
  const { memory, link } = props;
  const { t } = useTranslation('memories');
  const { size, path } = link.qrCode;
  return (
    <Sky variant="plain" style={styles.card}>
      <Text variant="overline" align="center" style={styles.date}>
        {memory.status === 'scheduled'
          ? t('share.opensOn', { date: formatDate(memory.localDateTime, 'long') })
          : t('share.scan')}
      </Text>
      <Text role="heading" variant="headline" align="center" numberOfLines={2} style={styles.name}>
        {t('share.cardFor', { name: memory.lovedOneName })}
      </Text>
      <View accessible role="img" aria-label={t('share.qrCode')} style={styles.code}>
        <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill={skyColors.top} />
        </Svg>
      </View>
    </Sky>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: HORIZON_HEIGHT,
    borderRadius: radii.xl,
  },
  date: { color: skyColors.textAccent },
  name: { color: skyColors.text },
  code: {
    alignSelf: 'center',
    marginTop: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: lightColors.surface,
  },
});
