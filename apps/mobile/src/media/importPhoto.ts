import type { JpegOptions } from '../services/imageEncoder';
import type { ImportSession } from './importSession';
import { stripJpegMetadata } from './jpeg/stripJpegMetadata';
import type { IdentifiedFile, LocalMedia } from './localMedia';

const PHOTO_OPTIONS: JpegOptions = { maxSize: 3000, quality: 88 };
const THUMBNAIL_OPTIONS: JpegOptions = { maxSize: 640, quality: 80 };

export async function importPhoto(session: ImportSession, uri: string): Promise<LocalMedia> {
  const photo = await storeCleanJpeg(session, uri, PHOTO_OPTIONS);
  // The stored photo decodes faster than the original.
  const storedUri = await session.services.files.getUri(photo.file.path);
  const thumbnail = await importThumbnail(session, storedUri);
  return { ...photo, type: 'photo', contentType: 'image/jpeg', thumbnail };
}

export async function importThumbnail(
  session: ImportSession,
  uri: string,
): Promise<IdentifiedFile> {
  const { id, file } = await storeCleanJpeg(session, uri, THUMBNAIL_OPTIONS);
  return { id, file };
}

/** The encoder's output is stripped too, because a native encoder may copy metadata. */
async function storeCleanJpeg(
  session: ImportSession,
  uri: string,
  options: JpegOptions,
): Promise<IdentifiedFile & { width: number; height: number }> {
  const { files, imageEncoder } = session.services;
  const encodedUri = await imageEncoder.encodeJpeg(uri, options);
  const encoded = await session
    .moveTemporary(encodedUri, 'jpg')
    .finally(() => files.removeTemporary(encodedUri));
  const { bytes, width, height } = stripJpegMetadata(await encoded.read(0, encoded.size));
  await files.write(encoded.path, bytes);
  const file = session.createLocalFile(encoded.path, bytes.length);
  return { id: session.createId(), file, width, height };
}
