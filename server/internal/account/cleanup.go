package account

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/ratelimit"
)

// DeleteExpired deletes the expired codes, sessions and rate limit windows.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return errors.Join(
		s.deps.Queries.DeleteExpiredVerificationCodes(ctx, s.deps.Clock.Now()),
		s.deps.Queries.DeleteExpiredSessions(ctx, time.Now()),
		s.deps.Queries.DeleteExpiredRateLimits(ctx, time.Now()),
	)
}

// DeleteSignInState deletes the sessions, codes and rate limit windows of user.
func DeleteSignInState(ctx context.Context, queries *db.Queries, user db.User) error {
	if err := queries.DeleteSessionsOfUser(ctx, user.ID); err != nil {
		return fmt.Errorf("delete the sessions: %w", err)
	}
	if err := deleteCodes(ctx, queries, user); err != nil {
		return err
	}
	addressLimits := slices.Clone(passwordAttemptLimits)
	for purpose := range codeEmailTexts {
		addressLimits = append(addressLimits, getCodeLimits(purpose)...)
	}
	if err := resetLimits(ctx, queries, *user.Email, addressLimits); err != nil {
		return err
	}
	return resetLimits(ctx, queries, user.ID.String(), []ratelimit.Limit{passwordChangeLimit, emailChangeLimit})
}

// deleteCodes deletes the codes that were sent to user or that user asked for.
func deleteCodes(ctx context.Context, queries *db.Queries, user db.User) error {
	err := queries.DeleteVerificationCodesOfUser(ctx, db.DeleteVerificationCodesOfUserParams{Email: *user.Email, UserID: user.ID})
	if err != nil {
		return fmt.Errorf("delete the codes: %w", err)
	}
	return nil
}
