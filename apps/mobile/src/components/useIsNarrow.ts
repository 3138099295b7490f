import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Reports whether a small screen or large text leaves no room for side-by-side content. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
