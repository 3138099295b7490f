package upload

import (
	"context"
	"errors"
	"fmt"

	"yearpost.app/server/internal/db"
)

const deletionBatchSize = 500

// DeleteQueuedBlobs deletes the blobs of deleted media rows. A key leaves the queue only after its
// blob is gone, so an interrupted or failed deletion is repeated by the next call.
func (s *Service) DeleteQueuedBlobs(ctx context.Context) error {
	var lastFailure error
	page := db.ListBlobDeletionsParams{RowLimit: deletionBatchSize}
	for {
		keys, err := s.deps.Queries.ListBlobDeletions(ctx, page)
		if err != nil || len(keys) == 0 {
			return errors.Join(err, lastFailure)
		}
		var deletedKeys []string
		for _, key := range keys {
			if err := s.deps.Blobs.Delete(ctx, key); err != nil {
				lastFailure = fmt.Errorf("delete blob %s: %w", key, err)
				continue
			}
			deletedKeys = append(deletedKeys, key)
		}
		if err := s.deps.Queries.DeleteBlobDeletions(ctx, deletedKeys); err != nil {
			return err
		}
		page.AfterKey = keys[len(keys)-1]
	}
}
