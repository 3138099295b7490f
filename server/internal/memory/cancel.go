package memory

import (
	"context"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
)

const maxKeptCount = 20

// Cancel deletes a draft, or stops a scheduled memory and refunds its credit. Without
// shouldKeepContent it also discards the content, including that of a memory kept earlier.
func (s *Service) Cancel(ctx context.Context, userID, memoryID uuid.UUID, shouldKeepContent bool) error {
	return s.changeMemory(ctx, userID, memoryID, func(c change) error {
		switch c.memory.Status {
		case db.MemoryStatusDraft:
			return c.queries.DeleteDraftMemory(ctx, memoryID)
		case db.MemoryStatusScheduled:
			if shouldKeepContent {
				if err := c.checkKeptLimit(ctx); err != nil {
					return err
				}
			}
			if err := c.unschedule(ctx); err != nil {
				return err
			}
		case db.MemoryStatusCancelled:
		default:
			return newStatusError(c.memory)
		}
		if !shouldKeepContent {
			if err := c.queries.DiscardMemoryContent(ctx, memoryID); err != nil {
				return err
			}
		}
		return c.publish(ctx)
	})
}

func (c change) checkKeptLimit(ctx context.Context) error {
	counts, err := c.queries.GetMemoryCounts(ctx, c.user.ID)
	if err == nil && counts.Kept >= maxKeptCount {
		return problem.New(api.ProblemCodeTooManyKept, "an account keeps at most %d cancelled memories", maxKeptCount)
	}
	return err
}

func (c change) unschedule(ctx context.Context) error {
	if err := credit.Refund(ctx, c.queries, c.memory.ID, c.now); err != nil {
		return err
	}
	if err := c.queries.DeleteLinksOfMemory(ctx, c.memory.ID); err != nil {
		return err
	}
	return c.queries.CancelMemory(ctx, db.CancelMemoryParams{ID: c.memory.ID, Now: c.now})
}
