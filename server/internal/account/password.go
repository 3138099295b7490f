package account

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the input limit of bcrypt.
	maxPasswordBytes = 72
)

var errCredentialsWrong = problem.New(api.ProblemCodeCredentialsWrong, "the email address or the password is wrong")

// SignInWithPassword starts a session. An unknown address, an account without a password and a
// wrong password give the same error.
func (s *Service) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordJSONRequestBody) (tokens api.Tokens, err error) {
	email, err := ParseEmailField(request.Email)
	if err != nil {
		return api.Tokens{}, err
	}
	password, err := parsePasswordField(request.Password)
	if err != nil {
		return api.Tokens{}, err
	}
	if err := s.consumeLimits(ctx, email, passwordAttemptLimits...); err != nil {
		return api.Tokens{}, err
	}
	user, err := s.checkPassword(ctx, email, password)
	if err != nil {
		return api.Tokens{}, err
	}
	err = s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		// The comparison ran without a lock, so the password may have changed since.
		locked, err := tx.LockUser(ctx, user.ID)
		if err != nil {
			return mapMissingUser(err)
		}
		if *locked.PasswordHash != *user.PasswordHash {
			return errCredentialsWrong
		}
		if err := resetLimits(ctx, tx.Queries, email, passwordAttemptLimits); err != nil {
			return err
		}
		tokens, err = s.StartSession(ctx, tx.Queries, user.ID)
		return err
	})
	return tokens, err
}

func (s *Service) checkPassword(ctx context.Context, email, password string) (db.User, error) {
	user, err := s.deps.Queries.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return db.User{}, fmt.Errorf("get the user: %w", err)
	}
	if user.PasswordHash == nil {
		// Hashing takes as long as a comparison, so the response time reveals no account.
		_, _ = s.hashSecret(password)
		return db.User{}, errCredentialsWrong
	}
	if !matchesHash(password, *user.PasswordHash) {
		return db.User{}, errCredentialsWrong
	}
	return user, nil
}

// SetPassword stores the password, revokes every other session and rotates the caller's. The
// caller's session is kept so that a lost response does not sign the user out.
func (s *Service) SetPassword(ctx context.Context, caller Identity, typedPassword string) (tokens api.Tokens, err error) {
	if err := s.consumeLimits(ctx, caller.UserID.String(), passwordChangeLimit); err != nil {
		return api.Tokens{}, err
	}
	passwordHash, err := s.hashNewPassword(typedPassword)
	if err != nil {
		return api.Tokens{}, err
	}
	err = s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		user, err := tx.LockUser(ctx, caller.UserID)
		if err != nil {
			return mapMissingUser(err)
		}
		if err := tx.UpdateUserPassword(ctx, db.UpdateUserPasswordParams{ID: user.ID, PasswordHash: passwordHash}); err != nil {
			return fmt.Errorf("store the password: %w", err)
		}
		err = tx.DeleteOtherSessionsOfUser(ctx, db.DeleteOtherSessionsOfUserParams{UserID: user.ID, KeptSessionID: caller.SessionID})
		if err != nil {
			return fmt.Errorf("revoke the other sessions: %w", err)
		}
		if err := resetLimits(ctx, tx.Queries, *user.Email, passwordAttemptLimits); err != nil {
			return err
		}
		if tokens, err = s.rotateUsedSession(ctx, tx.Queries, caller.SessionID); err != nil {
			return err
		}
		return notice.EnqueueEmail(ctx, s.deps, tx.Tx, *user.Email, passwordSetEmail)
	})
	return tokens, err
}

func (s *Service) hashNewPassword(typedPassword string) (string, error) {
	password, err := parsePasswordField(typedPassword)
	if err != nil {
		return "", err
	}
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", problem.ForField("password", problem.ErrTooShort)
	}
	return s.hashSecret(password)
}

// parsePasswordField composes accents, which keyboards encode in different ways. Spaces are kept.
func parsePasswordField(text string) (string, error) {
	password := norm.NFC.String(text)
	if password == "" {
		return "", problem.ForField("password", problem.ErrRequired)
	}
	if len(password) > maxPasswordBytes {
		return "", problem.ForField("password", problem.ErrTooLong)
	}
	return password, nil
}
