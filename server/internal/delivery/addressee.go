package delivery

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"yearpost.app/server/internal/address"
	"yearpost.app/server/internal/db"
)

// destination is one address on one channel.
type destination struct {
	channel db.DeliveryChannel
	address string
}

// addressee is the loved one or one trusted contact of one memory, with at least one destination.
type addressee struct {
	db.ListAddresseesRow
	destinations []destination
}

// listAddressees reads the current addresses of memoryIDs. An address that two trusted contacts
// share is given to the first only.
func listAddressees(ctx context.Context, queries *db.Queries, memoryIDs []uuid.UUID) ([]addressee, error) {
	rows, err := queries.ListAddressees(ctx, memoryIDs)
	if err != nil {
		return nil, fmt.Errorf("list the addressees of %d memories: %w", len(memoryIDs), err)
	}
	type usage struct {
		memoryID uuid.UUID
		address  string
	}
	isUsed := make(map[usage]bool, len(rows))
	addressees := make([]addressee, 0, len(rows))
	for _, row := range rows {
		var destinations []destination
		for _, candidate := range listDestinations(row.Email, row.MobileE164) {
			if key := (usage{row.MemoryID, candidate.address}); !isUsed[key] {
				isUsed[key] = true
				destinations = append(destinations, candidate)
			}
		}
		if len(destinations) > 0 {
			addressees = append(addressees, addressee{ListAddresseesRow: row, destinations: destinations})
		}
	}
	return addressees, nil
}

func listDestinations(email, mobileE164 string) []destination {
	var destinations []destination
	if email != "" {
		destinations = append(destinations, destination{db.DeliveryChannelEmail, email})
	}
	if address.SupportsSMS(mobileE164) {
		destinations = append(destinations, destination{db.DeliveryChannelSMS, mobileE164})
	}
	return destinations
}

func listAddresses(addressees []addressee) []string {
	// Not nil, which a query would receive as NULL.
	addresses := []string{}
	for _, addressee := range addressees {
		for _, destination := range addressee.destinations {
			addresses = append(addresses, destination.address)
		}
	}
	return addresses
}

// filterUnreached keeps the destinations that no live delivery of the memory has.
func filterUnreached(addressees []addressee, deliveries []db.Delivery) []addressee {
	return omitAddresses(addressees, deliveries, isLive)
}

// omitAddresses drops each destination with the address of a delivery that matches, and each
// addressee who is left with none.
func omitAddresses(addressees []addressee, deliveries []db.Delivery, matches func(db.Delivery) bool) []addressee {
	isOmitted := func(candidate destination) bool {
		return slices.ContainsFunc(deliveries, func(delivery db.Delivery) bool {
			return delivery.Address == candidate.address && matches(delivery)
		})
	}
	var remaining []addressee
	for _, addressee := range addressees {
		addressee.destinations = slices.DeleteFunc(slices.Clone(addressee.destinations), isOmitted)
		if len(addressee.destinations) > 0 {
			remaining = append(remaining, addressee)
		}
	}
	return remaining
}
