import type { ImageEncoder } from '../../src/services/imageEncoder';
import type { NetworkStatus } from '../../src/services/network';
import type { RecordedFile, Recorder, RecorderListener } from '../../src/services/recorder';
import type { KeyValueStorage } from '../../src/services/storage';
import type { WakeLock } from '../../src/services/wakeLock';
import { buildMp4 } from '../media/mp4';
import type { MemoryFiles } from './MemoryFiles';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** The worst encoder possible: its output is its input, with all the metadata. */
export function createCopyingEncoder(files: MemoryFiles): ImageEncoder {
  return { encodeJpeg: async (uri) => files.addTemporary(files.readUri(uri)) };
}

/** A recorder whose progress and interruptions the test emits through `listener`. */
export class FakeRecorder implements Recorder {
  listener: RecorderListener | undefined;

  constructor(private readonly files: MemoryFiles) {}

  async start(listener: RecorderListener): Promise<void> {
    this.listener = listener;
  }

  async stop(): Promise<RecordedFile> {
    this.listener = undefined;
    const recording = buildMp4({ hasVideo: false });
    return { uri: this.files.addTemporary(recording), contentType: 'audio/mp4' };
  }
}

export class FakeNetwork implements NetworkStatus {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

export class FakeWakeLock implements WakeLock {
  holderCount = 0;

  acquire(): () => void {
    this.holderCount += 1;
    return () => void (this.holderCount -= 1);
  }
}
