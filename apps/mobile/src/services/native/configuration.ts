import Config from 'react-native-config';

import type { Configuration } from '../configuration';

/** The region subtag of a BCP 47 locale such as `en-GB` or `zh-Hant-TW`. */
const REGION_SUBTAG = /-([A-Z]{2})(?:-|$)/;

export function readNativeConfiguration(): Configuration {
  const apiUrl = Config.API_URL?.trim().replace(/\/+$/, '');
  if (!apiUrl) {
    throw new Error('API_URL is not set; add it to apps/mobile/.env and rebuild the app');
  }
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { apiUrl, region: REGION_SUBTAG.exec(locale)?.[1] };
}
