import { radii, skyColors } from '@yearpost/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SkyDrawing, type SkyScene } from './SkyDrawing';

const SCENES = {
  welcome: { hillRatio: 0.2, sunRatio: 0.105, nightRatio: 0.52, hasEnvelope: true },
  plain: { hillRatio: 0.2, sunRatio: 0.105, nightRatio: 0.52, hasEnvelope: false },
  hero: { hillRatio: 0.2, sunRatio: 0.09, nightRatio: 0.58, hasEnvelope: false },
  arch: { hillRatio: 0.2, sunRatio: 0.09, nightRatio: 0.5, hasEnvelope: true },
} satisfies Record<string, SkyScene>;

interface SkyProps {
  /** `welcome` and `plain` take their size from `style`; `plain` has no envelope. */
  variant: keyof typeof SCENES;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the sky. Use `skyColors.text` and `skyColors.textAccent` for text. */
  children?: ReactNode;
}

/** The dawn illustration, drawn to fill its view. */
export function Sky({ variant, style, children }: SkyProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[
        styles.sky,
        variant === 'hero' && styles.hero,
        variant === 'arch' && styles.arch,
        style,
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {layout && layout.height > 0 && (
          <SkyDrawing width={layout.width} height={layout.height} scene={SCENES[variant]} />
        )}
      </View>
      {children}
    </View>
  );
}

const ARCH_SIZE = 208;

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', backgroundColor: skyColors.hillNear },
  hero: { minHeight: 176, borderRadius: radii.lg },
  arch: {
    width: ARCH_SIZE,
    height: ARCH_SIZE,
    borderTopLeftRadius: ARCH_SIZE / 2,
    borderTopRightRadius: ARCH_SIZE / 2,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
});
