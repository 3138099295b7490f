import { Appearance } from 'react-native';

import { useAppearanceStore } from './appearanceStore';

/** Makes native pickers, keyboards and share sheets follow the appearance setting. */
export function syncNativeAppearance(): void {
  useAppearanceStore.subscribe(({ appearance }, previous) => {
    if (appearance === previous.appearance) return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  });
}
