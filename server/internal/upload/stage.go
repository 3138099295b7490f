// Package upload takes a media file through its life: staged, uploaded in chunks, committed, deleted.
//
// Stage, Commit and CommitStaged expect their transaction to hold the memory's lock.
package upload

import (
	"context"
	"crypto/subtle"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/problem"
)

// Stage replaces the staged files of a memory with declarations, and returns each file's stored
// offset. A file that is declared again unchanged keeps its bytes; a staged file whose key or size
// has changed starts again.
func Stage(ctx context.Context, queries *db.Queries, keyring *encryption.Keyring, memoryID uuid.UUID, declarations []api.MediaDeclaration, now time.Time) ([]api.Upload, error) {
	if err := validateDeclarations(declarations); err != nil {
		return nil, err
	}
	if err := deleteOutdatedItems(ctx, queries, keyring, memoryID, declarations); err != nil {
		return nil, err
	}
	rows := make([]db.StageMediaItemParams, len(declarations))
	for position, declaration := range declarations {
		rows[position] = newStagedRow(keyring, memoryID, declaration, position, now)
	}
	if err := queries.StageMediaItem(ctx, rows).Close(); err != nil {
		return nil, err
	}
	return listUploads(ctx, queries, memoryID, declarations)
}

func deleteOutdatedItems(ctx context.Context, queries *db.Queries, keyring *encryption.Keyring, memoryID uuid.UUID, declarations []api.MediaDeclaration) error {
	items, err := queries.ListMediaItems(ctx, memoryID)
	if err != nil || len(items) == 0 {
		return err
	}
	keptIDs := []uuid.UUID{}
	for _, item := range items {
		declaration := findDeclaration(declarations, item.ID)
		if declaration == nil {
			continue
		}
		key, err := keyring.Unwrap(item.KeyID, item.EncKeyWrapped)
		if err != nil {
			return err
		}
		isUnchanged := subtle.ConstantTimeCompare(key, declaration.Key) == 1 &&
			item.Bytes == declaration.Bytes && item.Type == db.MediaType(declaration.Type)
		if isUnchanged {
			keptIDs = append(keptIDs, item.ID)
		} else if !item.IsStaged {
			return problem.New(api.ProblemCodeMediaConflict, "media %s is committed with another key, size or type", item.ID)
		}
	}
	return queries.DeleteStagedMediaItemsExcept(ctx, db.DeleteStagedMediaItemsExceptParams{MemoryID: memoryID, KeptIds: keptIDs})
}

func newStagedRow(keyring *encryption.Keyring, memoryID uuid.UUID, declaration api.MediaDeclaration, position int, now time.Time) db.StageMediaItemParams {
	row := db.StageMediaItemParams{
		ID:          declaration.ID,
		MemoryID:    memoryID,
		Type:        db.MediaType(declaration.Type),
		ContentType: string(declaration.ContentType),
		Bytes:       declaration.Bytes,
		Position:    position,
		ThumbnailOf: declaration.ThumbnailOf,
		DurationSec: declaration.DurationSec,
		Width:       declaration.Width,
		Height:      declaration.Height,
		StorageKey:  uuid.NewString(),
		Now:         now,
	}
	row.KeyID, row.EncKeyWrapped = keyring.Wrap(declaration.Key)
	if declaration.Waveform != nil {
		row.Waveform = *declaration.Waveform
	}
	return row
}

func listUploads(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, declarations []api.MediaDeclaration) ([]api.Upload, error) {
	items, err := queries.ListMediaItems(ctx, memoryID)
	if err != nil {
		return nil, err
	}
	itemsByID := indexByID(items)
	uploads := make([]api.Upload, len(declarations))
	for index, declaration := range declarations {
		item, exists := itemsByID[declaration.ID]
		if !exists {
			return nil, problem.New(api.ProblemCodeMediaConflict, "media id %s belongs to another memory", declaration.ID)
		}
		uploads[index] = api.Upload{MediaID: item.ID, Offset: item.StoredBytes}
	}
	return uploads, nil
}

func indexByID(items []db.MediaItem) map[uuid.UUID]db.MediaItem {
	itemsByID := make(map[uuid.UUID]db.MediaItem, len(items))
	for _, item := range items {
		itemsByID[item.ID] = item
	}
	return itemsByID
}

// IndexThumbnails returns the thumbnails among items by the id of their owner. Of two for one
// owner, the later in items is returned.
func IndexThumbnails(items []db.MediaItem) map[uuid.UUID]db.MediaItem {
	thumbnails := map[uuid.UUID]db.MediaItem{}
	for _, item := range items {
		if item.ThumbnailOf != nil {
			thumbnails[*item.ThumbnailOf] = item
		}
	}
	return thumbnails
}
