import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { createFakeBilling } from '../../dev/billing.fake';
import type { DateTimePickerProps, Services, VideoPlayerProps } from '../../src/services';
import { FakeEditor } from '../FakeEditor';
import {
  createCopyingEncoder,
  createMemoryStorage,
  FakeNetwork,
  FakeRecorder,
  FakeWakeLock,
} from './devices';
import { MemoryFiles } from './MemoryFiles';
import { nodeCipher } from './nodeCipher';

export interface MemoryServices extends Services {
  files: MemoryFiles;
  network: FakeNetwork;
  recorder: FakeRecorder;
  wakeLock: FakeWakeLock;
}

/** A test picks a value with `fireEvent.changeText`. */
function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { accessibilityLabel, value, onChange } = props;
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}

function FakeVideoPlayer({ accessibilityLabel, style }: VideoPlayerProps): ReactElement {
  return <View accessible accessibilityLabel={accessibilityLabel} style={style} />;
}

/** Services for Jest: online, with every permission granted, no contacts and a cancelling picker. */
export function createMemoryServices(overrides: Partial<Services> = {}): MemoryServices {
  const files = new MemoryFiles();
  const services: MemoryServices = {
    audioPlayer: {
      play: jest.fn(async (_uri, listener) => ({
        pause: async () => undefined,
        resume: async () => undefined,
        seek: async (positionMs: number) => listener.onProgress(positionMs),
        stop: async () => listener.onEnd(),
      })),
      stop: jest.fn(async () => undefined),
    },
    billing: createFakeBilling(),
    chunkTransport: { createBody: (bytes) => bytes },
    cipher: nodeCipher,
    configuration: { apiUrl: 'http://api.test', region: 'GB' },
    contacts: { getAll: async () => [] },
    files,
    imageEncoder: createCopyingEncoder(files),
    mediaPicker: { pick: jest.fn(async () => []) },
    network: new FakeNetwork(),
    permissions: {
      getStatus: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => undefined),
    },
    recorder: new FakeRecorder(files),
    secureStorage: createMemoryStorage(),
    share: { shareText: jest.fn(async () => undefined) },
    storage: createMemoryStorage(),
    wakeLock: new FakeWakeLock(),
    DateTimePicker: FakeDateTimePicker,
    Editor: FakeEditor,
    VideoPlayer: FakeVideoPlayer,
  };
  return Object.assign(services, overrides);
}
