import { radii } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** Returns `barCount` values from 0 to 1, scaled so that the loudest level is 1. */
function resampleLevels(levels: number[], barCount: number): number[] {
  const peak = Math.max(1, ...levels);
  return Array.from({ length: barCount }, (_unused, index) => {
    const start = Math.floor((index * levels.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / barCount));
    return Math.max(0, ...levels.slice(start, end)) / peak;
  });
}

interface WaveformProps {
  levels: number[];
  /** The played fraction, from 0 to 1. */
  progress: number;
  width: number;
}

export function Waveform({ levels, progress, width }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const bars = resampleLevels(levels, Math.floor(width / BAR_PITCH));
  return (
    <View style={styles.bars}>
      {bars.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
              backgroundColor: index / bars.length < progress ? colors.primary : colors.outline,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
