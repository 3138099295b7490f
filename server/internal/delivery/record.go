package delivery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
)

// recordOutcomes applies outcomes in one transaction. Those of a deleted memory are dropped.
func (s *Service) recordOutcomes(ctx context.Context, outcomes []outcome) error {
	memoryIDs := make([]uuid.UUID, len(outcomes))
	outcomesByDelivery := make(map[uuid.UUID]outcome, len(outcomes))
	for index, outcome := range outcomes {
		memoryIDs[index] = outcome.memoryID
		outcomesByDelivery[outcome.deliveryID] = outcome
	}
	return s.runBatchTransaction(ctx, func(tx platform.Transaction) error {
		memories, err := lockMemories(ctx, tx, memoryIDs)
		if err != nil {
			return err
		}
		now := s.deps.Clock.Now()
		var changed []db.Delivery
		for _, memory := range memories {
			for index := range memory.deliveries {
				delivery := &memory.deliveries[index]
				if outcome, ok := outcomesByDelivery[delivery.ID]; ok && outcome.apply(delivery, now) {
					changed = append(changed, *delivery)
				}
			}
		}
		if len(changed) == 0 {
			return nil
		}
		if err := saveDeliveryStates(ctx, tx, changed); err != nil {
			return err
		}
		return s.updateMemories(ctx, tx, memories)
	})
}

func saveDeliveryStates(ctx context.Context, tx platform.Transaction, deliveries []db.Delivery) error {
	updates := make([]db.UpdateDeliveryStateParams, len(deliveries))
	for index, delivery := range deliveries {
		updates[index] = db.UpdateDeliveryStateParams{
			ID:               delivery.ID,
			Status:           delivery.Status,
			LastError:        delivery.LastError,
			NextAttemptAt:    delivery.NextAttemptAt,
			IsAwaitingReport: delivery.IsAwaitingReport,
			SentAt:           delivery.SentAt,
		}
	}
	// Closing a batch runs it and returns its first error.
	if err := tx.UpdateDeliveryState(ctx, updates).Close(); err != nil {
		return fmt.Errorf("update %d deliveries: %w", len(updates), err)
	}
	return nil
}
