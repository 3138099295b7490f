package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/database"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

// RequestEmailChange emails a code to the new address, whether or not another account has it.
func (s *Service) RequestEmailChange(ctx context.Context, userID uuid.UUID, typedEmail string) (api.CodeSent, error) {
	email, err := ParseEmailField(typedEmail)
	if err != nil {
		return api.CodeSent{}, err
	}
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return api.CodeSent{}, err
	}
	if user.Email == email {
		return api.CodeSent{}, problem.ForField("email", problem.ErrDuplicate)
	}
	if err := s.consumeLimits(ctx, userID.String(), emailChangeLimit); err != nil {
		return api.CodeSent{}, err
	}
	return s.SendCode(ctx, CodeScope{Email: email, Purpose: db.CodePurposeEmailChange, UserID: &userID})
}

// VerifyEmailChange moves the account to the new address and notifies the old one. Only a caller
// with the right code, who reads that mailbox, learns that the address has an account.
func (s *Service) VerifyEmailChange(ctx context.Context, userID uuid.UUID, request api.VerifyEmailChangeJSONRequestBody) (api.User, error) {
	email, err := ParseEmailField(request.Email)
	if err != nil {
		return api.User{}, err
	}
	user, err := s.GetUser(ctx, userID)
	if err != nil || user.Email == email {
		return user, err
	}
	scope := CodeScope{Email: email, Purpose: db.CodePurposeEmailChange, UserID: &userID}
	err = s.RedeemCode(ctx, scope, request.Code, func(tx platform.Transaction) error {
		return s.changeEmail(ctx, tx, userID, email)
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, userID)
}

func (s *Service) changeEmail(ctx context.Context, tx platform.Transaction, userID uuid.UUID, email string) error {
	previous, err := tx.LockUser(ctx, userID)
	if err != nil {
		return mapMissingUser(err)
	}
	err = tx.UpdateUserEmail(ctx, db.UpdateUserEmailParams{ID: userID, Email: email})
	if database.ViolatesConstraint(err, "users_email_unique") {
		return problem.New(api.ProblemCodeEmailTaken, "another account has this address")
	}
	if err != nil {
		return fmt.Errorf("store the email address: %w", err)
	}
	if err := deleteCodes(ctx, tx.Queries, previous); err != nil {
		return err
	}
	return notice.EnqueueEmail(ctx, s.deps, tx.Tx, *previous.Email, buildEmailChangedEmail(email))
}
