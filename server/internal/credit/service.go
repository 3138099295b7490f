package credit

import (
	"context"
	"errors"
	"math"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

// Service answers the credit operations of the API.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service {
	return &Service{deps: deps}
}

// Get returns the balances and the plan.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (api.Credits, error) {
	now := s.deps.Clock.Now()
	balances, err := s.deps.Queries.ListCreditBalances(ctx, db.ListCreditBalancesParams{UserID: userID, Now: now})
	if err != nil {
		return api.Credits{}, err
	}
	credits := api.Credits{Expiries: []api.CreditExpiry{}}
	for _, balance := range balances {
		if balance.Kind == db.CreditKindShort {
			credits.Short += balance.Remaining
		} else {
			credits.Long += balance.Remaining
		}
		if balance.ExpiresAt != nil {
			credits.Expiries = append(credits.Expiries, api.CreditExpiry{
				Kind: api.CreditKind(balance.Kind), Count: balance.Remaining, ExpiresAt: *balance.ExpiresAt,
			})
		}
	}
	credits.Entitlement, err = s.getEntitlement(ctx, userID, now)
	return credits, err
}

func (s *Service) getEntitlement(ctx context.Context, userID uuid.UUID, now time.Time) (api.Entitlement, error) {
	entitlement := api.Entitlement{Plan: api.EntitlementPlanNone}
	transaction, err := s.deps.Queries.GetLastPlanTransaction(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return entitlement, nil
	}
	if err != nil {
		return entitlement, err
	}
	entitlement.ActiveUntil, entitlement.StoreProductID = transaction.ExpiresAt, &transaction.ProductID
	if !hasExpired(transaction.ExpiresAt, now) {
		entitlement.Plan = products[transaction.ProductID].plan
	}
	return entitlement, nil
}

// ListHistory returns up to limit ledger entries after cursor, newest first, and the next cursor.
func (s *Service) ListHistory(ctx context.Context, userID uuid.UUID, cursor *string, limit int) ([]api.CreditEntry, *string, error) {
	params := db.ListCreditHistoryParams{UserID: userID, BeforeSequenceNumber: math.MaxInt64, RowLimit: limit + 1}
	if cursor != nil {
		var err error
		if params.BeforeSequenceNumber, err = strconv.ParseInt(*cursor, 10, 64); err != nil {
			return nil, nil, problem.ForField("cursor", err)
		}
	}
	rows, err := s.deps.Queries.ListCreditHistory(ctx, params)
	if err != nil {
		return nil, nil, err
	}
	var nextCursor *string
	if len(rows) > limit {
		rows = rows[:limit]
		nextCursor = new(strconv.FormatInt(rows[limit-1].SequenceNumber, 10))
	}
	entries := make([]api.CreditEntry, len(rows))
	for index, row := range rows {
		entries[index] = api.CreditEntry{
			ID:          row.ID,
			Kind:        api.CreditKind(row.Kind),
			Delta:       row.Delta,
			Source:      api.CreditEntrySource(row.Source),
			MemoryTitle: row.MemoryTitle,
			ExpiresAt:   row.ExpiresAt,
			CreatedAt:   row.CreatedAt,
		}
	}
	return entries, nextCursor, nil
}
