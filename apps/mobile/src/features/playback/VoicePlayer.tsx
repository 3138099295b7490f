import { MIN_TOUCH_TARGET, spacing } from '@yearpost/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '../../components';
import { formatDuration } from '../../i18n/format';
import { useAudioPlayback } from './useAudioPlayback';
import { Waveform } from './Waveform';

const ACCESSIBLE_SEEK_STEP_MS = 10_000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VoicePlayerProps {
  /** Undefined while a local file's URI resolves. */
  uri: string | undefined;
  durationSec: number;
  waveform?: number[];
  /** Names the recording for screen readers, such as "recording 2". */
  label: string;
  trailing?: ReactNode;
}

export function VoicePlayer(props: VoicePlayerProps): ReactElement {
  const { uri, durationSec, waveform = [], label, trailing } = props;
  const { t } = useTranslation('playback');
  const { status, positionMs, toggle, seek } = useAudioPlayback(uri);
  const [trackWidth, setTrackWidth] = useState(0);
  const durationMs = Math.max(1, durationSec) * 1000;
  const positionSec = Math.floor(positionMs / 1000);
  const isRunning = status === 'playing' || status === 'loading';
  const hasStarted = isRunning || status === 'paused';

  function seekWithinBounds(targetMs: number): void {
    seek(Math.round(Math.min(Math.max(targetMs, 0), durationMs)));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          variant="filled"
          icon={isRunning ? 'pause' : 'play'}
          label={t(isRunning ? 'pause' : 'play', { label })}
          onPress={toggle}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={t('seek', { label })}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={positionSec}
          aria-valuetext={formatDuration(positionSec)}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            seekWithinBounds(positionMs + direction * ACCESSIBLE_SEEK_STEP_MS);
          }}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            seekWithinBounds((nativeEvent.locationX / Math.max(1, trackWidth)) * durationMs)
          }
          style={styles.track}
        >
          <Waveform levels={waveform} progress={positionMs / durationMs} width={trackWidth} />
        </View>
        <Text variant="caption" color="textMuted" style={styles.time}>
          {formatDuration(hasStarted ? positionSec : durationSec)}
        </Text>
        {trailing}
      </View>
      {status === 'failed' && (
        <Text variant="footnote" color="danger" accessibilityRole="alert">
          {t('voiceFailed')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, height: MIN_TOUCH_TARGET },
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
