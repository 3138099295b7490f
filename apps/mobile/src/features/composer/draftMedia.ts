import type { LocalMedia } from '../../media';
import type { DraftMedia } from '../drafts/draft';
import type { DraftStore } from '../drafts/draftStore';

/** Appends `media` and saves at once, because the record holds the file's only key. */
export function appendMedia(store: DraftStore, draftId: string, media: LocalMedia): Promise<void> {
  store.update(draftId, (draft) => ({ media: [...draft.media, media] }));
  return store.flush();
}

export function insertAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Returns `media` with `moved` at the index of `target`. */
export function moveMedia(
  media: DraftMedia[],
  moved: DraftMedia,
  target: DraftMedia,
): DraftMedia[] {
  const others = media.filter(({ id }) => id !== moved.id);
  return insertAt(
    others,
    media.findIndex(({ id }) => id === target.id),
    moved,
  );
}
