import { createMemoryStorage } from '../../../test/services/devices';
import { createChunkSender } from '../../api/chunkSender';
import { http, setApiUrl } from '../../api/http';
import { restoreSession, startSession } from '../../api/session';
import { base64ChunkTransport } from './chunkTransport';

jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/libraries').createBase64Mock(),
);

const BYTES = Uint8Array.of(0, 1, 2, 3, 0).subarray(1, 4);

// React Native does not document the { base64 } form, so an upgrade must keep this test passing.
test('React Native passes the body on in the form that it gives to binary data itself', () => {
  const convertRequestBody = jest.requireActual(
    'react-native/Libraries/Network/convertRequestBody',
  ).default;

  expect(convertRequestBody(base64ChunkTransport.createBody(BYTES))).toEqual(
    convertRequestBody(BYTES),
  );
});

test('axios hands the body to its adapter unchanged, as binary content', async () => {
  await restoreSession(createMemoryStorage());
  await startSession({ accessToken: 'access', refreshToken: 'refresh', userId: 'user-1' });
  setApiUrl('http://api.test');
  const adapter = jest.fn(async (config) => ({
    config,
    status: 200,
    statusText: '',
    headers: {},
    data: { offset: 3 },
  }));
  http.defaults.adapter = adapter;

  await createChunkSender('memory-1')({
    mediaId: 'media-1',
    offset: 0,
    body: base64ChunkTransport.createBody(BYTES),
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  expect(adapter.mock.calls[0]?.[0]).toMatchObject({
    data: { base64: 'AQID' },
    headers: { 'Content-Type': 'application/octet-stream' },
  });
});
