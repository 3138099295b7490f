package memory

import (
	"context"
	"time"
)

const idleTimeout = 7 * 24 * time.Hour

// PurgeIdle deletes the drafts and the staged files that have had no activity for 7 days.
func (s *Service) PurgeIdle(ctx context.Context) error {
	idleSince := s.deps.Clock.Now().Add(-idleTimeout)
	if err := s.deps.Queries.DeleteIdleDraftMemories(ctx, idleSince); err != nil {
		return err
	}
	return s.deps.Queries.DeleteIdleStagedMediaItems(ctx, idleSince)
}
