package lovedone

import (
	"context"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/schedule"
)

// List returns the user's loved ones by name.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]api.LovedOne, error) {
	return s.loadLovedOnes(ctx, userID, nil)
}

// Get returns one of the user's loved ones.
func (s *Service) Get(ctx context.Context, userID, lovedOneID uuid.UUID) (api.LovedOne, error) {
	lovedOnes, err := s.loadLovedOnes(ctx, userID, &lovedOneID)
	if err != nil {
		return api.LovedOne{}, err
	}
	if len(lovedOnes) == 0 {
		return api.LovedOne{}, problem.NotFound("loved one")
	}
	return lovedOnes[0], nil
}

func (s *Service) loadLovedOnes(ctx context.Context, userID uuid.UUID, lovedOneID *uuid.UUID) ([]api.LovedOne, error) {
	queries, now := s.deps.Queries, s.deps.Clock.Now()
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return nil, problem.MapNoRows(err, "user")
	}
	today := schedule.ToLocal(now, schedule.LoadStoredZone(user.TimeZone))
	staleBefore, dueBefore := getDetailsCheckBounds(now)
	rows, err := queries.ListLovedOnes(ctx, db.ListLovedOnesParams{
		UserID: userID, LovedOneID: lovedOneID, StaleBefore: staleBefore, DueBefore: dueBefore,
	})
	if err != nil {
		return nil, err
	}
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.LovedOne.ID
	}
	contactRows, err := queries.ListTrustedContacts(ctx, ids)
	if err != nil {
		return nil, err
	}
	contacts := make(map[uuid.UUID][]api.TrustedContact)
	for _, row := range contactRows {
		contacts[row.LovedOneID] = append(contacts[row.LovedOneID], convertTrustedContact(row, user))
	}
	heldCounts, err := delivery.CountHeld(ctx, queries, ids)
	if err != nil {
		return nil, err
	}

	lovedOnes := make([]api.LovedOne, len(rows))
	for index, row := range rows {
		lovedOnes[index] = convertLovedOne(row, contacts[row.LovedOne.ID], today)
		lovedOnes[index].HeldCount = heldCounts[row.LovedOne.ID]
	}
	return lovedOnes, nil
}

func convertLovedOne(row db.ListLovedOnesRow, contacts []api.TrustedContact, today time.Time) api.LovedOne {
	stored := row.LovedOne
	lovedOne := api.LovedOne{
		ID:                stored.ID,
		Name:              stored.Name,
		Relationship:      stored.Relationship,
		Email:             stored.Email,
		MobileE164:        stored.MobileE164,
		NoDirectContact:   stored.NoDirectContact,
		TrustedContacts:   append([]api.TrustedContact{}, contacts...),
		ScheduledCount:    row.ScheduledCount,
		NeedsDetailsCheck: row.NeedsDetailsCheck,
	}
	if birthday := schedule.NewBirthday(stored.BirthdayMonth, stored.BirthdayDay, stored.BirthdayYear); birthday != nil {
		lovedOne.Birthday = (*api.Birthday)(birthday)
		lovedOne.Age = birthday.GetAge(today)
		lovedOne.NextBirthday = new(birthday.GetNextDate(today).Format(schedule.LocalDateLayout))
	}
	return lovedOne
}

func convertTrustedContact(row db.TrustedContact, sender db.User) api.TrustedContact {
	if row.IsSender {
		row.Name, row.Email = sender.DisplayName, sender.Email
	}
	return api.TrustedContact{
		ID: row.ID, Name: row.Name, Email: row.Email, MobileE164: row.MobileE164,
		IsSender: row.IsSender, IntroducedAt: row.IntroducedAt,
	}
}
