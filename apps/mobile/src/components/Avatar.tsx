import { fonts } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, useToneColors, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = [
  'accent',
  'success',
  'primary',
  'accent',
  'success',
  'primary',
  'accent',
];

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial] = name.trim().normalize('NFC').toUpperCase();
  // The tone depends only on the initial, so it is stable while a name is typed.
  const tone = AVATAR_TONES[(initial?.codePointAt(0) ?? 2) % AVATAR_TONES.length] ?? 'primary';
  const { background } = useToneColors(tone);
  const color = TONES[tone].foreground;
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: background }]}>
      {initial ? (
        <Text
          allowFontScaling={false}
          color={color}
          style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.56 }]}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.44} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fonts.sansBold },
});
