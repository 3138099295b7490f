export const lightColors = {
  background: '#FAF8F4',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EEE7',
  border: '#E4DFD5',
  outline: '#878C99',
  text: '#1D2433',
  textMuted: '#5B6272',
  primary: '#27406E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EAF7',
  accent: '#F5B759',
  onAccent: '#2B1D05',
  accentContainer: '#FDF0D5',
  onAccentContainer: '#6B4400',
  success: '#1F6B4E',
  successContainer: '#DDF0E6',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FBE6E3',
  inverseSurface: '#1D2433',
  onInverseSurface: '#F1EFE9',
  inversePrimary: '#FAD79B',
  scrim: 'rgba(15, 20, 32, 0.62)',
  shadow: 'rgba(29, 36, 51, 0.22)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0F1420',
  surface: '#181F2F',
  surfaceMuted: '#212A3D',
  border: '#2C364C',
  outline: '#6F7A93',
  text: '#F1EFE9',
  textMuted: '#A6AEC0',
  primary: '#A9C1F5',
  onPrimary: '#10203F',
  primaryContainer: '#24345A',
  accent: '#F5B759',
  onAccent: '#2B1D05',
  accentContainer: '#3D2E10',
  onAccentContainer: '#FAD79B',
  success: '#7FD3AE',
  successContainer: '#15352A',
  danger: '#FFB4AB',
  onDanger: '#44201C',
  dangerContainer: '#44201C',
  inverseSurface: '#F1EFE9',
  onInverseSurface: '#1D2433',
  inversePrimary: '#27406E',
  scrim: 'rgba(4, 7, 14, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

/** Colors of the dawn illustration and of content drawn over it. Identical in both themes. */
export const skyColors = {
  top: '#16264A',
  upper: '#39487F',
  lower: '#A9748A',
  horizon: '#F5B759',
  sun: '#FFE7B3',
  hillFar: '#4B4675',
  hillMiddle: '#2C3562',
  hillNear: '#18254A',
  paper: '#FAF8F4',
  paperFold: '#D9D0BE',
  text: '#FFFFFF',
  textAccent: '#FAD79B',
};

/** Colors of photo and video viewers and of badges drawn over media. Identical in both themes. */
export const mediaColors = {
  background: '#000000',
  overlay: 'rgba(15, 20, 32, 0.72)',
  text: '#FFFFFF',
};
