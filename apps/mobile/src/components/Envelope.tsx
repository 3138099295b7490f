import { skyColors } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

export const ENVELOPE_WIDTH = 72;
export const ENVELOPE_HEIGHT = 50;

/** The envelope as SVG elements, for use inside another drawing. */
export function EnvelopeShape(): ReactElement {
  return (
    <G>
      <Rect width={ENVELOPE_WIDTH} height={ENVELOPE_HEIGHT} rx={6} fill={skyColors.paper} />
      <Path
        d="M4 5 L36 29 L68 5"
        fill="none"
        stroke={skyColors.paperFold}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={36} cy={29} r={7.5} fill={skyColors.horizon} />
    </G>
  );
}
