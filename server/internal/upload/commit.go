package upload

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/problem"
)

// Commit makes mediaIDs, with their thumbnails, the files of a memory and deletes every other.
func Commit(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, mediaIDs []uuid.UUID) error {
	items, err := queries.ListMediaItems(ctx, memoryID)
	if err != nil {
		return err
	}
	// Staged items are listed last, so a new thumbnail replaces a committed one.
	itemsByID, thumbnails := indexByID(items), IndexThumbnails(items)
	var selected []db.MediaItem
	for index, id := range mediaIDs {
		item, exists := itemsByID[id]
		field := fmt.Sprintf("content.mediaIds.%d", index)
		switch {
		case !exists:
			return problem.New(api.ProblemCodeUploadIncomplete, "media %s is not staged", id)
		case item.Type == db.MediaTypeThumbnail:
			return problem.ForField(field, problem.ErrInvalid)
		case slices.Contains(mediaIDs[:index], id):
			return problem.ForField(field, problem.ErrDuplicate)
		}
		selected = append(selected, item)
		if thumbnail, hasThumbnail := thumbnails[id]; hasThumbnail {
			selected = append(selected, thumbnail)
		}
	}
	return commitItems(ctx, queries, memoryID, selected)
}

// CommitStaged commits every file of a draft, in the declared order.
func CommitStaged(ctx context.Context, queries *db.Queries, memoryID uuid.UUID) error {
	items, err := queries.ListMediaItems(ctx, memoryID)
	if err != nil || len(items) == 0 {
		return err
	}
	return commitItems(ctx, queries, memoryID, items)
}

func commitItems(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, items []db.MediaItem) error {
	var totals mediaTotals
	ids := make([]uuid.UUID, len(items))
	for index, item := range items {
		if size := encryption.GetCiphertextSize(item.Bytes); item.IsStaged && item.StoredBytes != size {
			return problem.New(api.ProblemCodeUploadIncomplete, "media %s has %d of %d bytes", item.ID, item.StoredBytes, size)
		}
		totals.add(item.Type, item.DurationSec)
		ids[index] = item.ID
	}
	if err := totals.checkLimits(); err != nil {
		return err
	}
	return queries.CommitMediaItems(ctx, db.CommitMediaItemsParams{MemoryID: memoryID, Ids: ids})
}
