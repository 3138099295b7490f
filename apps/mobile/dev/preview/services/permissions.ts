import type { Permissions } from '../../../src/services';
import { readDeviceSettings, updateDeviceSettings } from './deviceSettings';

/** Follows a phone's rules: one prompt, and after a denial only Settings can grant. */
export const simulatedPermissions: Permissions = {
  getStatus: async (name) => readDeviceSettings().permissions?.[name] ?? 'undetermined',
  async request(name) {
    const { permissions, promptOutcome = 'granted' } = readDeviceSettings();
    const status = permissions?.[name] ?? 'undetermined';
    const outcome = status === 'undetermined' ? promptOutcome : status;
    updateDeviceSettings({ permissions: { ...permissions, [name]: outcome } });
    return outcome;
  },
  /** Stands for a visit to Settings in which the user allows everything. */
  async openSettings() {
    updateDeviceSettings({
      permissions: { camera: 'granted', contacts: 'granted', microphone: 'granted' },
    });
  },
};
