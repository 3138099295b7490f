import i18next from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '../components';

/** Opens `url` in the device's browser, and tells the user if that fails. */
export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ message: i18next.t('errors:browser') });
  }
}
