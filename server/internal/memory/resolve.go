package memory

import (
	"context"
	"time"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/schedule"
)

const (
	// imminentPeriod exceeds the largest change of a zone's rules, which is 24 hours.
	imminentPeriod = 48 * time.Hour
	// resolveBatchSize exceeds the number of zones, so that a page never holds only one instant.
	resolveBatchSize = 10_000
)

// ResolvePendingSchedules computes each scheduled memory's instant again from its local time, so
// that 09:00 stays 09:00 after a zone changes its rules. It begins with the soonest.
func (s *Service) ResolvePendingSchedules(ctx context.Context) error {
	return s.resolveSchedulesBefore(ctx, maxDeliverAt)
}

// ResolveImminentSchedules is ResolvePendingSchedules for the memories that must be right before
// the first scheduler pass. Its duration does not depend on the number of later memories.
func (s *Service) ResolveImminentSchedules(ctx context.Context) error {
	return s.resolveSchedulesBefore(ctx, s.deps.Clock.Now().Add(imminentPeriod))
}

func (s *Service) resolveSchedulesBefore(ctx context.Context, end time.Time) error {
	page := db.ListPendingSchedulesParams{EndAt: end, RowLimit: resolveBatchSize}
	for {
		rows, err := s.deps.Queries.ListPendingSchedules(ctx, page)
		if err != nil {
			return err
		}
		for _, row := range rows {
			if err := s.resolveSchedule(ctx, row); err != nil {
				return err
			}
		}
		if len(rows) < resolveBatchSize {
			return nil
		}
		page.StartAt = rows[len(rows)-1].DeliverAt
	}
}

func (s *Service) resolveSchedule(ctx context.Context, row db.ListPendingSchedulesRow) error {
	zone, err := schedule.LoadZone(row.TimeZone)
	if err != nil {
		s.deps.Logger.ErrorContext(ctx, "time zone is unknown; deliverAt is unchanged", "deliverAt", row.DeliverAt, "error", err)
		return nil
	}
	deliverAt := schedule.ResolveInstant(row.LocalDateTime, zone)
	if deliverAt.Equal(row.DeliverAt) {
		return nil
	}
	return s.deps.Queries.MoveDeliveryInstant(ctx, db.MoveDeliveryInstantParams{
		LocalDateTime: row.LocalDateTime, TimeZone: row.TimeZone, StoredDeliverAt: row.DeliverAt, DeliverAt: deliverAt,
	})
}
