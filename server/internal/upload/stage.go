// Package upload takes a media file through its life: staged, uploaded in chunks, committed, deleted.
//
// Stage, Commit and CommitStaged expect their transaction to hold the memory's lock.
package upload

import (
	"context"
	"crypto/subtle"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/problem"
)

// Stage replaces the staged files of a memory with declarations, and returns each file's stored
// offset. A file that is declared again unchanged keeps its bytes. A staged file starts again if its
// key or size has changed, or if its blob has lost bytes.
func (s *Service) Stage(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, declarations []api.MediaDeclaration, now time.Time) ([]api.Upload, error) {
	if err := validateDeclarations(declarations); err != nil {
		return nil, err
	}
	if err := s.deleteOutdatedItems(ctx, queries, memoryID, declarations); err != nil {
		return nil, err
	}
	rows := make([]db.StageMediaItemParams, len(declarations))
	for position, declaration := range declarations {
		rows[position] = newStagedRow(s.deps.Keyring, memoryID, declaration, position, now)
	}
	if err := queries.StageMediaItem(ctx, rows).Close(); err != nil {
		return nil, err
	}
	return listUploads(ctx, queries, memoryID, declarations)
}

func (s *Service) deleteOutdatedItems(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, declarations []api.MediaDeclaration) error {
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
		isReusable, err := s.isReusable(ctx, item, *declaration)
		if err != nil {
			return err
		}
		if isReusable {
			keptIDs = append(keptIDs, item.ID)
		} else if !item.IsStaged {
			return problem.New(api.ProblemCodeMediaConflict, "media %s is committed with another key, size or type", item.ID)
		}
	}
	return queries.DeleteStagedMediaItemsExcept(ctx, db.DeleteStagedMediaItemsExceptParams{MemoryID: memoryID, KeptIds: keptIDs})
}

// isReusable reports whether the stored bytes of item are a prefix of the declared file.
func (s *Service) isReusable(ctx context.Context, item db.MediaItem, declaration api.MediaDeclaration) (bool, error) {
	key, err := s.deps.Keyring.Unwrap(item.KeyID, item.EncKeyWrapped)
	if err != nil {
		return false, err
	}
	isUnchanged := subtle.ConstantTimeCompare(key, declaration.Key) == 1 &&
		item.Bytes == declaration.Bytes && item.Type == db.MediaType(declaration.Type)
	if !isUnchanged || !item.IsStaged || item.StoredBytes == 0 {
		return isUnchanged, nil
	}
	// After a restore from backup, a row can be ahead of its blob.
	ciphertext, err := s.deps.Blobs.Open(ctx, item.StorageKey)
	if errors.Is(err, blob.ErrNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	defer ciphertext.Close()
	size, err := ciphertext.Seek(0, io.SeekEnd)
	return size >= item.StoredBytes, err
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
