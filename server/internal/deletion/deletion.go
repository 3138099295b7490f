// Package deletion deletes accounts, and later purges the memories that they left to be delivered.
package deletion

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/account"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/upload"
)

// Service implements account deletion.
type Service struct {
	deps     *platform.Dependencies
	accounts *account.Service
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service {
	return &Service{deps: deps, accounts: account.New(deps)}
}

// GetSummary counts what deleting the account of userID would affect.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID) (api.DeletionSummary, error) {
	memoryCounts, err := s.deps.Queries.GetMemoryCounts(ctx, userID)
	if err != nil {
		return api.DeletionSummary{}, fmt.Errorf("count memories: %w", err)
	}
	lovedOneCount, err := s.deps.Queries.CountLovedOnesToDelete(ctx, userID)
	if err != nil {
		return api.DeletionSummary{}, fmt.Errorf("count loved ones: %w", err)
	}
	credits, err := credit.New(s.deps).Get(ctx, userID)
	if err != nil {
		return api.DeletionSummary{}, err
	}
	return api.DeletionSummary{
		ScheduledCount: memoryCounts.Scheduled,
		DeliveredCount: memoryCounts.Delivered + memoryCounts.Failed,
		LovedOneCount:  lovedOneCount,
		CreditCount:    credits.Short + credits.Long,
		HasActivePlan:  credits.Entitlement.Plan != api.EntitlementPlanNone,
	}, nil
}

// RequestCode emails a deletion code to the signed-in user.
func (s *Service) RequestCode(ctx context.Context, userID uuid.UUID) (api.CodeSent, error) {
	user, err := s.accounts.GetUser(ctx, userID)
	if err != nil {
		return api.CodeSent{}, err
	}
	return s.accounts.SendCode(ctx, getCodeScope(user.Email))
}

// RequestCodeForEmail emails a deletion code to any valid address, with or without an account.
func (s *Service) RequestCodeForEmail(ctx context.Context, typedEmail, clientIP string) error {
	email, err := account.ParseEmailField(typedEmail)
	if err != nil {
		return err
	}
	if err := s.accounts.LimitClient(ctx, clientIP); err != nil {
		return err
	}
	_, err = s.accounts.SendCode(ctx, getCodeScope(email))
	return err
}

// Delete deletes the account of the signed-in user.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID, code string, keepScheduled bool) error {
	user, err := s.accounts.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	return s.DeleteByEmail(ctx, user.Email, code, keepScheduled)
}

// DeleteByEmail deletes the account of an address. With the right code, an address that has no
// account succeeds too.
func (s *Service) DeleteByEmail(ctx context.Context, typedEmail, code string, keepScheduled bool) error {
	email, err := account.ParseEmailField(typedEmail)
	if err != nil {
		return err
	}
	err = s.accounts.RedeemCode(ctx, getCodeScope(email), code, func(tx platform.Transaction) error {
		user, err := tx.LockUserByEmail(ctx, email)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("lock the user: %w", err)
		}
		return eraseAccount(ctx, tx.Queries, user, keepScheduled, s.deps.Clock.Now())
	})
	if err != nil {
		return err
	}
	// The account is gone whatever happens here: the periodic maintenance retries the queue.
	if err := upload.New(s.deps).DeleteQueuedBlobs(ctx); err != nil {
		s.deps.Logger.WarnContext(ctx, "blobs of a deleted account stay queued for deletion", "error", err)
	}
	return nil
}

func getCodeScope(email string) account.CodeScope {
	return account.CodeScope{Email: email, Purpose: db.CodePurposeAccountDeletion}
}
