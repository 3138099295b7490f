package delivery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/events"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
)

// lockedMemory is a memory whose row and deliveries the current transaction has locked.
type lockedMemory struct {
	db.LockSentMemoriesRow
	deliveries []db.Delivery
}

// memoryState is the part of a memory that follows from its deliveries.
type memoryState struct {
	status db.MemoryStatus
	isHeld bool
}

func lockMemories(ctx context.Context, tx platform.Transaction, ids []uuid.UUID) ([]lockedMemory, error) {
	rows, err := tx.LockSentMemories(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("lock %d memories: %w", len(ids), err)
	}
	deliveries, err := tx.LockDeliveriesOfMemories(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("lock the deliveries of %d memories: %w", len(ids), err)
	}
	deliveriesByMemory := make(map[uuid.UUID][]db.Delivery, len(rows))
	for _, delivery := range deliveries {
		deliveriesByMemory[delivery.MemoryID] = append(deliveriesByMemory[delivery.MemoryID], delivery)
	}
	memories := make([]lockedMemory, len(rows))
	for index, row := range rows {
		memories[index] = lockedMemory{LockSentMemoriesRow: row, deliveries: deliveriesByMemory[row.ID]}
	}
	return memories, nil
}

func (m lockedMemory) deriveState() memoryState {
	var isSent, isQueued, reachedTrustedContact, reachesRecipient bool
	for _, delivery := range m.deliveries {
		isSent = isSent || delivery.Status == db.DeliveryStatusSent
		// A memory stays failed during a daily retry, so that its sender is not told again each day.
		isQueued = isQueued || (delivery.Status == db.DeliveryStatusQueued && delivery.Attempts <= regularAttemptCount)
		if isTrustedDelivery(delivery) {
			reachedTrustedContact = reachedTrustedContact || delivery.Status == db.DeliveryStatusSent
		} else {
			reachesRecipient = reachesRecipient || isLive(delivery)
		}
	}
	state := memoryState{status: db.MemoryStatusFailed, isHeld: reachedTrustedContact && !reachesRecipient}
	if isSent {
		state.status = db.MemoryStatusDelivered
	} else if isQueued {
		state.status = db.MemoryStatusDelivering
	}
	return state
}

// refreshMemories is updateMemories for a transaction that has changed deliveries in the database.
func (s *Service) refreshMemories(ctx context.Context, tx platform.Transaction, ids []uuid.UUID) error {
	memories, err := lockMemories(ctx, tx, ids)
	if err != nil {
		return err
	}
	return s.updateMemories(ctx, tx, memories)
}

// updateMemories stores the state that follows from each memory's deliveries, and tells the senders.
func (s *Service) updateMemories(ctx context.Context, tx platform.Transaction, memories []lockedMemory) error {
	idsByState := map[memoryState][]uuid.UUID{}
	notifications := make([]events.Notification, len(memories))
	var emails []notice.Email
	for index, memory := range memories {
		notifications[index] = buildChangeNotification(memory.UserID, memory.ID)
		state := memory.deriveState()
		if state != (memoryState{status: memory.Status, isHeld: memory.IsHeld}) {
			idsByState[state] = append(idsByState[state], memory.ID)
		}
		if email, ok := buildSenderNotice(memory, state); ok {
			emails = append(emails, email)
		}
	}
	for state, ids := range idsByState {
		if err := s.saveMemoryState(ctx, tx, ids, state); err != nil {
			return err
		}
	}
	if err := notice.EnqueueBulkEmails(ctx, s.deps, tx.Tx, emails); err != nil {
		return err
	}
	return events.PublishAll(ctx, tx.Queries, notifications)
}

func (s *Service) saveMemoryState(ctx context.Context, tx platform.Transaction, ids []uuid.UUID, state memoryState) error {
	err := tx.UpdateMemoryDeliveryState(ctx, db.UpdateMemoryDeliveryStateParams{
		Ids: ids, Status: state.status, IsHeld: state.isHeld, Now: s.deps.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("set %d memories to %s: %w", len(ids), state.status, err)
	}
	return nil
}

func buildChangeNotification(userID, memoryID uuid.UUID) events.Notification {
	return events.Notification{UserID: userID, Event: api.LiveEvent{Type: api.LiveEventTypeMemoryChanged, MemoryID: memoryID}}
}
