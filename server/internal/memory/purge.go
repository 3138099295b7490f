package memory

import (
	"context"
	"time"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/schedule"
)

const (
	idleTimeout      = 7 * 24 * time.Hour
	resolveBatchSize = 10_000
)

// PurgeIdle deletes the drafts and the staged files that have had no activity for 7 days.
func (s *Service) PurgeIdle(ctx context.Context) error {
	idleSince := s.deps.Clock.Now().Add(-idleTimeout)
	if err := s.deps.Queries.DeleteIdleDraftMemories(ctx, idleSince); err != nil {
		return err
	}
	return s.deps.Queries.DeleteIdleStagedMediaItems(ctx, idleSince)
}

// ResolvePendingSchedules computes each scheduled memory's instant again from its local time, so
// that 09:00 stays 09:00 after a zone changes its rules.
func (s *Service) ResolvePendingSchedules(ctx context.Context) error {
	page := db.ListPendingSchedulesParams{RowLimit: resolveBatchSize}
	for {
		rows, err := s.deps.Queries.ListPendingSchedules(ctx, page)
		if err != nil || len(rows) == 0 {
			return err
		}
		for _, row := range rows {
			if err := s.resolveSchedule(ctx, row); err != nil {
				return err
			}
		}
		page.AfterID = rows[len(rows)-1].ID
	}
}

func (s *Service) resolveSchedule(ctx context.Context, row db.ListPendingSchedulesRow) error {
	zone, err := schedule.LoadZone(row.TimeZone)
	if err != nil {
		s.deps.Logger.Error("time zone is unknown; deliver_at is unchanged", "memory_id", row.ID, "error", err)
		return nil
	}
	deliverAt := schedule.ResolveInstant(row.LocalDateTime, zone)
	if deliverAt.Equal(row.DeliverAt) {
		return nil
	}
	return s.deps.Queries.MoveDeliveryInstant(ctx, db.MoveDeliveryInstantParams{
		ID: row.ID, LocalDateTime: row.LocalDateTime, TimeZone: row.TimeZone, DeliverAt: deliverAt,
	})
}
