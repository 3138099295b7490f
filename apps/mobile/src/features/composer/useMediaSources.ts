import { useEffect, useState } from 'react';

import { useMemory } from '../../api/memories';
import { findMissingMedia } from '../../media';
import { useServices } from '../../services';
import { isEditDraft, isLocalMedia, type DraftMedia } from '../drafts/draft';
import { useDraftEntry, useDraftField } from '../drafts/useDraftStore';

/** A URI is undefined while it resolves, and for a remote file while the server is unreachable. */
export interface MediaSource {
  media: DraftMedia;
  uri: string | undefined;
  thumbnailUri: string | undefined;
  /** The item's file is no longer on the device. */
  isMissing: boolean;
}

/** Returns the draft's media with the URIs that display them. */
export function useMediaSources(draftId: string): MediaSource[] {
  const { files } = useServices();
  const draftMedia = useDraftField(draftId, 'media');
  const editedId = useDraftEntry(draftId, ({ draft }) =>
    isEditDraft(draft) ? draft.memoryId : undefined,
  );
  const { data: memory } = useMemory(editedId);
  const [urisByPath, setUrisByPath] = useState<ReadonlyMap<string, string | undefined>>(new Map());
  const [missingIds, setMissingIds] = useState<string[]>([]);

  useEffect(() => {
    let isCurrent = true;
    const localMedia = (draftMedia ?? []).filter(isLocalMedia);
    const paths = localMedia.flatMap(({ file, thumbnail }) =>
      thumbnail ? [file.path, thumbnail.file.path] : file.path,
    );
    Promise.all(
      paths.map(async (path) => [path, await files.getUri(path).catch(() => undefined)] as const),
    ).then((entries) => isCurrent && setUrisByPath(new Map(entries)));
    findMissingMedia(files, localMedia).then(
      (missingMedia) => isCurrent && setMissingIds(missingMedia.map(({ id }) => id)),
      // The submission checks the files again, and reports a failure.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [draftMedia, files]);

  return (draftMedia ?? []).map((media) => {
    if (isLocalMedia(media)) {
      const thumbnailUri = media.thumbnail && urisByPath.get(media.thumbnail.file.path);
      return {
        media,
        uri: urisByPath.get(media.file.path),
        thumbnailUri,
        isMissing: missingIds.includes(media.id),
      };
    }
    const item = memory?.media.find(({ id }) => id === media.id);
    return { media, uri: item?.url, thumbnailUri: item?.thumbnailUrl, isMissing: false };
  });
}
