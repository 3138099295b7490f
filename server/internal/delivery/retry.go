package delivery

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
)

// startDueRetries begins the retries that are due, at the addresses that are current.
func (s *Service) startDueRetries(ctx context.Context) error {
	now := s.deps.Clock.Now()
	return errors.Join(s.redirectDueRetries(ctx, now), s.claimDueRetries(ctx, now))
}

// redirectDueRetries calls redirectMemory for each due retry to an address that the sender has removed.
func (s *Service) redirectDueRetries(ctx context.Context, now time.Time) error {
	due, err := s.deps.Queries.ListDueRetryAddresses(ctx, now)
	if err != nil {
		return fmt.Errorf("list due retries: %w", err)
	}
	var failures []error
	for batch := range slices.Chunk(due, claimBatchSize) {
		memoryIDs, err := s.listOutdatedMemoryIDs(ctx, batch)
		failures = append(failures, err)
		for _, memoryID := range memoryIDs {
			err := s.deps.RunTransaction(ctx, func(tx platform.Transaction) error { return s.redirectMemory(ctx, tx, memoryID) })
			if err != nil {
				failures = append(failures, fmt.Errorf("redirect memory %s: %w", memoryID, err))
			}
		}
	}
	return errors.Join(failures...)
}

// listOutdatedMemoryIDs returns the memories of the retries whose address is no longer current.
func (s *Service) listOutdatedMemoryIDs(ctx context.Context, retries []db.ListDueRetryAddressesRow) ([]uuid.UUID, error) {
	memoryIDs := make([]uuid.UUID, len(retries))
	for index, retry := range retries {
		memoryIDs[index] = retry.MemoryID
	}
	addressees, err := listAddressees(ctx, newBatchQueries(s.deps.Pool), memoryIDs)
	if err != nil {
		return nil, err
	}
	addresseesByMemory := map[uuid.UUID][]addressee{}
	for _, addressee := range addressees {
		addresseesByMemory[addressee.MemoryID] = append(addresseesByMemory[addressee.MemoryID], addressee)
	}
	var outdatedIDs []uuid.UUID
	for _, retry := range retries {
		if !slices.Contains(listAddresses(addresseesByMemory[retry.MemoryID]), retry.Address) {
			outdatedIDs = append(outdatedIDs, retry.MemoryID)
		}
	}
	return outdatedIDs, nil
}

// redirectMemory ends a memory's retries to former addresses, and starts a delivery to each new one.
// Repeating it changes nothing.
func (s *Service) redirectMemory(ctx context.Context, tx platform.Transaction, memoryID uuid.UUID) error {
	memoryIDs := []uuid.UUID{memoryID}
	memories, err := lockMemories(ctx, tx, memoryIDs)
	if err != nil || len(memories) == 0 {
		return err
	}
	addressees, err := listAddressees(ctx, tx.Queries, memoryIDs)
	if err != nil {
		return err
	}
	if err := supersedeFormerAddresses(ctx, tx, memoryID, addressees); err != nil {
		return err
	}
	untried := omitAddresses(addressees, memories[0].deliveries, func(delivery db.Delivery) bool {
		return isLive(delivery) || !delivery.IsSuperseded
	})
	if err := s.startDeliveries(ctx, tx, untried, request{}); err != nil {
		return err
	}
	return s.refreshMemories(ctx, tx, memoryIDs)
}

func (s *Service) claimDueRetries(ctx context.Context, now time.Time) error {
	for claimedCount := claimBatchSize; claimedCount == claimBatchSize; {
		err := s.runBatchTransaction(ctx, func(tx platform.Transaction) error {
			attempts, err := tx.ClaimDueRetries(ctx, db.ClaimDueRetriesParams{Now: now, RowLimit: claimBatchSize})
			if err != nil {
				return err
			}
			claimedCount = len(attempts)
			return s.enqueueAttempts(ctx, tx, attempts)
		})
		if err != nil {
			return fmt.Errorf("start due retries: %w", err)
		}
	}
	return nil
}
