package lovedone

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/ratelimit"
)

var introductionLimit = ratelimit.Limit{Name: "introduction", Max: 10, Window: 24 * time.Hour}

// Introduce sends a trusted contact one message that explains the role: an email, or a text if
// they have no email. It sends again only after the contact's addresses change.
func (s *Service) Introduce(ctx context.Context, userID, lovedOneID, trustedContactID uuid.UUID) error {
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		sender, err := tx.LockUser(ctx, userID)
		if err != nil {
			return problem.MapNoRows(err, "user")
		}
		lovedOne, err := findOwned(ctx, tx, userID, lovedOneID)
		if err != nil {
			return err
		}
		contact, err := tx.FindTrustedContact(ctx, db.FindTrustedContactParams{ID: trustedContactID, LovedOneID: lovedOneID})
		switch {
		case err != nil:
			return problem.MapNoRows(err, "trusted contact")
		case contact.IntroducedAt != nil:
			return nil
		case contact.IsSender:
			return problem.New(api.ProblemCodeNothingToSend, "the trusted contact is the sender")
		case sender.DisplayName == "":
			return problem.New(api.ProblemCodeDisplayNameRequired, "an introduction names the sender")
		}

		if err := ratelimit.Consume(ctx, tx.Queries, introductionLimit, userID.String(), time.Now()); err != nil {
			return err
		}
		err = tx.MarkTrustedContactIntroduced(ctx, db.MarkTrustedContactIntroducedParams{ID: contact.ID, Now: s.deps.Clock.Now()})
		if err != nil {
			return err
		}
		if contact.Email != nil {
			return notice.EnqueueEmail(ctx, s.deps, tx.Tx, *contact.Email, buildIntroductionEmail(sender.DisplayName, lovedOne.Name, contact.Name))
		}
		return notice.EnqueueText(ctx, s.deps, tx.Tx, *contact.MobileE164, buildIntroductionText(sender.DisplayName, lovedOne.Name))
	})
}

func buildIntroductionEmail(senderName, lovedOneName, contactName string) message.Email {
	return message.Email{
		Subject: fmt.Sprintf("%s chose you as a trusted contact for %s", senderName, lovedOneName),
		Eyebrow: "From " + senderName,
		Heading: "You are a trusted contact for " + lovedOneName,
		Paragraphs: []string{
			fmt.Sprintf("Hello %s. %s uses Yearpost to send memories that arrive on a chosen day, sometimes years from now.", contactName, senderName),
			fmt.Sprintf("%s has no email or phone yet, so those memories come to you. When one arrives, open it together or pass it on from its page.", lovedOneName),
			fmt.Sprintf("There is nothing to do today. If your address changes, or you would rather not, tell %s.", senderName),
		},
		Footnotes: []string{"You need no app and no account. Yearpost never asks you for a password or a payment."},
	}
}

func buildIntroductionText(senderName, lovedOneName string) string {
	return fmt.Sprintf(
		"%s chose you on Yearpost as a trusted contact for %s. Memories will come to you to pass on. Nothing to do today.",
		senderName, lovedOneName,
	)
}
