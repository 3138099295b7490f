import { darkColors, lightColors, skyColors, type ColorName } from '@yearpost/theme';

import { BUTTON_VARIANTS } from '../components/Button';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio of WCAG 2. */
function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = [
  'text',
  'textMuted',
  'primary',
  'onAccentContainer',
  'success',
  'danger',
];
const BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  ...Object.values(TONES).map(({ background }) => background),
];

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) =>
    BACKGROUNDS.map((background) => ({ foreground, background })),
  ),
  ...Object.values(BUTTON_VARIANTS).filter(({ background }) => background !== 'transparent'),
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
  { foreground: 'inversePrimary', background: 'inverseSurface' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('makes $foreground readable on $background', ({ foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'surface'] as const)(
    'makes a field outline visible on %s',
    (background) => {
      expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTROL_CONTRAST,
      );
    },
  );
});

it.each(['text', 'textAccent'] as const)('makes sky %s readable on the upper sky', (name) => {
  expect(getContrast(skyColors[name], skyColors.upper)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
