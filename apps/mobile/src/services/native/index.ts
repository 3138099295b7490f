import type { Billing } from '../billing';
import type { Services } from '../services';
import { createNativeAudioPlayer } from './audioPlayer';
import { base64ChunkTransport } from './chunkTransport';
import { nativeCipher } from './cipher';
import { readNativeConfiguration } from './configuration';
import { nativeContacts } from './contacts';
import { LazyEditor } from './editor/LazyEditor';
import { nativeFiles } from './files';
import { nativeImageEncoder } from './imageEncoder';
import { LazyVideoPlayer } from './LazyVideoPlayer';
import { createNativeMediaPicker } from './mediaPicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { createNativeRecorder } from './recorder';
import { createKeychainStorage } from './secureStorage';
import { nativeShare } from './share';
import { createNativeStorage } from './storage';
import { createNativeWakeLock } from './wakeLock';

export function createNativeServices(billing: Billing): Services {
  const configuration = readNativeConfiguration();
  const storage = createNativeStorage();
  return {
    audioPlayer: createNativeAudioPlayer(),
    billing,
    chunkTransport: base64ChunkTransport,
    cipher: nativeCipher,
    configuration,
    contacts: nativeContacts,
    files: nativeFiles,
    imageEncoder: nativeImageEncoder,
    mediaPicker: createNativeMediaPicker(),
    network: createNativeNetwork(configuration.apiUrl),
    permissions: nativePermissions,
    recorder: createNativeRecorder(nativePermissions),
    secureStorage: createKeychainStorage(storage),
    share: nativeShare,
    storage,
    wakeLock: createNativeWakeLock(),
    DateTimePicker: NativeDateTimePicker,
    Editor: LazyEditor,
    VideoPlayer: LazyVideoPlayer,
  };
}
