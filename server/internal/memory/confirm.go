package memory

import (
	"context"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/schedule"
	"yearpost.app/server/internal/upload"
)

// Confirm consumes a credit and schedules a draft, or with Reopen a kept memory. A memory that is
// already confirmed is returned unchanged.
func (s *Service) Confirm(ctx context.Context, userID, memoryID uuid.UUID, request api.ConfirmMemoryJSONRequestBody) (api.Memory, error) {
	slot, err := schedule.ParseSlot(request.LocalDateTime, request.TimeZone)
	if err != nil {
		return api.Memory{}, err
	}
	shouldReopen := request.Reopen != nil && *request.Reopen
	err = s.changeMemory(ctx, userID, memoryID, func(c change) error {
		switch {
		case c.memory.Status == db.MemoryStatusDraft, shouldReopen && isKept(c.memory):
			if err := c.checkRevision(ctx, request.Revision, nil); err != nil {
				return err
			}
			return s.scheduleMemory(ctx, c, slot)
		case c.memory.Status == db.MemoryStatusCancelled:
			return newStatusError(c.memory)
		default:
			return nil
		}
	})
	if err != nil {
		return api.Memory{}, err
	}
	return s.Get(ctx, userID, memoryID)
}

func (s *Service) scheduleMemory(ctx context.Context, c change, slot schedule.Slot) error {
	if err := c.checkParties(ctx, c.memory.LovedOneID); err != nil {
		return err
	}
	dateRange, err := slot.GetRange(c.now)
	if err != nil {
		return err
	}
	if c.memory.Status == db.MemoryStatusDraft {
		if err := upload.CommitStaged(ctx, c.queries, c.memory.ID); err != nil {
			return err
		}
	}
	creditKind, err := credit.Consume(ctx, c.queries, c.memory, dateRange, c.now)
	if err != nil {
		return err
	}
	if err := c.saveSchedule(ctx, slot, creditKind, c.now); err != nil {
		return err
	}
	if err := link.Insert(ctx, c.queries, link.NewRecipientLink(s.deps.Keyring, c.memory.ID, c.now)); err != nil {
		return err
	}
	return c.publish(ctx)
}

func (c change) saveSchedule(ctx context.Context, slot schedule.Slot, creditKind db.CreditKind, writtenAt time.Time) error {
	return c.queries.ScheduleMemory(ctx, db.ScheduleMemoryParams{
		ID:            c.memory.ID,
		LocalDateTime: &slot.Local,
		TimeZone:      new(slot.Zone.String()),
		DeliverAt:     &slot.DeliverAt,
		CreditKind:    &creditKind,
		WrittenAt:     &writtenAt,
		Now:           c.now,
	})
}
