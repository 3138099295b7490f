// Package credit keeps the append-only credit ledger and turns store receipts into grants.
//
// A function that changes the ledger expects its transaction to hold the user's lock (LockUser).
package credit

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
)

const signupCreditCount = 3

// GrantSignup gives a new account its free credits.
func GrantSignup(ctx context.Context, queries *db.Queries, userID uuid.UUID, now time.Time) error {
	return queries.InsertCreditEntry(ctx, db.InsertCreditEntryParams{
		UserID:    userID,
		Kind:      db.CreditKindShort,
		Delta:     signupCreditCount,
		Source:    db.CreditSourceSignup,
		CreatedAt: now,
	})
}

// DeleteAll erases an account's ledger. Its store transactions stay used, without the user id.
func DeleteAll(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	return queries.DeleteCreditsOfUser(ctx, userID)
}

// CoversRange reports whether a credit of kind may pay for a date in dateRange.
func CoversRange(kind, dateRange db.CreditKind) bool {
	return kind == db.CreditKindLong || dateRange == db.CreditKindShort
}

// FindGrant returns the grant that would pay for a date in dateRange, or nil if none can.
func FindGrant(ctx context.Context, queries *db.Queries, userID uuid.UUID, dateRange db.CreditKind, now time.Time) (*db.CreditGrant, error) {
	grant, err := queries.FindUsableGrant(ctx, db.FindUsableGrantParams{UserID: userID, MinimumKind: dateRange, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return &grant, err
}

// Consume spends one credit on memory for a date in dateRange, and returns the credit's kind.
func Consume(ctx context.Context, queries *db.Queries, memory db.Memory, dateRange db.CreditKind, now time.Time) (db.CreditKind, error) {
	grant, err := FindGrant(ctx, queries, memory.UserID, dateRange, now)
	if err != nil {
		return "", err
	}
	if grant == nil {
		refusal := problem.New(api.ProblemCodeCreditRequired, "no credit covers the %s range", dateRange)
		refusal.CreditKind = new(api.CreditKind(dateRange))
		return "", refusal
	}
	return grant.Kind, queries.InsertCreditEntry(ctx, db.InsertCreditEntryParams{
		UserID:    memory.UserID,
		Kind:      grant.Kind,
		Delta:     -1,
		Source:    db.CreditSourceConsume,
		GrantID:   &grant.ID,
		MemoryID:  &memory.ID,
		ExpiresAt: grant.ExpiresAt,
		CreatedAt: now,
	})
}

// Refund returns the credit that a memory holds to its grant. If the grant has expired, the memory
// releases the credit and no balance changes.
func Refund(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, now time.Time) error {
	held, err := findHeldCredit(ctx, queries, memoryID)
	if held == nil {
		return err
	}
	return queries.InsertCreditEntry(ctx, db.InsertCreditEntryParams{
		UserID:    held.UserID,
		Kind:      held.Kind,
		Delta:     1,
		Source:    db.CreditSourceRefund,
		GrantID:   held.GrantID,
		MemoryID:  &memoryID,
		ExpiresAt: held.ExpiresAt,
		CreatedAt: now,
	})
}

// IsRefundable reports whether Refund would return a usable credit.
func IsRefundable(ctx context.Context, queries *db.Queries, memoryID uuid.UUID, now time.Time) (bool, error) {
	held, err := findHeldCredit(ctx, queries, memoryID)
	return held != nil && !hasExpired(held.ExpiresAt, now), err
}

// findHeldCredit returns the memory's consume row, or nil if it has been refunded.
func findHeldCredit(ctx context.Context, queries *db.Queries, memoryID uuid.UUID) (*db.CreditLedger, error) {
	entry, err := queries.GetLastCreditEntryOfMemory(ctx, memoryID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil || entry.Source != db.CreditSourceConsume {
		return nil, err
	}
	return &entry, nil
}

func hasExpired(expiresAt *time.Time, now time.Time) bool {
	return expiresAt != nil && !expiresAt.After(now)
}
