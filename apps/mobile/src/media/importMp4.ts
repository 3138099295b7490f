import type { PickedFile } from '../services/mediaPicker';
import type { RecordedFile } from '../services/recorder';
import type { ByteSource } from './bytes';
import { importThumbnail } from './importPhoto';
import type { ImportSession } from './importSession';
import type { LocalFile, LocalMedia } from './localMedia';
import { MediaError } from './mediaError';
import { inspectMp4 } from './mp4/inspectMp4';
import type { Redaction } from './mp4/redactions';

export const MAX_VIDEO_BYTES = 500_000_000;

export async function importVideo(
  session: ImportSession,
  { uri, thumbnailUri }: PickedFile,
): Promise<LocalMedia> {
  // AVPlayer needs a video extension, and reads both formats under either one.
  const source = await session.moveTemporary(uri, 'mp4');
  if (source.size > MAX_VIDEO_BYTES) {
    throw new MediaError(
      `the video has ${source.size} bytes, more than ${MAX_VIDEO_BYTES}`,
      'too_large',
    );
  }
  const { redactions, isQuickTime, durationSec, displaySize } = await inspectMp4(source, 'video');
  return {
    id: session.createId(),
    type: 'video',
    contentType: isQuickTime ? 'video/quicktime' : 'video/mp4',
    file: await storeRedactions(session, source, redactions),
    // A video is complete without a thumbnail.
    thumbnail: thumbnailUri
      ? await importThumbnail(session, thumbnailUri).catch(() => undefined)
      : undefined,
    durationSec,
    ...displaySize,
  };
}

export async function importRecording(
  session: ImportSession,
  { uri, contentType }: RecordedFile,
): Promise<LocalMedia> {
  const properties = { id: session.createId(), type: 'voice', contentType } as const;
  if (contentType === 'audio/webm') {
    // Only MediaRecorder writes WebM, and it has no access to the location.
    const { path, size } = await session.moveTemporary(uri, 'webm');
    return { ...properties, file: session.createLocalFile(path, size) };
  }
  const source = await session.moveTemporary(uri, 'm4a');
  const { redactions } = await inspectMp4(source, 'audio');
  return { ...properties, file: await storeRedactions(session, source, redactions) };
}

/**
 * The redactions are stored, not computed again at upload. Otherwise an app update with other rules
 * would resume an upload with a different plaintext under the same key and nonce.
 */
async function storeRedactions(
  session: ImportSession,
  source: ByteSource & { path: string },
  redactions: Redaction[],
): Promise<LocalFile> {
  const { cipher, files } = session.services;
  const redactionsPath = session.createPath('json');
  await files.write(redactionsPath, cipher.encodeUtf8(JSON.stringify(redactions)));
  return { ...session.createLocalFile(source.path, source.size), redactionsPath };
}
