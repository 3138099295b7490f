import { skyColors } from '@yearpost/theme';
import { useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { ENVELOPE_HEIGHT, ENVELOPE_WIDTH, EnvelopeShape } from './Envelope';

export interface SkyScene {
  /** Height of the farthest hill as a fraction of the drawing's height. */
  hillRatio: number;
  /** Radius of the sun as a fraction of the drawing's shorter side. */
  sunRatio: number;
  /** Vertical position of the second gradient stop. Text stays above it for contrast. */
  nightRatio: number;
  hasEnvelope: boolean;
}

/** Each star is [x, y, radius], with x and y as fractions of the drawing's size. */
const STARS = [
  [0.06, 0.38, 1.1],
  [0.13, 0.2, 0.7],
  [0.19, 0.48, 0.7],
  [0.27, 0.11, 0.9],
  [0.41, 0.07, 0.7],
  [0.47, 0.36, 0.8],
  [0.58, 0.1, 1],
  [0.72, 0.16, 1.1],
  [0.79, 0.3, 0.8],
  [0.84, 0.11, 0.9],
  [0.89, 0.44, 1.2],
  [0.94, 0.22, 0.8],
] as const;

/** Each ridge lists its height at five equally spaced points, as fractions of the hill height. */
const HILLS = [
  { color: skyColors.hillFar, ridge: [0.84, 0.9, 0.7, 1, 0.84] },
  { color: skyColors.hillMiddle, ridge: [0.48, 0.64, 0.46, 0.5, 0.6] },
  { color: skyColors.hillNear, ridge: [0.2, 0.32, 0.26, 0.16, 0.27] },
];

function buildHillPath(ridge: number[], width: number, height: number, hillHeight: number): string {
  const step = width / (ridge.length - 1);
  const curves = ridge.map((ratio, index) => {
    const x = index * step;
    const y = height - ratio * hillHeight;
    return index === 0 ? `M0 ${y}` : `S${x - step * 0.4} ${y} ${x} ${y}`;
  });
  return `${curves.join(' ')} V${height} H0 Z`;
}

interface SkyDrawingProps {
  width: number;
  height: number;
  scene: SkyScene;
}

export function SkyDrawing({ width, height, scene }: SkyDrawingProps): ReactElement {
  // Gradient ids are global in a browser, and hidden screens stay mounted.
  const id = useId().replace(/\W/g, '');
  const hillHeight = height * scene.hillRatio;
  const horizonRatio = 1 - scene.hillRatio * 0.75;
  const sunRadius = Math.min(width, height) * scene.sunRatio;
  const sun = { cx: width * 0.76, cy: height - hillHeight - sunRadius * 0.05 };
  const envelope = { x: width * 0.64, y: height * 0.48 };
  // The envelope shrinks in a short drawing, to stay clear of the sun.
  const envelopeScale = Math.min(1, 0.55 + height / 900);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={`sky${id}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={skyColors.top} />
          <Stop offset={scene.nightRatio} stopColor={skyColors.upper} />
          <Stop
            offset={horizonRatio - (horizonRatio - scene.nightRatio) * 0.35}
            stopColor={skyColors.lower}
          />
          <Stop offset={horizonRatio} stopColor={skyColors.horizon} />
        </LinearGradient>
        <RadialGradient id={`glow${id}`}>
          <Stop offset={0.25} stopColor={skyColors.horizon} stopOpacity={0.65} />
          <Stop offset={1} stopColor={skyColors.horizon} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height - 1} fill={`url(#sky${id})`} />
      {STARS.map(([x, y, radius]) => (
        <Circle
          key={x}
          cx={x * width}
          cy={y * height}
          r={radius}
          fill={skyColors.text}
          opacity={0.5}
        />
      ))}
      <Circle {...sun} r={sunRadius * 3} fill={`url(#glow${id})`} />
      <Circle {...sun} r={sunRadius} fill={skyColors.sun} />
      {HILLS.map(({ color, ridge }) => (
        <Path key={color} d={buildHillPath(ridge, width, height, hillHeight)} fill={color} />
      ))}
      {scene.hasEnvelope && (
        <>
          <Path
            d={`M${width * 0.1} ${height * 0.88} Q${width * 0.2} ${height * 0.4} ${envelope.x} ${envelope.y - 8}`}
            fill="none"
            stroke={skyColors.paper}
            strokeOpacity={0.8}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeDasharray="0.1 8"
          />
          <G
            transform={`translate(${envelope.x} ${envelope.y}) rotate(9) scale(${envelopeScale}) translate(${-ENVELOPE_WIDTH / 2} ${-ENVELOPE_HEIGHT / 2})`}
          >
            <EnvelopeShape />
          </G>
        </>
      )}
    </Svg>
  );
}
