export { useAppearanceStore } from './appearanceStore';
export { TONES, useToneColors, type Tone } from './tones';
export { useTheme } from './useTheme';
