import type { PickedFile } from '../services/mediaPicker';
import { importVideo } from './importMp4';
import { importPhoto } from './importPhoto';
import { ImportSession, type ImportServices } from './importSession';
import type { LocalMedia } from './localMedia';
import { getImportFailure, type ImportFailure } from './mediaError';

export interface ImportRequest {
  kind: 'photo' | 'video';
  files: PickedFile[];
  /** The draft's directory. */
  directory: string;
  /** How many more items fit. A refused file does not count. */
  limit: number;
  onImported(media: LocalMedia): void | Promise<void>;
}

export interface ImportOutcome {
  overLimitCount: number;
  /** One entry for each refused file. */
  failures: ImportFailure[];
}

/** Imports files one at a time, to bound memory use, and deletes the picker's temporary copies. */
export async function importPicked(
  services: ImportServices,
  { kind, files, directory, limit, onImported }: ImportRequest,
): Promise<ImportOutcome> {
  const outcome: ImportOutcome = { overLimitCount: 0, failures: [] };
  let importedCount = 0;
  for (const file of files) {
    try {
      if (importedCount >= limit) {
        outcome.overLimitCount += 1;
        continue;
      }
      const media = await ImportSession.run(services, directory, (session) =>
        kind === 'photo' ? importPhoto(session, file.uri) : importVideo(session, file),
      );
      await onImported(media);
      importedCount += 1;
    } catch (error) {
      outcome.failures.push(getImportFailure(error));
    } finally {
      const uris = file.thumbnailUri ? [file.uri, file.thumbnailUri] : [file.uri];
      await Promise.allSettled(uris.map((uri) => services.files.removeTemporary(uri)));
    }
  }
  return outcome;
}
