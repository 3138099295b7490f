export type PermissionName = 'camera' | 'microphone' | 'contacts';

/** `undetermined`: `request` can show the system prompt. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
