import { z } from 'zod';

import type { components } from '../api/schema';
import type { FileStore } from '../services/files';

type MediaDeclaration = components['schemas']['MediaDeclaration'];

/** A file that never changes after its import, with the key and nonce (base64) of its upload. */
const localFileSchema = z.object({
  path: z.string(),
  bytes: z.number(),
  key: z.string(),
  nonce: z.string(),
  /** The JSON file that lists the ranges to overwrite before encryption. */
  redactionsPath: z.string().optional(),
});

/** A photo, recording or video of a draft. It holds keys, so it is stored only through the vault. */
export const localMediaSchema = z.object({
  id: z.string(),
  type: z.enum(['photo', 'voice', 'video']),
  contentType: z.enum(['image/jpeg', 'audio/mp4', 'audio/webm', 'video/mp4', 'video/quicktime']),
  file: localFileSchema,
  thumbnail: z.object({ id: z.string(), file: localFileSchema }).optional(),
  durationSec: z.number().optional(),
  width: z.number().optional(),
  height: z.number().optional(),
  waveform: z.array(z.number()).optional(),
});

export type LocalFile = z.infer<typeof localFileSchema>;
export type LocalMedia = z.infer<typeof localMediaSchema>;

export interface IdentifiedFile {
  id: string;
  file: LocalFile;
}

/** Returns the item's own file and its thumbnail. */
export function listFiles({ id, file, thumbnail }: LocalMedia): IdentifiedFile[] {
  return thumbnail ? [{ id, file }, thumbnail] : [{ id, file }];
}

/** Returns every path that the item occupies. */
function listPaths(media: LocalMedia): string[] {
  return listFiles(media).flatMap(({ file: { path, redactionsPath } }) =>
    redactionsPath ? [path, redactionsPath] : [path],
  );
}

export function toDeclarations(media: LocalMedia[]): MediaDeclaration[] {
  return media.flatMap(({ file, thumbnail, ...properties }) => {
    const declarations: MediaDeclaration[] = [{ ...properties, bytes: file.bytes, key: file.key }];
    if (thumbnail) {
      declarations.push({
        id: thumbnail.id,
        type: 'thumbnail',
        contentType: 'image/jpeg',
        bytes: thumbnail.file.bytes,
        key: thumbnail.file.key,
        thumbnailOf: properties.id,
      });
    }
    return declarations;
  });
}

export async function removeMedia(files: FileStore, media: LocalMedia): Promise<void> {
  await Promise.all(listPaths(media).map((path) => files.remove(path)));
}

/** Returns the items that cannot be uploaded, because one of their files is gone. */
export async function findMissingMedia(
  files: FileStore,
  media: LocalMedia[],
): Promise<LocalMedia[]> {
  const sizes = await Promise.all(
    media.map((item) => Promise.all(listPaths(item).map((path) => files.getSize(path)))),
  );
  return media.filter((_, index) => sizes[index]?.includes(null));
}
