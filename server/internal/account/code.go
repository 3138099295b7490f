package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/usertext"
)

const (
	codeValueCount  = 1_000_000
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	// resendAfterSec is the app's countdown. The enforced limits are those of getCodeLimits.
	resendAfterSec  = 30
	codeSendTimeout = 20 * time.Second
)

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// CodeScope says what a code is valid for.
type CodeScope struct {
	// Email is the normalized address that receives the code.
	Email   string
	Purpose db.CodePurpose
	// UserID is set only for an email change.
	UserID *uuid.UUID
}

// SendCode emails a new code that replaces the previous one of scope. It never reads the users
// table, so neither its result nor its duration depends on whether the address has an account.
func (s *Service) SendCode(ctx context.Context, scope CodeScope) (api.CodeSent, error) {
	if err := s.consumeLimits(ctx, scope.Email, getCodeLimits(scope.Purpose)...); err != nil {
		return api.CodeSent{}, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return api.CodeSent{}, fmt.Errorf("generate a code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := s.hashSecret(code)
	if err != nil {
		return api.CodeSent{}, err
	}
	err = s.deps.Queries.SaveVerificationCode(ctx, db.SaveVerificationCodeParams{
		Email: scope.Email, Purpose: scope.Purpose, UserID: scope.UserID,
		CodeHash: codeHash, ExpiresAt: s.deps.Clock.Now().Add(codeLifetime),
	})
	if err != nil {
		return api.CodeSent{}, fmt.Errorf("save the code: %w", err)
	}
	return api.CodeSent{ResendAfterSec: resendAfterSec}, s.sendCodeEmail(ctx, scope, code)
}

// sendCodeEmail bypasses the job queue, whose arguments would store the code in plain text.
func (s *Service) sendCodeEmail(ctx context.Context, scope CodeScope, code string) error {
	email, err := buildCodeEmail(scope.Purpose, code).Render(scope.Email)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, codeSendTimeout)
	defer cancel()
	err = s.deps.Mail.Send(ctx, email)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return problem.ForField("email", problem.ErrUnreachable)
	}
	if err != nil {
		return fmt.Errorf("send the code: %w", err)
	}
	return nil
}

// RedeemCode checks typedCode and then runs action in the transaction that deletes the code, so a
// code authorizes one action and survives an action that fails.
func (s *Service) RedeemCode(ctx context.Context, scope CodeScope, typedCode string, action func(tx platform.Transaction) error) error {
	code, err := parseCode(typedCode)
	if err != nil {
		return problem.ForField("code", err)
	}
	codeHash, err := s.checkCode(ctx, scope, code)
	if err != nil {
		return err
	}
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		deletedCount, err := tx.DeleteVerificationCode(ctx, db.DeleteVerificationCodeParams{
			Email: scope.Email, Purpose: scope.Purpose, CodeHash: codeHash,
		})
		if err != nil {
			return fmt.Errorf("delete the code: %w", err)
		}
		if deletedCount == 0 {
			return problem.New(api.ProblemCodeCodeExpired, "the code was used or replaced")
		}
		return action(tx)
	})
}

// checkCode commits the attempt before it compares, so concurrent guesses cannot exceed the limit.
func (s *Service) checkCode(ctx context.Context, scope CodeScope, code string) (codeHash string, err error) {
	stored, err := s.deps.Queries.CountVerificationAttempt(ctx, db.CountVerificationAttemptParams{
		Email: scope.Email, Purpose: scope.Purpose, UserID: scope.UserID, Now: s.deps.Clock.Now(),
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return "", problem.New(api.ProblemCodeCodeExpired, "the address has no valid code")
	case err != nil:
		return "", fmt.Errorf("count the attempt: %w", err)
	case stored.AttemptCount > maxCodeAttempts:
		return "", problem.New(api.ProblemCodeTooManyAttempts, "a code allows %d attempts", maxCodeAttempts)
	case !matchesHash(code, stored.CodeHash):
		return "", problem.New(api.ProblemCodeCodeWrong, "the code does not match")
	}
	return stored.CodeHash, nil
}

// parseCode accepts a code as it is pasted, such as "123 456", "123-456" or full-width digits.
func parseCode(text string) (string, error) {
	code := strings.Map(func(character rune) rune {
		if character == '-' || usertext.IsInvisible(character) {
			return -1
		}
		return character
	}, norm.NFKC.String(text))
	if code == "" {
		return "", problem.ErrRequired
	}
	if !codePattern.MatchString(code) {
		return "", problem.ErrInvalid
	}
	return code, nil
}

func (s *Service) hashSecret(secret string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), s.deps.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash with bcrypt: %w", err)
	}
	return string(hash), nil
}

func matchesHash(secret, hash string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil
}
