// Package receipt defines how a store receipt is verified.
package receipt

import (
	"context"
	"errors"
	"time"
)

// The product ids, as registered in the stores.
const (
	ProductYearly  = "app.yearpost.yearly"
	ProductMonthly = "app.yearpost.monthly"
	ProductSingle  = "app.yearpost.single"
)

// ErrInvalid reports a receipt that the store does not recognize.
var ErrInvalid = errors.New("receipt is invalid")

// Purchase is one store transaction. Each renewal of a plan is a new transaction.
type Purchase struct {
	TransactionID string
	ProductID     string
	PurchasedAt   time.Time
	// ExpiresAt is the end of a plan's period, and nil for a single memory.
	ExpiresAt *time.Time
}

// Verifier checks receipts with a store.
type Verifier interface {
	// Verify returns the purchase that receipt proves at the time now. ErrInvalid is final; after
	// any other error the same receipt may be sent again.
	Verify(ctx context.Context, receipt string, now time.Time) (Purchase, error)
}

// RejectAll is the Verifier of a server that is bound to no store.
type RejectAll struct{}

// Verify implements Verifier.
func (RejectAll) Verify(context.Context, string, time.Time) (Purchase, error) {
	return Purchase{}, ErrInvalid
}
