export type PermissionName = 'camera' | 'microphone' | 'contacts';

/** `limited`: the user shared only some contacts (iOS 18). `denied`: offer Settings. */
export type PermissionOutcome = 'granted' | 'limited' | 'denied';

/** `undetermined`: `request` may show the system prompt. */
export type PermissionStatus = PermissionOutcome | 'undetermined';

export interface Permissions {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionOutcome>;
  openSettings(): Promise<void>;
}
