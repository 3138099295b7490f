package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/schedule"
)

// RequestSignInCode emails a sign-in code to any valid address.
func (s *Service) RequestSignInCode(ctx context.Context, typedEmail string) (api.CodeSent, error) {
	email, err := ParseEmailField(typedEmail)
	if err != nil {
		return api.CodeSent{}, err
	}
	return s.SendCode(ctx, CodeScope{Email: email, Purpose: db.CodePurposeSignIn})
}

// SignInWithCode starts a session. The first sign-in of an address creates its account.
func (s *Service) SignInWithCode(ctx context.Context, request api.VerifySignInCodeJSONRequestBody) (tokens api.Tokens, err error) {
	email, err := ParseEmailField(request.Email)
	if err != nil {
		return api.Tokens{}, err
	}
	scope := CodeScope{Email: email, Purpose: db.CodePurposeSignIn}
	err = s.RedeemCode(ctx, scope, request.Code, func(tx platform.Transaction) error {
		user, err := s.EnsureUser(ctx, tx.Queries, email, request.TimeZone)
		if err != nil {
			return err
		}
		tokens, err = s.StartSession(ctx, tx.Queries, user.ID)
		return err
	})
	return tokens, err
}

// EnsureUser locks and returns the account of the normalized email. If there is none, it creates
// one with its sign-up credits. queries must belong to a transaction.
func (s *Service) EnsureUser(ctx context.Context, queries *db.Queries, email, timeZone string) (db.User, error) {
	// The zone comes from the device, and the user cannot correct it before signing in.
	zone, err := schedule.LoadZone(timeZone)
	if err != nil {
		zone = time.UTC
	}
	now := s.deps.Clock.Now()
	createdCount, err := queries.CreateUserIfAbsent(ctx, db.CreateUserIfAbsentParams{
		ID: uuid.New(), Email: email, TimeZone: zone.String(), CreatedAt: now,
	})
	if err != nil {
		return db.User{}, fmt.Errorf("create the user: %w", err)
	}
	user, err := queries.LockUserByEmail(ctx, email)
	if err != nil {
		return db.User{}, mapMissingUser(err)
	}
	if createdCount == 0 {
		return user, nil
	}
	return user, credit.GrantSignup(ctx, queries, user.ID, now)
}
