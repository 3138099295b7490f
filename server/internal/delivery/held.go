package delivery

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
)

// LinkedMemory is a memory that another memory's page lists.
type LinkedMemory struct {
	Title string
	// DeliverAt is in the memory's time zone.
	DeliverAt  time.Time
	CreditKind *db.CreditKind
	// URL is empty for a memory that went to other addresses. Its link would reach their later memories.
	URL string
	// ForwardedAt is when the memory was last passed on to the loved one, or nil.
	ForwardedAt *time.Time
}

// ListHeld returns the other memories that a trusted link may list and forward, oldest first.
func (s *Service) ListHeld(ctx context.Context, trusted db.Link) ([]LinkedMemory, error) {
	rows, err := s.deps.Queries.ListMemoriesOfTrustedLink(ctx, trusted.ID)
	if err != nil {
		return nil, fmt.Errorf("list the memories of link %s: %w", trusted.ID, err)
	}
	memories := make([]LinkedMemory, len(rows))
	for index, row := range rows {
		memories[index] = LinkedMemory{Title: row.Title, DeliverAt: convertToZone(row.DeliverAt, row.TimeZone), CreditKind: row.CreditKind, ForwardedAt: row.ForwardedAt}
		if row.HasSameAddresses {
			if memories[index].URL, err = s.buildPageURL(row.KeyID, row.TokenWrapped); err != nil {
				return nil, err
			}
		}
	}
	return memories, nil
}

// ListForwardedWith returns the other memories of the forward that carried a recipient link, oldest
// first. forwardID is the page's ForwardQueryParameter; any other id gives an empty list.
func (s *Service) ListForwardedWith(ctx context.Context, recipient db.Link, forwardID uuid.UUID) ([]LinkedMemory, error) {
	rows, err := s.deps.Queries.ListMemoriesOfForward(ctx, db.ListMemoriesOfForwardParams{LinkID: recipient.ID, RequestID: forwardID})
	if err != nil {
		return nil, fmt.Errorf("list the memories forwarded with link %s: %w", recipient.ID, err)
	}
	memories := make([]LinkedMemory, len(rows))
	for index, row := range rows {
		pageURL, err := s.buildPageURL(row.KeyID, row.TokenWrapped)
		if err != nil {
			return nil, err
		}
		memories[index] = LinkedMemory{Title: row.Title, DeliverAt: convertToZone(row.DeliverAt, row.TimeZone), CreditKind: row.CreditKind, URL: pageURL}
	}
	return memories, nil
}

// ListForwards returns the forwards of a trusted link's memory, oldest first. To is empty in those
// that someone else made, so that a link at a wrong address does not reveal the loved one's address.
func (s *Service) ListForwards(ctx context.Context, trusted db.Link) ([]api.Delivery, error) {
	deliveries, err := s.deps.Queries.ListDeliveriesOfMemory(ctx, trusted.MemoryID)
	if err != nil {
		return nil, fmt.Errorf("list the deliveries of memory %s: %w", trusted.MemoryID, err)
	}
	forwards := slices.DeleteFunc(deliveries, func(delivery db.Delivery) bool { return delivery.ForwardedBy == nil })
	for index, forward := range forwards {
		if forward.SourceLinkID == nil || *forward.SourceLinkID != trusted.ID {
			forwards[index].Address = ""
		}
	}
	return convertDeliveries(forwards), nil
}

// CountHeld returns for each loved one the number of memories that trusted contacts hold and have
// not passed on. A loved one with none has no entry.
func CountHeld(ctx context.Context, queries *db.Queries, lovedOneIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	rows, err := queries.CountHeldMemories(ctx, lovedOneIDs)
	if err != nil {
		return nil, fmt.Errorf("count the held memories of %d loved ones: %w", len(lovedOneIDs), err)
	}
	counts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		counts[row.LovedOneID] = row.HeldCount
	}
	return counts, nil
}
