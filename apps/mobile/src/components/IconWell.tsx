import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, useToneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconWellProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconWell({ icon, tone = 'primary', size = 36 }: IconWellProps): ReactElement {
  const { background } = useToneColors(tone);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.well, shape, { backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});
