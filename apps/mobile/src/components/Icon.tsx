import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ColorName } from '@yearpost/theme';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control or text next to it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
