package delivery

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
)

// Log is the sender's view of a memory's delivery.
type Log struct {
	// Deliveries are oldest first.
	Deliveries []api.Delivery
	// CanResend is true when the memory has not reached one of the current addresses.
	CanResend bool
	// CanForward is true when the memory was sent to trusted contacts.
	CanForward bool
}

// GetLog returns the delivery log of memory.
func GetLog(ctx context.Context, queries *db.Queries, memory db.Memory) (Log, error) {
	if !hasStarted(memory.Status) {
		return Log{Deliveries: []api.Delivery{}}, nil
	}
	deliveries, err := queries.ListDeliveriesOfMemory(ctx, memory.ID)
	if err != nil {
		return Log{}, fmt.Errorf("list the deliveries of memory %s: %w", memory.ID, err)
	}
	addressees, err := listAddressees(ctx, queries, []uuid.UUID{memory.ID})
	if err != nil {
		return Log{}, err
	}
	return Log{
		Deliveries: convertDeliveries(deliveries),
		CanResend:  len(filterUnreached(addressees, deliveries)) > 0,
		CanForward: slices.ContainsFunc(deliveries, isTrustedDelivery),
	}, nil
}

func hasStarted(status db.MemoryStatus) bool {
	return status == db.MemoryStatusDelivering || status == db.MemoryStatusDelivered || status == db.MemoryStatusFailed
}

func isTrustedDelivery(delivery db.Delivery) bool { return delivery.Role == db.LinkRoleTrusted }

func convertDeliveries(deliveries []db.Delivery) []api.Delivery {
	converted := make([]api.Delivery, len(deliveries))
	for index, delivery := range deliveries {
		converted[index] = api.Delivery{
			ID:          delivery.ID,
			Channel:     api.DeliveryChannel(delivery.Channel),
			To:          delivery.Address,
			Name:        delivery.AddresseeName,
			Role:        api.Role(delivery.Role),
			IsForward:   delivery.ForwardedBy != nil,
			ForwardedBy: delivery.ForwardedBy,
			Status:      api.DeliveryStatus(delivery.Status),
			Attempts:    delivery.Attempts,
			LastError:   (*api.DeliveryLastError)(delivery.LastError),
			SentAt:      delivery.SentAt,
			CreatedAt:   delivery.CreatedAt,
		}
		if getReason(delivery) == reasonLost {
			converted[index].LastError = new(api.DeliveryLastErrorNotConfirmed)
		}
		if !delivery.IsAwaitingReport {
			converted[index].NextAttemptAt = delivery.NextAttemptAt
		}
	}
	return converted
}
