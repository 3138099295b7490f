/** Prevents the device's auto-lock, which would end a recording, a playback or an upload. */
export interface WakeLock {
  /** Returns the function that releases the lock. The screen stays on until every holder has. */
  acquire(): () => void;
}
