package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

const (
	// sessionLifetime counts from the last refresh.
	sessionLifetime    = 365 * day
	refreshGracePeriod = 30 * time.Second
)

var errSessionRevoked = problem.New(api.ProblemCodeUnauthenticated, "the session is revoked")

// Identity is the user and the session of an access token.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// StartSession signs userID in. The caller has already authenticated the user.
func (s *Service) StartSession(ctx context.Context, queries *db.Queries, userID uuid.UUID) (api.Tokens, error) {
	session, err := queries.CreateSession(ctx, db.CreateSessionParams{
		ID: uuid.New(), UserID: userID, ExpiresAt: time.Now().Add(sessionLifetime),
	})
	if err != nil {
		return api.Tokens{}, fmt.Errorf("create the session: %w", err)
	}
	return s.issueTokens(session)
}

// Authenticate checks an access token against its session, so a revocation applies at once.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	claims, err := s.parseToken(accessToken, token)
	if err != nil {
		return Identity{}, err
	}
	session, err := s.deps.Queries.GetSession(ctx, claims.SessionID)
	if err != nil {
		return Identity{}, mapMissingSession(err)
	}
	if session.GenerationUsedAt == nil && claims.Generation == session.Generation {
		err := s.deps.Queries.MarkSessionGenerationUsed(ctx, db.MarkSessionGenerationUsedParams{
			ID: session.ID, Generation: claims.Generation, Now: time.Now(),
		})
		if err != nil {
			return Identity{}, fmt.Errorf("mark the session as used: %w", err)
		}
	}
	return Identity{UserID: session.UserID, SessionID: session.ID}, nil
}

// RefreshTokens rotates a refresh token. A replaced token returns the current tokens during the
// grace period. After it, the token must be a copy, and the whole session is revoked.
func (s *Service) RefreshTokens(ctx context.Context, token string) (tokens api.Tokens, err error) {
	claims, err := s.parseToken(refreshToken, token)
	if err != nil {
		return api.Tokens{}, err
	}
	isReused := false
	err = s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		session, err := tx.LockSession(ctx, claims.SessionID)
		switch {
		case err != nil:
			return mapMissingSession(err)
		// A token is ahead of its session after the database is restored from a backup.
		case claims.Generation >= session.Generation:
			tokens, err = s.rotateSession(ctx, tx.Queries, session.ID)
		case claims.Generation == session.Generation-1 && isInGracePeriod(session):
			tokens, err = s.issueTokens(session)
		default:
			isReused = true
			err = tx.DeleteSession(ctx, session.ID)
		}
		return err
	})
	if err == nil && isReused {
		s.deps.Logger.WarnContext(ctx, "refresh token reused; session revoked", "userId", claims.Subject)
		return api.Tokens{}, errSessionRevoked
	}
	return tokens, err
}

// isInGracePeriod counts from the first use of the new tokens, not from the rotation. Until that
// use the response may have been lost, and a network error must not sign the user out.
func isInGracePeriod(session db.Session) bool {
	return session.GenerationUsedAt == nil || time.Since(*session.GenerationUsedAt) <= refreshGracePeriod
}

// SignOut revokes the session of a refresh token. An invalid or expired token has none to revoke.
func (s *Service) SignOut(ctx context.Context, token string) error {
	if claims, err := s.parseToken(refreshToken, token); err == nil {
		return s.deps.Queries.DeleteSession(ctx, claims.SessionID)
	}
	return nil
}

// rotateUsedSession returns the current tokens if no request has used them. Their response may
// have been lost, and another rotation would make the client's refresh token look like a copy.
func (s *Service) rotateUsedSession(ctx context.Context, queries *db.Queries, sessionID uuid.UUID) (api.Tokens, error) {
	session, err := queries.LockSession(ctx, sessionID)
	if err != nil {
		return api.Tokens{}, mapMissingSession(err)
	}
	if session.GenerationUsedAt == nil {
		return s.issueTokens(session)
	}
	return s.rotateSession(ctx, queries, sessionID)
}

func (s *Service) rotateSession(ctx context.Context, queries *db.Queries, sessionID uuid.UUID) (api.Tokens, error) {
	session, err := queries.RotateSession(ctx, db.RotateSessionParams{ID: sessionID, ExpiresAt: time.Now().Add(sessionLifetime)})
	if err != nil {
		return api.Tokens{}, mapMissingSession(err)
	}
	return s.issueTokens(session)
}

// mapMissingSession leaves a database fault an internal error: a 401 would sign the user out.
func mapMissingSession(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return errSessionRevoked
	}
	return fmt.Errorf("query the session: %w", err)
}
