import { createProblem, installFakeApi, OFFLINE } from '../../test/fakeApi';
import { createMemoryStorage } from '../../test/services/devices';
import { createChunkSender } from './chunkSender';
import { restoreSession, startSession } from './session';

const ROUTE = 'PUT /memories/memory-1/media/media-1';
const STORED = { mediaId: 'media-1', offset: 200 };

beforeEach(async () => {
  jest.useFakeTimers();
  await restoreSession(createMemoryStorage());
  await startSession({ accessToken: 'access', refreshToken: 'refresh', userId: 'user-1' });
});

afterEach(() => jest.useRealTimers());

/** Answers with `responses` in order, and then with the last one. */
function installResponses(...responses: object[]) {
  return installFakeApi({
    [ROUTE]: () => (responses.length > 1 ? responses.shift() : responses[0]),
  });
}

function sendChunk(signal = new AbortController().signal): Promise<number> {
  const body = { base64: 'AAAA' };
  return createChunkSender('memory-1')({
    mediaId: 'media-1',
    offset: 100,
    body,
    signal,
    onProgress: jest.fn(),
  });
}

async function sendThroughRetries(): Promise<number> {
  const [offset] = await Promise.all([sendChunk(), jest.runAllTimersAsync()]);
  return offset;
}

test('returns the stored offset', async () => {
  installResponses(STORED);

  expect(await sendChunk()).toBe(200);
});

test('returns the server’s offset after a mismatch', async () => {
  installResponses(createProblem(409, 'offset_mismatch', { offset: 0 }));

  expect(await sendChunk()).toBe(0);
});

test('repeats a chunk after a lost connection and a server error', async () => {
  installResponses(OFFLINE, createProblem(500, 'internal'), STORED);

  expect(await sendThroughRetries()).toBe(200);
});

test('gives up after four attempts', async () => {
  const api = installResponses(OFFLINE);

  await expect(sendThroughRetries()).rejects.toMatchObject({ code: 'offline' });
  expect(api.getRequests(ROUTE)).toHaveLength(4);
});

test('does not repeat a refused chunk', async () => {
  const api = installResponses(createProblem(422, 'chunk_invalid'));

  await expect(sendThroughRetries()).rejects.toMatchObject({ code: 'chunk_invalid' });
  expect(api.getRequests(ROUTE)).toHaveLength(1);
});

test('an abort ends the wait for a retry at once', async () => {
  installResponses(OFFLINE);
  const controller = new AbortController();
  const result = sendChunk(controller.signal);
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});
