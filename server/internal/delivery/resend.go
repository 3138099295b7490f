package delivery

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

const (
	// maxRequestsPerWindow limits the forwards of one trusted link, and a sender's forwards and
	// resends of one memory.
	maxRequestsPerWindow = 5
	requestWindow        = 24 * time.Hour
)

// Resend sends a memory to the current addresses that it has not reached, and uses no credit.
func (s *Service) Resend(ctx context.Context, userID, memoryID uuid.UUID) error {
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		memory, err := lockOwnedMemory(ctx, tx, userID, memoryID)
		if err != nil {
			return err
		}
		addressees, err := listAddressees(ctx, tx.Queries, []uuid.UUID{memoryID})
		if err != nil {
			return err
		}
		unreached := filterUnreached(addressees, memory.deliveries)
		if len(unreached) == 0 {
			if slices.ContainsFunc(memory.deliveries, isLiveResend) {
				return nil
			}
			return problem.New(api.ProblemCodeNothingToSend, "the memory has no current address that it has not reached")
		}
		origin := request{id: new(uuid.New()), sourceLinkID: &unreached[0].RecipientLinkID}
		if err := s.checkRequestLimit(ctx, tx, *origin.sourceLinkID); err != nil {
			return err
		}
		if err := supersedeFormerAddresses(ctx, tx, memoryID, addressees); err != nil {
			return err
		}
		if err := tx.EndDailyRetries(ctx, memoryID); err != nil {
			return fmt.Errorf("end the daily retries of memory %s: %w", memoryID, err)
		}
		if err := s.startDeliveries(ctx, tx, unreached, origin); err != nil {
			return err
		}
		return s.refreshMemories(ctx, tx, []uuid.UUID{memoryID})
	})
}

func isLiveResend(delivery db.Delivery) bool {
	return delivery.RequestID != nil && delivery.ForwardedBy == nil && isLive(delivery)
}

func supersedeFormerAddresses(ctx context.Context, tx platform.Transaction, memoryID uuid.UUID, current []addressee) error {
	if err := tx.SupersedeDeliveries(ctx, db.SupersedeDeliveriesParams{MemoryID: memoryID, CurrentAddresses: listAddresses(current)}); err != nil {
		return fmt.Errorf("supersede the former addresses of memory %s: %w", memoryID, err)
	}
	return nil
}

// lockOwnedMemory locks the account and then one of its memories, whose delivery must have started.
func lockOwnedMemory(ctx context.Context, tx platform.Transaction, userID, memoryID uuid.UUID) (lockedMemory, error) {
	if _, err := tx.LockUser(ctx, userID); err != nil {
		return lockedMemory{}, problem.MapNoRows(err, "user")
	}
	owned, err := tx.LockOwnedMemory(ctx, db.LockOwnedMemoryParams{ID: memoryID, UserID: userID})
	if err != nil {
		return lockedMemory{}, problem.MapNoRows(err, "memory")
	}
	if !hasStarted(owned.Status) {
		return lockedMemory{}, problem.New(api.ProblemCodeNothingToSend, "the memory's status is %s", owned.Status)
	}
	memories, err := lockMemories(ctx, tx, []uuid.UUID{memoryID})
	if err != nil {
		return lockedMemory{}, err
	}
	return memories[0], nil
}

// checkRequestLimit needs the lock on the memory of sourceLinkID.
func (s *Service) checkRequestLimit(ctx context.Context, tx platform.Transaction, sourceLinkID uuid.UUID) error {
	windowStart := s.deps.Clock.Now().Add(-requestWindow)
	times, err := tx.ListRecentRequestTimes(ctx, db.ListRecentRequestTimesParams{SourceLinkID: sourceLinkID, Since: windowStart})
	if err != nil {
		return fmt.Errorf("list the recent requests of link %s: %w", sourceLinkID, err)
	}
	if len(times) < maxRequestsPerWindow {
		return nil
	}
	refusal := problem.New(api.ProblemCodeRateLimited, "at most %d sends in %s", maxRequestsPerWindow, requestWindow)
	refusal.RetryAfterSec = new(int(math.Ceil(times[0].Sub(windowStart).Seconds())))
	return refusal
}
