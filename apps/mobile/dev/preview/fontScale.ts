import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/**
 * Reports the page's root font size as `fontScale`, which react-native-web fixes at 1.
 * Call it before rendering, so that this listener runs before those of `useWindowDimensions`.
 */
export function trackFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const { fontSize } = document.documentElement.style;
    window.fontScale = fontSize ? parseFloat(fontSize) / DEFAULT_FONT_SIZE : 1;
  });
}
