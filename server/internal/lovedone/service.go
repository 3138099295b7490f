// Package lovedone keeps the people that memories go to, and their trusted contacts.
package lovedone

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

const maxLovedOneCount = 200

// Service reads and changes a user's loved ones.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service { return &Service{deps: deps} }

// Save creates or replaces a loved one. Deliveries read the addresses when they start, so the
// change applies to every scheduled memory.
func (s *Service) Save(ctx context.Context, userID, lovedOneID uuid.UUID, input api.LovedOneInput) error {
	now := s.deps.Clock.Now()
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		user, err := tx.LockUser(ctx, userID)
		if err != nil {
			return problem.MapNoRows(err, "user")
		}
		if err := checkSavable(ctx, tx, userID, lovedOneID); err != nil {
			return err
		}
		parsed, err := parseDetails(input, *user.Email, now)
		if err != nil {
			return err
		}

		row := db.UpsertLovedOneParams{
			ID: lovedOneID, UserID: userID, Name: parsed.name, Relationship: parsed.relationship,
			Email: parsed.email, MobileE164: parsed.mobileE164, NoDirectContact: parsed.noDirectContact, Now: now,
		}
		if birthday := parsed.birthday; birthday != nil {
			row.BirthdayMonth, row.BirthdayDay, row.BirthdayYear = &birthday.Month, &birthday.Day, birthday.Year
		}
		rowCount, err := tx.UpsertLovedOne(ctx, row)
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return problem.NotFound("loved one")
		}
		return replaceTrustedContacts(ctx, tx, lovedOneID, parsed.trustedContacts)
	})
}

// Delete erases a loved one's details. The memories that were delivered to them keep working.
func (s *Service) Delete(ctx context.Context, userID, lovedOneID uuid.UUID) error {
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return problem.MapNoRows(err, "user")
		}
		lovedOne, err := findOwned(ctx, tx, userID, lovedOneID)
		if err != nil || lovedOne.DeletedAt != nil {
			return err
		}
		hasPendingMemories, err := tx.HasPendingMemories(ctx, lovedOneID)
		if err != nil {
			return err
		}
		if hasPendingMemories {
			return problem.New(api.ProblemCodeLovedOneHasMemories, "memories are scheduled or being delivered")
		}
		if err := replaceTrustedContacts(ctx, tx, lovedOneID, nil); err != nil {
			return err
		}
		return tx.EraseLovedOne(ctx, db.EraseLovedOneParams{ID: lovedOneID, Now: s.deps.Clock.Now()})
	})
}

func checkSavable(ctx context.Context, tx platform.Transaction, userID, lovedOneID uuid.UUID) error {
	existing, err := tx.FindLovedOneByID(ctx, lovedOneID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		lovedOneCount, err := tx.CountLovedOnes(ctx, userID)
		if err == nil && lovedOneCount >= maxLovedOneCount {
			return problem.New(api.ProblemCodeTooManyLovedOnes, "an account holds at most %d loved ones", maxLovedOneCount)
		}
		return err
	case err != nil:
		return err
	case existing.UserID != userID:
		return problem.NotFound("loved one")
	case existing.DeletedAt != nil:
		return problem.New(api.ProblemCodeLovedOneDeleted, "the loved one is deleted")
	default:
		return nil
	}
}

func findOwned(ctx context.Context, tx platform.Transaction, userID, lovedOneID uuid.UUID) (db.LovedOne, error) {
	lovedOne, err := tx.FindLovedOneByID(ctx, lovedOneID)
	if err == nil && lovedOne.UserID != userID {
		return db.LovedOne{}, problem.NotFound("loved one")
	}
	return lovedOne, problem.MapNoRows(err, "loved one")
}

func replaceTrustedContacts(ctx context.Context, tx platform.Transaction, lovedOneID uuid.UUID, contacts []api.TrustedContact) error {
	keptIDs := make([]uuid.UUID, len(contacts))
	for position, contact := range contacts {
		keptIDs[position] = contact.ID
		if contact.IsSender {
			contact.Email = nil
		}
		rowCount, err := tx.UpsertTrustedContact(ctx, db.UpsertTrustedContactParams{
			ID: contact.ID, LovedOneID: lovedOneID, Position: position, IsSender: contact.IsSender,
			Name: contact.Name, Email: contact.Email, MobileE164: contact.MobileE164,
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return problem.NotFound("trusted contact")
		}
	}
	return tx.DeleteOtherTrustedContacts(ctx, db.DeleteOtherTrustedContactsParams{LovedOneID: lovedOneID, KeptIds: keptIDs})
}
