import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

const IOS_PERMISSIONS: Record<PermissionName, Permission> = {
  camera: PERMISSIONS.IOS.CAMERA,
  contacts: PERMISSIONS.IOS.CONTACTS,
  microphone: PERMISSIONS.IOS.MICROPHONE,
};

/** The camera app takes the picture. It needs no permission while the manifest declares none. */
const ANDROID_PERMISSIONS: Record<PermissionName, Permission | null> = {
  camera: null,
  contacts: PERMISSIONS.ANDROID.READ_CONTACTS,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
};

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'limited',
  // The library's `denied` means that a prompt is still possible.
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

async function query(name: PermissionName, operation: typeof check): Promise<PermissionStatus> {
  const permission = (Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS)[name];
  return permission ? STATUSES[await operation(permission)] : 'granted';
}

export const nativePermissions: Permissions = {
  getStatus: (name) => query(name, check),
  async request(name) {
    const status = await query(name, request);
    return status === 'undetermined' ? 'denied' : status;
  },
  openSettings: () => openSettings('application'),
};
