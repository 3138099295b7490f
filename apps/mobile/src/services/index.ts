export type { AudioPlayer, Playback, PlaybackListener } from './audioPlayer';
export type { ChunkBody, ChunkTransport } from './chunkTransport';
export type { Cipher, GcmOutput, GcmParameters } from './cipher';
export type { Configuration } from './configuration';
export type { Contacts, DeviceContact } from './contacts';
export type { DateTimePicker, DateTimePickerProps } from './dateTimePicker';
export { DeviceError, type DeviceErrorCode } from './deviceError';
export type { FileStore } from './files';
export type { ImageEncoder, JpegOptions } from './imageEncoder';
export type { MediaPicker, PickedFile, PickRequest } from './mediaPicker';
export type { NetworkStatus } from './network';
export type {
  PermissionName,
  PermissionOutcome,
  Permissions,
  PermissionStatus,
} from './permissions';
export type { RecordedFile, Recorder, RecorderListener, RecordingProgress } from './recorder';
export type { Services } from './services';
export { ServicesProvider, useServices } from './ServicesProvider';
export type { Share } from './share';
export type { KeyValueStorage, SecureStorage } from './storage';
export { useWakeLock } from './useWakeLock';
export type { VideoPlayer, VideoPlayerProps } from './videoPlayer';
export type { WakeLock } from './wakeLock';
