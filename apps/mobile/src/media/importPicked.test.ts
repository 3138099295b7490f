import { containsBytes, joinParts, LOCATION } from '../../test/media/bytes';
import { buildJpeg, buildJpegWithLocation } from '../../test/media/jpeg';
import { buildBox, buildMp4 } from '../../test/media/mp4';
import { ChunkStore, DRAFT_DIRECTORY, importBytes, uploadTo } from '../../test/media/upload';
import { createMemoryServices, type MemoryServices } from '../../test/services';
import { importPicked, toDeclarations, type LocalMedia } from '.';
import { MAX_VIDEO_BYTES } from './importMp4';
import { findMissingMedia, listFiles, localMediaSchema, removeMedia } from './localMedia';

const HEIC = joinParts([0, 0, 0, 24], 'ftypheic', LOCATION);

let services: MemoryServices;

beforeEach(() => {
  services = createMemoryServices();
});

async function importAll(kind: 'photo' | 'video', contents: Uint8Array[], limit = 20) {
  const imported: LocalMedia[] = [];
  const outcome = await importPicked(services, {
    kind,
    files: contents.map((bytes) => ({ uri: services.files.addTemporary(bytes) })),
    directory: DRAFT_DIRECTORY,
    limit,
    onImported: (media) => void imported.push(media),
  });
  return { ...outcome, importedCount: imported.length };
}

async function uploadAndDownload(media: LocalMedia): Promise<Uint8Array[]> {
  const store = new ChunkStore();
  await uploadTo(store, services, [media]);
  return listFiles(media).map((file) => store.download(file));
}

describe('photos', () => {
  test('the photo and its thumbnail have no location, even if the encoder keeps it', async () => {
    const photo = await importBytes(services, 'photo', buildJpegWithLocation());

    expect(await uploadAndDownload(photo)).toEqual([buildJpeg(), buildJpeg()]);
  });

  test('HEIC bytes in a file named .jpg are uploaded as the encoder’s JPEG', async () => {
    services.imageEncoder.encodeJpeg = async () => services.files.addTemporary(buildJpeg());

    const photo = await importBytes(services, 'photo', HEIC);

    expect(await uploadAndDownload(photo)).toEqual([buildJpeg(), buildJpeg()]);
  });

  test('are bounded to 3,000 pixels at quality 88, and thumbnails to 640', async () => {
    const encodeJpeg = jest.spyOn(services.imageEncoder, 'encodeJpeg');

    await importBytes(services, 'photo', buildJpeg());

    expect(encodeJpeg.mock.calls.map(([, options]) => options)).toMatchObject([
      { maxSize: 3000, quality: 88 },
      { maxSize: 640 },
    ]);
  });

  test('the original is not a fallback when the encoder fails', async () => {
    jest.spyOn(services.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('cannot decode'));

    const actual = await importAll('photo', [buildJpeg()]);

    expect(actual).toMatchObject({ importedCount: 0, failures: ['unsupported'] });
  });

  test('a photo that cannot be cleaned is refused, and the others are added', async () => {
    const actual = await importAll('photo', [buildJpeg(), HEIC, buildJpeg()], 2);

    expect(actual).toEqual({ importedCount: 2, failures: ['unsupported'], overLimitCount: 0 });
  });

  test('a pick that overshoots keeps what fits', async () => {
    const actual = await importAll('photo', [buildJpeg(), buildJpeg(), buildJpeg()], 1);

    expect(actual).toEqual({ importedCount: 1, failures: [], overLimitCount: 2 });
  });

  test('a full device is reported', async () => {
    services.files.isFull = true;

    expect((await importAll('photo', [buildJpeg()])).failures).toEqual(['storage_full']);
  });
});

describe('videos', () => {
  test('the upload has no location and the original size', async () => {
    const original = buildMp4({ insert: { moov: buildBox('udta', LOCATION), mdat: LOCATION } });

    const [actual = original] = await uploadAndDownload(
      await importBytes(services, 'video', original),
    );

    expect(containsBytes(actual, LOCATION)).toBe(false);
    expect(actual).toHaveLength(original.length);
  });

  test('the type, duration and size come from the bytes', async () => {
    const actual = await importBytes(services, 'video', buildMp4({ brand: 'qt  ' }));

    expect(actual).toMatchObject({
      contentType: 'video/quicktime',
      durationSec: 3,
      width: 1920,
      height: 1080,
    });
  });

  test.each([
    [MAX_VIDEO_BYTES, []],
    [MAX_VIDEO_BYTES + 1, ['too_large']],
  ])('a video of %i bytes has the failures %j', async (size, expected) => {
    jest.spyOn(services.files, 'getSize').mockResolvedValue(size);
    const paddingToTheEnd = joinParts([0, 0, 0, 0], 'free', new Uint8Array(8));

    const actual = await importAll('video', [
      buildMp4({ insert: { afterMovie: paddingToTheEnd } }),
    ]);

    expect(actual.failures).toEqual(expected);
  });
});

describe('files', () => {
  test.each(['photo', 'video'] as const)('a refused %s leaves no stored file', async (kind) => {
    await importAll(kind, [HEIC]);

    expect([...services.files.stored.keys()]).toEqual([]);
  });

  test('the temporary copies of added, refused and surplus picks are deleted', async () => {
    await importAll('photo', [HEIC, buildJpeg(), buildJpeg()], 1);

    expect([...services.files.temporary.keys()]).toEqual([]);
  });

  test('the original file name is not kept', async () => {
    const photo = await importBytes(services, 'photo', buildJpeg());

    expect(JSON.stringify(photo)).not.toContain('Our house');
  });

  test('every file has its own key and nonce', async () => {
    const photos = [
      await importBytes(services, 'photo', buildJpeg()),
      await importBytes(services, 'photo', buildJpeg()),
    ];

    const secrets = photos.flatMap(listFiles).flatMap(({ file }) => [file.key, file.nonce]);

    expect(new Set(secrets).size).toBe(8);
  });

  test('a stored draft’s media load after the container path changes', async () => {
    const json = JSON.stringify(await importBytes(services, 'photo', buildJpeg()));

    services.files.rootUri = 'file:///updated-container/';

    const uri = await services.files.getUri(localMediaSchema.parse(JSON.parse(json)).file.path);
    expect(services.files.readUri(uri)).toEqual(buildJpeg());
  });

  test.each([
    ['photo', buildJpeg()],
    ['video', buildMp4()],
  ] as const)('removing a %s deletes all of its files', async (kind, bytes) => {
    await removeMedia(services.files, await importBytes(services, kind, bytes));

    expect([...services.files.stored.keys()]).toEqual([]);
  });

  test('an item whose file is gone is reported as missing', async () => {
    const photo = await importBytes(services, 'photo', buildJpeg());
    const video = await importBytes(services, 'video', buildMp4());

    await services.files.remove(video.file.path);

    expect(await findMissingMedia(services.files, [photo, video])).toEqual([video]);
  });

  test('a photo is declared with its thumbnail, and without paths or nonces', async () => {
    const photo = await importBytes(services, 'photo', buildJpeg());
    const common = { contentType: 'image/jpeg', bytes: buildJpeg().length };

    expect(toDeclarations([photo])).toEqual([
      { ...common, id: photo.id, type: 'photo', key: photo.file.key, width: 16, height: 8 },
      {
        ...common,
        id: photo.thumbnail?.id,
        type: 'thumbnail',
        key: photo.thumbnail?.file.key,
        thumbnailOf: photo.id,
      },
    ]);
  });
});
