import type { ColorName } from '@yearpost/theme';

import { useTheme } from './useTheme';

export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'danger';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  accent: { foreground: 'onAccentContainer', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
};

export function useToneColors(tone: Tone): { foreground: string; background: string } {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return { foreground: colors[foreground], background: colors[background] };
}
