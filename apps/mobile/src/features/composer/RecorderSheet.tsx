import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Button, Card, ProgressBar, Sheet, Text } from '../../components';
import { formatDuration } from '../../i18n/format';
import { useTheme } from '../../theme';
import { MAX_VOICE_DURATION_SEC } from './limits';
import type { RecordingMeter } from './useVoiceRecording';

const METER_HEIGHT = 64;
const BAR_WIDTH = 4;

interface RecorderSheetProps {
  meter: StoreApi<RecordingMeter>;
  onStop(): void;
}

function LiveMeter({ meter }: Pick<RecorderSheetProps, 'meter'>): ReactElement {
  const { t } = useTranslation('composer');
  const { colors } = useTheme();
  const { durationMs, earlierDurationSec, levels } = useStore(meter);
  const totalSec = earlierDurationSec + durationMs / 1000;
  const totalText = t('voice.totalSoFar', {
    duration: formatDuration(totalSec),
    max: formatDuration(MAX_VOICE_DURATION_SEC),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.clock}>
        <View style={[styles.dot, { backgroundColor: colors.accent }]} />
        <Text role="timer" variant="heading" style={styles.duration}>
          {formatDuration(durationMs / 1000)}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('voice.level')} style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(BAR_WIDTH, level * METER_HEIGHT),
                opacity: 0.25 + (0.75 * index) / levels.length,
                backgroundColor: colors.primary,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.total}>
        <ProgressBar progress={totalSec / MAX_VOICE_DURATION_SEC} label={t('voice.section')} />
        <Text variant="caption" color="textMuted" align="center" style={styles.figures}>
          {totalText}
        </Text>
      </View>
    </Card>
  );
}

/** Shown while recording. Dismissing it in any way stops the recording and keeps it. */
export function RecorderSheet({ meter, onStop }: RecorderSheetProps): ReactElement {
  const { t } = useTranslation('composer');
  return (
    <Sheet visible title={t('voice.sheetTitle')} onDismiss={onStop}>
      <LiveMeter meter={meter} />
      <Button icon="stop" label={t('voice.stop')} onPress={onStop} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  clock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
  duration: { fontSize: 40, lineHeight: 48, fontVariant: ['tabular-nums'] },
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
  total: { gap: spacing.sm },
  figures: { fontVariant: ['tabular-nums'] },
});
