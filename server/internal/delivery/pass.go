package delivery

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/events"
	"yearpost.app/server/internal/platform"
)

// claimBatchSize is the number of rows that one transaction of a pass claims.
const claimBatchSize = 500

// RunPass starts every memory and every retry that is due at the clock's time, and fails the text
// messages whose report is overdue. Any number of processes may run it at once.
func (s *Service) RunPass(ctx context.Context) error {
	return errors.Join(s.startDueMemories(ctx), s.startDueRetries(ctx), s.expireReports(ctx))
}

// startDueMemories halves a batch that fails until it has found the memory at fault. That memory
// stays scheduled for the next pass, and the others go on.
func (s *Service) startDueMemories(ctx context.Context) error {
	var failures []error
	excludedIDs := []uuid.UUID{}
	for batchSize := claimBatchSize; ; {
		claimedIDs, err := s.startBatch(ctx, batchSize, excludedIDs)
		switch {
		case len(claimedIDs) == 0:
			return errors.Join(append(failures, err)...)
		case err == nil:
			batchSize = min(2*batchSize, claimBatchSize)
		case len(claimedIDs) == 1:
			excludedIDs = append(excludedIDs, claimedIDs[0])
			failures = append(failures, fmt.Errorf("start memory %s: %w", claimedIDs[0], err))
		default:
			batchSize = len(claimedIDs) / 2
		}
	}
}

// startBatch returns the ids that it claimed, also when the transaction then failed.
func (s *Service) startBatch(ctx context.Context, batchSize int, excludedIDs []uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.runBatchTransaction(ctx, func(tx platform.Transaction) error {
		claimed, err := tx.ClaimDueMemories(ctx, db.ClaimDueMemoriesParams{
			Now: s.deps.Clock.Now(), ExcludedIds: excludedIDs, RowLimit: batchSize,
		})
		if err != nil {
			return fmt.Errorf("claim due memories: %w", err)
		}
		if len(claimed) == 0 {
			return nil
		}
		notifications := make([]events.Notification, len(claimed))
		for index, memory := range claimed {
			ids = append(ids, memory.ID)
			notifications[index] = buildChangeNotification(memory.UserID, memory.ID)
		}
		if err := s.startMemories(ctx, tx, ids); err != nil {
			return err
		}
		return events.PublishAll(ctx, tx.Queries, notifications)
	})
	return ids, err
}

func (s *Service) startMemories(ctx context.Context, tx platform.Transaction, ids []uuid.UUID) error {
	if err := s.saveMemoryState(ctx, tx, ids, memoryState{status: db.MemoryStatusDelivering}); err != nil {
		return err
	}
	addressees, err := listAddressees(ctx, tx.Queries, ids)
	if err != nil {
		return err
	}
	if err := s.startDeliveries(ctx, tx, addressees, request{}); err != nil {
		return err
	}

	// A memory without any address fails now, so that its sender is told.
	isReachable := make(map[uuid.UUID]bool, len(ids))
	for _, addressee := range addressees {
		isReachable[addressee.MemoryID] = true
	}
	unreachableIDs := slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return isReachable[id] })
	if len(unreachableIDs) == 0 {
		return nil
	}
	return s.refreshMemories(ctx, tx, unreachableIDs)
}

func (s *Service) expireReports(ctx context.Context) error {
	for {
		overdue, err := s.deps.Queries.ListOverdueReports(ctx, db.ListOverdueReportsParams{
			Now: s.deps.Clock.Now(), RowLimit: claimBatchSize,
		})
		if err != nil {
			return fmt.Errorf("list overdue reports: %w", err)
		}
		if len(overdue) == 0 {
			return nil
		}
		outcomes := make([]outcome, len(overdue))
		for index, delivery := range overdue {
			outcomes[index] = outcome{delivery.ID, delivery.MemoryID, delivery.Attempts, resultFailed, reasonNotConfirmed}
		}
		if err := s.recordOutcomes(ctx, outcomes); err != nil {
			return fmt.Errorf("expire overdue reports: %w", err)
		}
	}
}
