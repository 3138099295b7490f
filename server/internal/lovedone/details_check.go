package lovedone

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/schedule"
)

const (
	detailsCheckLeadTime = 30 * 24 * time.Hour
	reminderBatchSize    = 200
)

// ConfirmDetails records that a loved one's addresses are still right.
func (s *Service) ConfirmDetails(ctx context.Context, userID, lovedOneID uuid.UUID) error {
	return s.deps.Queries.ConfirmLovedOneDetails(ctx, db.ConfirmLovedOneDetailsParams{
		ID: lovedOneID, UserID: userID, Now: s.deps.Clock.Now(),
	})
}

// SendDetailsReminders emails each sender who has a delivery within 30 days to a loved one whose
// details are more than a year old, at most once a year for each loved one.
func (s *Service) SendDetailsReminders(ctx context.Context) error {
	for {
		reminderCount, err := s.sendReminderBatch(ctx)
		if err != nil || reminderCount < reminderBatchSize {
			return err
		}
	}
}

func (s *Service) sendReminderBatch(ctx context.Context) (reminderCount int, err error) {
	now := s.deps.Clock.Now()
	staleBefore, dueBefore := getDetailsCheckBounds(now)
	err = s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		reminders, err := tx.ClaimDetailsReminders(ctx, db.ClaimDetailsRemindersParams{
			Now: now, StaleBefore: staleBefore, DueBefore: dueBefore, BatchSize: reminderBatchSize,
		})
		if err != nil || len(reminders) == 0 {
			return err
		}
		emails := make([]notice.Email, len(reminders))
		for index, reminder := range reminders {
			emails[index] = notice.Email{To: reminder.SenderEmail, Content: buildReminderEmail(reminder)}
		}
		reminderCount = len(reminders)
		return notice.EnqueueBulkEmails(ctx, s.deps, tx.Tx, emails)
	})
	return reminderCount, err
}

// getDetailsCheckBounds returns the bounds of a check: details saved before staleBefore need one
// when a delivery is due before dueBefore.
func getDetailsCheckBounds(now time.Time) (staleBefore, dueBefore time.Time) {
	return schedule.AddYears(now, -1), now.Add(detailsCheckLeadTime)
}

func buildReminderEmail(reminder db.ClaimDetailsRemindersRow) message.Email {
	instruction := fmt.Sprintf("Open Yearpost, go to Loved ones and check the email address and mobile number for %s.", reminder.Name)
	if reminder.NoDirectContact {
		instruction = fmt.Sprintf(
			"Open Yearpost, go to Loved ones and check the trusted contacts for %[1]s. If %[1]s now has an email address or a phone, you can add it there.",
			reminder.Name,
		)
	}
	return message.Email{
		Subject: fmt.Sprintf("Can we still reach %s?", reminder.Name),
		Heading: "Still right?",
		Paragraphs: []string{
			fmt.Sprintf("Your memory for %s arrives within 30 days, and you last saved their details more than a year ago.", reminder.Name),
			instruction,
			"If nothing has changed, there is nothing to do. The memory goes out on its day.",
		},
	}
}
