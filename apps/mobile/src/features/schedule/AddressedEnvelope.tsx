import { durations, lightColors, radii, skyColors, spacing } from '@yearpost/theme';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { CreditKind } from '../../api/types';
import { DateStamp, Text } from '../../components';

const WIDTH = 256;
const HEIGHT = 168;
const STAMP_WIDTH = 60;
const STAMP_HEIGHT = 70;
const STRIPE = { y1: HEIGHT - 12, y2: HEIGHT - 12, x1: 19, x2: WIDTH - 19, strokeWidth: 4 };
const POSTMARK_WAVES = [16, 24, 32].map((y) => `M0 ${y} q6 -5 12 0 t12 0 t12 0`).join(' ');

interface Stamp {
  localDateTime: string;
  range: CreditKind;
}

/** The stamp drops onto the envelope, and the postmark follows. */
function LandingStamp({ localDateTime, range }: Stamp): ReactElement {
  const initialProgress = useReducedMotion() ? 1 : 0;
  const landing = useSharedValue(initialProgress);
  const postmark = useSharedValue(initialProgress);

  useEffect(() => {
    const dropTiming = { duration: durations.slow, easing: Easing.in(Easing.cubic) };
    landing.set(withDelay(durations.fast, withTiming(1, dropTiming)));
    postmark.set(withDelay(2 * durations.slow, withTiming(1, { duration: durations.normal })));
  }, [landing, postmark]);

  const stampStyle = useAnimatedStyle(
    () => ({
      opacity: Math.min(1, landing.get() * 4),
      transform: [
        { scale: 2.6 - 1.6 * landing.get() },
        { rotate: `${22 - 18 * landing.get()}deg` },
      ],
    }),
    [landing],
  );
  const postmarkStyle = useAnimatedStyle(() => ({ opacity: 0.45 * postmark.get() }), [postmark]);

  return (
    <>
      <Animated.View aria-hidden style={[styles.postmark, postmarkStyle]}>
        <Svg width={88} height={48} fill="none" stroke={lightColors.primary} strokeWidth={1.4}>
          <Path d={POSTMARK_WAVES} />
          <Circle cx={62} cy={24} r={22} />
          <Circle cx={62} cy={24} r={16} strokeDasharray="2 3" />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.stamp, stampStyle]}>
        <DateStamp localDateTime={localDateTime} range={range} size={STAMP_WIDTH} solid />
      </Animated.View>
    </>
  );
}

interface AddressedEnvelopeProps {
  recipientName: string | undefined;
  title: string;
  /** Without it the envelope shows an empty stamp box. */
  stamp?: Stamp;
}

/** The front of an envelope. It is paper in both themes, and its text does not scale. */
export function AddressedEnvelope({
  recipientName,
  title,
  stamp,
}: AddressedEnvelopeProps): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <View style={styles.envelope}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Line {...STRIPE} stroke={lightColors.primary} strokeDasharray="14 20" />
        <Line {...STRIPE} x1={STRIPE.x1 + 17} stroke={skyColors.horizon} strokeDasharray="14 20" />
      </Svg>
      {stamp ? <LandingStamp {...stamp} /> : <View style={[styles.stamp, styles.stampBox]} />}
      {recipientName !== undefined && (
        <Text variant="title" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {t('sending.to', { name: recipientName })}
        </Text>
      )}
      <Text variant="quote" numberOfLines={1} allowFontScaling={false} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  envelope: {
    justifyContent: 'flex-end',
    width: WIDTH,
    height: HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    borderRadius: radii.sm,
    backgroundColor: skyColors.paper,
    boxShadow: `0 14px 32px ${lightColors.scrim}`,
    transform: [{ rotate: '-3deg' }],
  },
  stamp: { position: 'absolute', top: spacing.md, right: spacing.md + 2 },
  stampBox: {
    width: STAMP_WIDTH,
    height: STAMP_HEIGHT,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: skyColors.paperFold,
    borderRadius: spacing.xs,
  },
  postmark: { position: 'absolute', top: spacing.xl, right: STAMP_WIDTH },
  name: { color: lightColors.text },
  title: { color: lightColors.textMuted, fontSize: 16, lineHeight: 22 },
});
