package delivery

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/address"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

// addressField is the field that an invalid forward address is reported for.
const addressField = "to"

// errAlreadyForwarded means that every address has the memories, or will get them.
var errAlreadyForwarded = problem.New(api.ProblemCodeNothingToSend, "the address already has the memory")

// Forward sends the recipient link of a trusted link's memory to typedAddress, an email address or
// a mobile number. With includeHeld, the same message carries the memories of ListHeld.
// An address that already has them all gives a "nothing_to_send" problem.
func (s *Service) Forward(ctx context.Context, trusted db.Link, typedAddress string, includeHeld bool) error {
	if trusted.Role != db.LinkRoleTrusted {
		return problem.NotFound("trusted link")
	}
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		memoryIDs := []uuid.UUID{trusted.MemoryID}
		if includeHeld {
			held, err := tx.ListMemoriesOfTrustedLink(ctx, trusted.ID)
			if err != nil {
				return fmt.Errorf("list the memories of link %s: %w", trusted.ID, err)
			}
			for _, memory := range held {
				memoryIDs = append(memoryIDs, memory.ID)
			}
		}
		memories, err := lockMemories(ctx, tx, memoryIDs)
		if err != nil {
			return err
		}
		target, err := parseDestination(typedAddress, findRegion(memories, trusted.ID))
		if err != nil {
			return problem.ForField(addressField, err)
		}
		origin := request{id: new(uuid.New()), sourceLinkID: &trusted.ID, forwardedBy: trusted.TrustedContactName}
		return s.startForward(ctx, tx, memories, []destination{target}, origin)
	})
}

// ForwardAsSender is Forward for the sender, in the app. Repeating forwardID changes nothing.
func (s *Service) ForwardAsSender(ctx context.Context, userID, memoryID, forwardID uuid.UUID, typedAddress string) error {
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		memory, err := lockOwnedMemory(ctx, tx, userID, memoryID)
		if err != nil {
			return err
		}
		if !slices.ContainsFunc(memory.deliveries, isTrustedDelivery) {
			return problem.New(api.ProblemCodeNothingToSend, "no trusted contact holds the memory")
		}
		// The client chooses forwardID, so it is combined with the memory's id to keep it from
		// joining the deliveries of another request.
		requestID := uuid.NewSHA1(memoryID, forwardID[:])
		if slices.ContainsFunc(memory.deliveries, func(delivery db.Delivery) bool {
			return delivery.RequestID != nil && *delivery.RequestID == requestID
		}) {
			return nil
		}
		memories := []lockedMemory{memory}
		target, err := parseDestination(typedAddress, findRegion(memories, uuid.Nil))
		if err != nil {
			return problem.ForField(addressField, err)
		}
		return s.startSenderForward(ctx, tx, memories, []destination{target}, requestID)
	})
}

// ForwardHeld sends the memories that only trusted contacts hold to the loved one's own addresses,
// in one message for each address.
func (s *Service) ForwardHeld(ctx context.Context, userID, lovedOneID uuid.UUID) error {
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return problem.MapNoRows(err, "user")
		}
		lovedOne, err := tx.GetOwnAddressesOfLovedOne(ctx, db.GetOwnAddressesOfLovedOneParams{ID: lovedOneID, UserID: userID})
		if err != nil {
			return problem.MapNoRows(err, "loved one")
		}
		targets := listDestinations(lovedOne.Email, lovedOne.MobileE164)
		if len(targets) == 0 {
			return problem.New(api.ProblemCodeNothingToSend, "the loved one has no address of their own")
		}
		heldIDs, err := tx.ListHeldMemoryIDs(ctx, lovedOneID)
		if err != nil {
			return fmt.Errorf("list the held memories of loved one %s: %w", lovedOneID, err)
		}
		memories, err := lockMemories(ctx, tx, heldIDs)
		if err != nil || len(memories) == 0 {
			return err
		}
		return s.startSenderForward(ctx, tx, memories, targets, uuid.New())
	})
}

// startSenderForward counts the forward against the recipient link of the first memory.
func (s *Service) startSenderForward(
	ctx context.Context, tx platform.Transaction, memories []lockedMemory, targets []destination, requestID uuid.UUID,
) error {
	source, err := tx.GetRecipientLink(ctx, memories[0].ID)
	if err != nil {
		return fmt.Errorf("get the recipient link of memory %s: %w", memories[0].ID, err)
	}
	return s.startForward(ctx, tx, memories, targets, request{id: &requestID, sourceLinkID: &source.ID, forwardedBy: &memories[0].SenderName})
}

func (s *Service) startForward(ctx context.Context, tx platform.Transaction, memories []lockedMemory, targets []destination, origin request) error {
	memoryIDs := make([]uuid.UUID, len(memories))
	for index, memory := range memories {
		memoryIDs[index] = memory.ID
	}
	links, err := tx.ListRecipientLinkIDs(ctx, memoryIDs)
	if err != nil {
		return fmt.Errorf("list the recipient links of %d memories: %w", len(memoryIDs), err)
	}
	linkIDByMemory := make(map[uuid.UUID]uuid.UUID, len(links))
	for _, link := range links {
		linkIDByMemory[link.MemoryID] = link.ID
	}

	var addressees []addressee
	for _, memory := range memories {
		lovedOne := addressee{
			ListAddresseesRow: db.ListAddresseesRow{MemoryID: memory.ID, RecipientLinkID: linkIDByMemory[memory.ID], Name: memory.LovedOneName},
			destinations:      targets,
		}
		// A trusted contact's own address may get the loved one's link: a child can share a parent's inbox.
		recipientDeliveries := slices.DeleteFunc(slices.Clone(memory.deliveries), isTrustedDelivery)
		addressees = append(addressees, filterUnreached([]addressee{lovedOne}, recipientDeliveries)...)
	}
	if len(addressees) == 0 {
		return errAlreadyForwarded
	}
	if err := s.checkRequestLimit(ctx, tx, *origin.sourceLinkID); err != nil {
		return err
	}
	if err := s.startDeliveries(ctx, tx, addressees, origin); err != nil {
		return err
	}
	return s.refreshMemories(ctx, tx, memoryIDs)
}

// parseDestination reads text as an email address or a mobile number. Its error is a problem.ValueError.
func parseDestination(text, region string) (destination, error) {
	if strings.ContainsAny(text, "@＠") {
		email, err := address.NormalizeEmail(text)
		return destination{db.DeliveryChannelEmail, email}, err
	}
	mobile, err := address.NormalizeMobile(text, region)
	if err == nil && !address.SupportsSMS(mobile) {
		err = problem.ErrSMSUnsupported
	}
	return destination{db.DeliveryChannelSMS, mobile}, err
}

// findRegion returns the country of a trusted contact's mobile, preferring the contact of linkID.
// Without one it returns "", and a number needs its country code: a guess could reach a stranger.
func findRegion(memories []lockedMemory, linkID uuid.UUID) string {
	var mobile string
	for _, memory := range memories {
		for _, delivery := range memory.deliveries {
			if delivery.Channel == db.DeliveryChannelSMS && isTrustedDelivery(delivery) && (mobile == "" || delivery.LinkID == linkID) {
				mobile = delivery.Address
			}
		}
	}
	return address.GetRegion(mobile)
}
