import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { hashBytes } from '../../test/media/dare';
import { buildJpeg } from '../../test/media/jpeg';
import { buildMp4 } from '../../test/media/mp4';
import { ChunkStore, importBytes, uploadTo } from '../../test/media/upload';
import { createMemoryServices, type MemoryServices } from '../../test/services';
import { CHUNK_SIZE } from './chunkReader';
import { getCiphertextSize, PACKAGE_SIZE } from './dare';
import { localMediaSchema, type LocalMedia } from './localMedia';
import type { ChunkRequest, ChunkSender, UploadProgress } from './uploadMedia';

const CHUNK_COUNT = 4;
const VIDEO = buildMp4({ videoSamples: [randomBytes((CHUNK_COUNT - 0.5) * CHUNK_SIZE)] });

let services: MemoryServices;
let store: ChunkStore;
let video: LocalMedia;

beforeEach(async () => {
  services = createMemoryServices();
  store = new ChunkStore();
  video = await importBytes(services, 'video', VIDEO);
});

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function expectVideoStored(): void {
  expect(hashBytes(store.download(video))).toBe(hashBytes(VIDEO));
}

/** Stores the first `chunkCount` chunks, and then fails as a lost connection does. */
async function uploadPartially(chunkCount: number): Promise<void> {
  const sendChunk: ChunkSender = async (request) => {
    if (request.offset >= chunkCount * CHUNK_SIZE) {
      throw new Error('offline');
    }
    return store.sendChunk(request);
  };
  await expect(uploadTo(store, services, [video], { sendChunk })).rejects.toThrow('offline');
}

test('the stored ciphertext decrypts to the file', async () => {
  await uploadTo(store, services, [video]);

  expectVideoStored();
});

test('a resumed upload sends only what the server lacks', async () => {
  await uploadPartially(2);
  const sendChunk = jest.fn(store.sendChunk);

  await uploadTo(store, services, [video], { sendChunk });

  expect(sendChunk.mock.calls.map(([{ offset }]) => offset)).toEqual([
    2 * CHUNK_SIZE,
    3 * CHUNK_SIZE,
  ]);
});

test('a stale offset is corrected by the server’s answer', async () => {
  await uploadPartially(2);

  await uploadTo(store, services, [video], { uploads: [] });

  expectVideoStored();
});

test('a file that the server lost is uploaded again from the start', async () => {
  await uploadPartially(2);
  const uploads = store.getUploads();
  store.purge();

  await uploadTo(store, services, [video], { uploads });

  expectVideoStored();
});

test('the download matches after an interruption at each of 100 seeded points', async () => {
  const interruption = fc.record({
    chunkIndex: fc.nat(CHUNK_COUNT - 1),
    // A stored prefix gives every package boundary as a resume offset.
    storedPackageCount: fc.noBias(fc.nat(CHUNK_SIZE / PACKAGE_SIZE)),
    isOffsetStale: fc.boolean(),
  });
  const property = fc.asyncProperty(interruption, async (point) => {
    store.purge();
    const sendChunk: ChunkSender = async (request) => {
      if (request.offset < point.chunkIndex * CHUNK_SIZE) {
        return store.sendChunk(request);
      }
      const body = (request.body as Uint8Array).subarray(
        0,
        point.storedPackageCount * PACKAGE_SIZE,
      );
      await store.sendChunk({ ...request, body });
      throw new Error('killed');
    };
    await expect(uploadTo(store, services, [video], { sendChunk })).rejects.toThrow('killed');

    const restoredVideo = localMediaSchema.parse(JSON.parse(JSON.stringify(video)));
    await uploadTo(store, services, [restoredVideo], point.isOffsetStale ? { uploads: [] } : {});

    expectVideoStored();
  });
  await fc.assert(property, { seed: 20_270_110, numRuns: 100 });
});

test('exactly one chunk is read ahead while another is in flight', async () => {
  const createBody = jest.spyOn(services.chunkTransport, 'createBody');
  const heldCounts: number[] = [];
  const sendChunk: ChunkSender = async (request) => {
    await flushPromises();
    heldCounts.push(createBody.mock.calls.length - request.offset / CHUNK_SIZE);
    return store.sendChunk(request);
  };

  await uploadTo(store, services, [video], { sendChunk });

  expect(heldCounts).toEqual([2, 2, 2, 1]);
});

test('the read-ahead continues into the next file', async () => {
  const photo = await importBytes(services, 'photo', buildJpeg());
  const createBody = jest.spyOn(services.chunkTransport, 'createBody');

  void uploadTo(store, services, [photo], { sendChunk: () => new Promise(() => undefined) });
  await flushPromises();

  expect(createBody).toHaveBeenCalledTimes(2);
});

test('progress counts the stored bytes and the bytes in flight', async () => {
  await uploadPartially(3);
  const totalBytes = getCiphertextSize(VIDEO.length);
  const reports: UploadProgress[] = [];
  const sendChunk: ChunkSender = (request) => {
    request.onProgress(1_000);
    return store.sendChunk(request);
  };

  await uploadTo(store, services, [video], { sendChunk, onProgress: (each) => reports.push(each) });

  const expected = [3 * CHUNK_SIZE, 3 * CHUNK_SIZE + 1_000, totalBytes];
  expect(reports).toEqual(expected.map((sentBytes) => ({ sentBytes, totalBytes })));
});

test('no chunk is sent after an abort', async () => {
  const controller = new AbortController();
  const sendChunk = jest.fn((request: ChunkRequest) => {
    controller.abort();
    return store.sendChunk(request);
  });

  const upload = uploadTo(store, services, [video], { sendChunk, signal: controller.signal });

  await expect(upload).rejects.toThrow('aborted');
  expect(sendChunk).toHaveBeenCalledTimes(1);
});

test('a video whose redactions are missing is not uploaded', async () => {
  await services.files.remove(video.file.redactionsPath ?? '');

  await expect(uploadTo(store, services, [video])).rejects.toThrow('redactions');
  expect(store.getUploads()).toEqual([]);
});

test('an offset inside a package is refused, because it would reuse an IV', async () => {
  const uploads = [{ mediaId: video.id, offset: PACKAGE_SIZE + 1 }];

  await expect(uploadTo(store, services, [video], { uploads })).rejects.toThrow('package boundary');
});

test('an offset that never advances ends the upload', async () => {
  const upload = uploadTo(store, services, [video], { sendChunk: async () => 0 });

  await expect(upload).rejects.toThrow('does not advance');
});
