import type { DeviceContact } from '../../../src/services/contacts';
import type {
  PermissionName,
  PermissionOutcome,
  PermissionStatus,
} from '../../../src/services/permissions';

/** The localStorage key of the JSON that browser tests write to simulate a device. */
export const DEVICE_SETTINGS_KEY = 'device';

export interface DeviceSettings {
  /** Replaces the demo contacts. */
  contacts?: DeviceContact[];
  /** A permission that is absent is undetermined. */
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  /** The answer to a permission prompt. The default is `granted`. */
  promptOutcome?: PermissionOutcome;
  /** Makes every write of a file or of a key-value item fail. */
  isStorageFull?: boolean;
}

export function readDeviceSettings(): DeviceSettings {
  return JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}') as DeviceSettings;
}

export function updateDeviceSettings(changes: DeviceSettings): void {
  localStorage.setItem(
    DEVICE_SETTINGS_KEY,
    JSON.stringify({ ...readDeviceSettings(), ...changes }),
  );
}
