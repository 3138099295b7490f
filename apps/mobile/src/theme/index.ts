export { useAppearanceStore, type Appearance } from './appearanceStore';
export { TONES, useToneColors, type Tone } from './tones';
export { useTheme, type Theme } from './useTheme';
