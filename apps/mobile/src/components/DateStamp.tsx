import { fonts, lightColors } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatDate } from '../i18n/format';
import { useToneColors } from '../theme';
import { Text } from './Text';

const PITCH = 10;
const HOLE_RADIUS = 2.4;
const COLUMN_COUNT = 6;
const ROW_COUNT = 7;
const WIDTH = COLUMN_COUNT * PITCH;
const HEIGHT = ROW_COUNT * PITCH;

/** Returns the relative path of one edge with `holeCount` holes, in direction (`dx`, `dy`). */
function buildEdgePath(holeCount: number, dx: number, dy: number): string {
  const margin = PITCH / 2 - HOLE_RADIUS;
  const line = `l${dx * margin} ${dy * margin}`;
  const hole = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 0 0 ${dx * 2 * HOLE_RADIUS} ${dy * 2 * HOLE_RADIUS}`;
  return `${line} ${hole} ${line} `.repeat(holeCount);
}

const OUTLINE = [
  'M0 0',
  buildEdgePath(COLUMN_COUNT, 1, 0),
  buildEdgePath(ROW_COUNT, 0, 1),
  buildEdgePath(COLUMN_COUNT, -1, 0),
  buildEdgePath(ROW_COUNT, 0, -1),
  'Z',
].join(' ');

const SOLID_COLORS = {
  short: { background: lightColors.primary, foreground: lightColors.onPrimary },
  long: { background: lightColors.accent, foreground: lightColors.onAccent },
};

interface DateStampProps {
  localDateTime: string;
  range?: 'short' | 'long';
  /** Width in points. */
  size?: number;
  /** Saturated colors for a stamp on the envelope, which is light in both themes. */
  solid?: boolean;
}

/** A delivery date as a perforated postage stamp: blue for the short range, gold for the long. */
export function DateStamp({
  localDateTime,
  range = 'short',
  size = WIDTH,
  solid = false,
}: DateStampProps): ReactElement {
  const toneColors = useToneColors(range === 'long' ? 'accent' : 'primary');
  const { background, foreground: color } = solid ? SOLID_COLORS[range] : toneColors;
  const scale = size / WIDTH;
  const dimensions = { width: size, height: HEIGHT * scale };
  const textProps = { allowFontScaling: false, numberOfLines: 1 };
  const smallText = [styles.small, { color, fontSize: 11 * scale, lineHeight: 13 * scale }];
  const dayText = [
    styles.day,
    { color, fontSize: 27 * scale, lineHeight: 27 * scale, paddingTop: 3 * scale },
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(localDateTime, 'long')}
      style={[styles.stamp, dimensions]}
    >
      <Svg {...dimensions} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE} fill={background} />
      </Svg>
      <Text {...textProps} style={smallText}>
        {formatDate(localDateTime, 'shortMonth')}
      </Text>
      <Text {...textProps} style={dayText}>
        {Number(localDateTime.slice(8, 10))}
      </Text>
      <Text {...textProps} style={smallText}>
        {localDateTime.slice(0, 4)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center' },
  small: { fontFamily: fonts.sansBold, letterSpacing: 0.6, textTransform: 'uppercase' },
  day: { fontFamily: fonts.serifMedium },
});
