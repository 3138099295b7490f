import type { AudioPlayer } from './audioPlayer';
import type { Billing } from './billing';
import type { ChunkTransport } from './chunkTransport';
import type { Cipher } from './cipher';
import type { Configuration } from './configuration';
import type { Contacts } from './contacts';
import type { DateTimePicker } from './dateTimePicker';
import type { EditorComponent } from './editor';
import type { FileStore } from './files';
import type { ImageEncoder } from './imageEncoder';
import type { MediaPicker } from './mediaPicker';
import type { NetworkStatus } from './network';
import type { Permissions } from './permissions';
import type { Recorder } from './recorder';
import type { Share } from './share';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { VideoPlayer } from './videoPlayer';
import type { WakeLock } from './wakeLock';

/** The device features that an entry point hands to `App`. */
export interface Services {
  audioPlayer: AudioPlayer;
  billing: Billing;
  chunkTransport: ChunkTransport;
  cipher: Cipher;
  configuration: Configuration;
  contacts: Contacts;
  files: FileStore;
  imageEncoder: ImageEncoder;
  mediaPicker: MediaPicker;
  network: NetworkStatus;
  permissions: Permissions;
  recorder: Recorder;
  secureStorage: SecureStorage;
  share: Share;
  storage: KeyValueStorage;
  wakeLock: WakeLock;
  DateTimePicker: DateTimePicker;
  Editor: EditorComponent;
  VideoPlayer: VideoPlayer;
}
