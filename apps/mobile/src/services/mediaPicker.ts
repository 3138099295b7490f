export interface PickRequest {
  kind: 'photo' | 'video';
  source: 'library' | 'camera';
  /** At least 1. Some pickers ignore it, so count the result. */
  limit: number;
}

/** A temporary copy. The caller imports it or deletes it with `FileStore.removeTemporary`. */
export interface PickedFile {
  uri: string;
  /** A frame of a video, where the platform provides one. */
  thumbnailUri?: string;
}

export interface MediaPicker {
  /** Resolves with no files when the user cancels. Rejects with a `DeviceError`. */
  pick(request: PickRequest): Promise<PickedFile[]>;
}
