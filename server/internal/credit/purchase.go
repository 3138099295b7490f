package credit

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/receipt"
)

type product struct {
	source db.CreditSource
	plan   api.EntitlementPlan
	grants []productGrant
}

type productGrant struct {
	kind  db.CreditKind
	count int
}

var products = map[string]product{
	receipt.ProductYearly: {
		source: db.CreditSourceYearly,
		plan:   api.EntitlementPlanYearly,
		grants: []productGrant{{db.CreditKindShort, 300}, {db.CreditKindLong, 60}},
	},
	receipt.ProductMonthly: {
		source: db.CreditSourceMonthly,
		plan:   api.EntitlementPlanMonthly,
		grants: []productGrant{{db.CreditKindShort, 25}, {db.CreditKindLong, 5}},
	},
	receipt.ProductSingle: {
		source: db.CreditSourceSingle,
		plan:   api.EntitlementPlanNone,
		grants: []productGrant{{db.CreditKindLong, 1}},
	},
}

// RedeemReceipt grants the credits of a store receipt. A transaction grants once, to one account.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, receiptText string) (api.Credits, error) {
	now := s.deps.Clock.Now()
	purchase, err := s.deps.Receipts.Verify(ctx, receiptText, now)
	if errors.Is(err, receipt.ErrInvalid) {
		return api.Credits{}, problem.New(api.ProblemCodeReceiptInvalid, "the store does not recognize the receipt")
	}
	if err != nil {
		return api.Credits{}, fmt.Errorf("verify receipt: %w", err)
	}
	if _, isKnown := products[purchase.ProductID]; !isKnown {
		return api.Credits{}, problem.New(api.ProblemCodeReceiptInvalid, "product %q is unknown", purchase.ProductID)
	}

	err = s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return problem.MapNoRows(err, "user")
		}
		isNew, err := recordTransaction(ctx, tx.Queries, userID, purchase, now)
		if err != nil || !isNew || hasExpired(purchase.ExpiresAt, now) {
			return err
		}
		return grantPurchase(ctx, tx.Queries, userID, purchase, now)
	})
	if err != nil {
		return api.Credits{}, err
	}
	return s.Get(ctx, userID)
}

// recordTransaction reports whether the purchase is new, and refuses one of another account.
func recordTransaction(ctx context.Context, queries *db.Queries, userID uuid.UUID, purchase receipt.Purchase, now time.Time) (bool, error) {
	insertedCount, err := queries.InsertStoreTransaction(ctx, db.InsertStoreTransactionParams{
		ID:        purchase.TransactionID,
		UserID:    userID,
		ProductID: purchase.ProductID,
		ExpiresAt: purchase.ExpiresAt,
		CreatedAt: now,
	})
	if err != nil || insertedCount == 1 {
		return err == nil, err
	}
	recorded, err := queries.GetStoreTransaction(ctx, purchase.TransactionID)
	if err == nil && (recorded.UserID == nil || *recorded.UserID != userID) {
		err = problem.New(api.ProblemCodeReceiptUsed, "the transaction belongs to another account")
	}
	return false, err
}

func grantPurchase(ctx context.Context, queries *db.Queries, userID uuid.UUID, purchase receipt.Purchase, now time.Time) error {
	purchased := products[purchase.ProductID]
	for _, grant := range purchased.grants {
		err := queries.InsertCreditEntry(ctx, db.InsertCreditEntryParams{
			UserID:      userID,
			Kind:        grant.kind,
			Delta:       grant.count,
			Source:      purchased.source,
			PeriodStart: pgtype.Date{Time: purchase.PurchasedAt, Valid: purchase.ExpiresAt != nil},
			ExpiresAt:   purchase.ExpiresAt,
			CreatedAt:   now,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
