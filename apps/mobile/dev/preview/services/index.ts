import type { NetworkStatus, Services, Share, WakeLock } from '../../../src/services';
import type { Billing } from '../../../src/services/billing';
import { PreviewEditor } from '../editor/PreviewEditor';
import { createHtmlAudioPlayer } from './audioPlayer';
import { webCryptoCipher } from './cipher';
import { demoContacts } from './contacts';
import { createIndexedDbFiles } from './files';
import { HtmlDateTimePicker } from './HtmlDateTimePicker';
import { HtmlVideoPlayer } from './HtmlVideoPlayer';
import { canvasImageEncoder } from './imageEncoder';
import { fileInputPicker } from './mediaPicker';
import { simulatedPermissions } from './permissions';
import { createMediaRecorder } from './recorder';
import { createLocalStorage } from './storage';

const browserNetwork: NetworkStatus = {
  subscribe(listener) {
    const notify = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notify, { signal: subscription.signal });
    window.addEventListener('offline', notify, { signal: subscription.signal });
    notify();
    return () => subscription.abort();
  },
};

/** Desktop browsers have no share sheet. */
const clipboardShare: Share = {
  shareText: ({ message }) => navigator.clipboard.writeText(message),
};

/** A browser keeps recording and uploading while the display sleeps. */
const noopWakeLock: WakeLock = { acquire: () => () => undefined };

interface PreviewOptions {
  apiUrl: string;
  billing: Billing;
}

export function createPreviewServices({ apiUrl, billing }: PreviewOptions): Services {
  return {
    audioPlayer: createHtmlAudioPlayer(),
    billing,
    chunkTransport: { createBody: (bytes) => bytes },
    cipher: webCryptoCipher,
    configuration: { apiUrl, region: new Intl.Locale(navigator.language).maximize().region },
    contacts: demoContacts,
    files: createIndexedDbFiles(),
    imageEncoder: canvasImageEncoder,
    mediaPicker: fileInputPicker,
    network: browserNetwork,
    permissions: simulatedPermissions,
    recorder: createMediaRecorder(),
    secureStorage: createLocalStorage('secure:'),
    share: clipboardShare,
    storage: createLocalStorage('storage:'),
    wakeLock: noopWakeLock,
    DateTimePicker: HtmlDateTimePicker,
    Editor: PreviewEditor,
    VideoPlayer: HtmlVideoPlayer,
  };
}
