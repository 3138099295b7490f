package delivery

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/platform"
)

// messagesPerJob spreads the cost of a job and of its first query over many messages.
const messagesPerJob = 100

// request is a forward or a resend. The zero value stands for the scheduled delivery.
type request struct {
	id           *uuid.UUID
	sourceLinkID *uuid.UUID
	forwardedBy  *string
}

// messageKey is equal for the deliveries that are sent as one message.
type messageKey struct {
	id      uuid.UUID
	address string
}

func getMessageKey(deliveryID uuid.UUID, requestID *uuid.UUID, address string) messageKey {
	if requestID != nil {
		return messageKey{id: *requestID, address: address}
	}
	return messageKey{id: deliveryID}
}

// startDeliveries inserts a delivery for each destination and enqueues its first attempt. A trusted
// contact gets a new link every time, so that the addresses behind a link never change.
func (s *Service) startDeliveries(ctx context.Context, tx platform.Transaction, addressees []addressee, origin request) error {
	now := s.deps.Clock.Now()
	var links []db.CopyLinksParams
	var deliveries []db.CopyDeliveriesParams
	var attempts []db.ClaimDueRetriesRow
	for _, addressee := range addressees {
		linkID, role := addressee.RecipientLinkID, db.LinkRoleRecipient
		if addressee.TrustedContactID != nil {
			trusted := link.NewTrustedLink(s.deps.Keyring, addressee.MemoryID, *addressee.TrustedContactID, addressee.Name, now)
			links = append(links, db.CopyLinksParams(trusted))
			linkID, role = trusted.ID, trusted.Role
		}
		for _, destination := range addressee.destinations {
			// Version 7 ids keep the log in order when created_at is equal.
			id := uuid.Must(uuid.NewV7())
			deliveries = append(deliveries, db.CopyDeliveriesParams{
				ID: id, MemoryID: addressee.MemoryID, LinkID: linkID, Role: role,
				Channel: destination.channel, Address: destination.address, AddresseeName: addressee.Name,
				ForwardedBy: origin.forwardedBy, RequestID: origin.id, SourceLinkID: origin.sourceLinkID,
				Status: db.DeliveryStatusQueued, CreatedAt: now,
			})
			attempts = append(attempts, db.ClaimDueRetriesRow{
				ID: id, Attempts: 1, Channel: destination.channel, Address: destination.address, RequestID: origin.id,
			})
		}
	}
	if len(links) > 0 {
		if _, err := tx.CopyLinks(ctx, links); err != nil {
			return fmt.Errorf("insert %d trusted links: %w", len(links), err)
		}
	}
	if _, err := tx.CopyDeliveries(ctx, deliveries); err != nil {
		return fmt.Errorf("insert %d deliveries: %w", len(deliveries), err)
	}
	return s.enqueueAttempts(ctx, tx, attempts)
}

// enqueueAttempts inserts jobs for attempts. A job has one channel, and whole messages only.
func (s *Service) enqueueAttempts(ctx context.Context, tx platform.Transaction, attempts []db.ClaimDueRetriesRow) error {
	if len(attempts) == 0 {
		return nil
	}
	var jobs []river.InsertManyParams
	lastJobByChannel := map[db.DeliveryChannel]sendArgs{}
	jobByMessage := make(map[messageKey]sendArgs, len(attempts))
	for _, attempt := range attempts {
		key := getMessageKey(attempt.ID, attempt.RequestID, attempt.Address)
		job, isKnown := jobByMessage[key]
		if !isKnown {
			job = lastJobByChannel[attempt.Channel]
			if job.Attempts == nil || len(job.Attempts) >= messagesPerJob {
				job = sendArgs{Attempts: map[uuid.UUID]int{}}
				lastJobByChannel[attempt.Channel] = job
				jobs = append(jobs, river.InsertManyParams{Args: job, InsertOpts: &river.InsertOpts{Queue: getQueue(attempt.Channel)}})
			}
			jobByMessage[key] = job
		}
		job.Attempts[attempt.ID] = attempt.Attempts
	}
	if _, err := s.deps.Jobs.InsertManyTx(ctx, tx.Tx, jobs); err != nil {
		return fmt.Errorf("enqueue %d delivery jobs: %w", len(jobs), err)
	}
	return nil
}
