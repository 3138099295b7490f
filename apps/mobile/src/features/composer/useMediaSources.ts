import { useEffect, useState } from 'react';

import { useMemory } from '../../api/memories';
import { useServices } from '../../services';
import { isEditDraft, isLocalMedia, type DraftMedia } from '../drafts/draft';
import { useDraftEntry, useDraftField } from '../drafts/useDraftStore';

/** A URI is undefined while it resolves, and for a remote file while the server is unreachable. */
export interface MediaSource {
  media: DraftMedia;
  uri: string | undefined;
  thumbnailUri: string | undefined;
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

  useEffect(() => {
    let isCurrent = true;
    const paths = (draftMedia ?? [])
      .filter(isLocalMedia)
      .flatMap(({ file, thumbnail }) => (thumbnail ? [file.path, thumbnail.file.path] : file.path));
    Promise.all(
      paths.map(async (path) => [path, await files.getUri(path).catch(() => undefined)] as const),
    ).then((entries) => isCurrent && setUrisByPath(new Map(entries)));
    return () => {
      isCurrent = false;
    };
  }, [draftMedia, files]);

  return (draftMedia ?? []).map((media) => {
    if (isLocalMedia(media)) {
      const thumbnailUri = media.thumbnail && urisByPath.get(media.thumbnail.file.path);
      return { media, uri: urisByPath.get(media.file.path), thumbnailUri };
    }
    const item = memory?.media.find(({ id }) => id === media.id);
    return { media, uri: item?.url, thumbnailUri: item?.thumbnailUrl };
  });
}
