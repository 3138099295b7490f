import type { Page } from '@playwright/test';

import {
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from '../../apps/mobile/dev/preview/services/deviceSettings';

/** Sets the contacts, permissions and storage state that the preview's services report. */
export async function setDevice(page: Page, settings: DeviceSettings) {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: DEVICE_SETTINGS_KEY,
    value: JSON.stringify(settings),
  });
}
