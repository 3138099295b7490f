package memory

import (
	"context"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/schedule"
)

// ListScheduleOptions returns the quick options and the bounds of a custom date.
func (s *Service) ListScheduleOptions(ctx context.Context, userID uuid.UUID, request api.ListScheduleOptionsJSONRequestBody) (api.ScheduleOptions, error) {
	zone, err := schedule.LoadZone(request.TimeZone)
	if err != nil {
		return api.ScheduleOptions{}, problem.ForField("timeZone", err)
	}
	birthday, err := s.findBirthday(ctx, userID, request.LovedOneID)
	if err != nil {
		return api.ScheduleOptions{}, err
	}
	return schedule.ListOptions(s.deps.Clock.Now(), zone, birthday), nil
}

// Quote returns what confirming or rescheduling for a date would do, and changes nothing.
func (s *Service) Quote(ctx context.Context, userID uuid.UUID, request api.QuoteScheduleJSONRequestBody) (api.Quote, error) {
	slot, err := schedule.ParseSlot(request.LocalDateTime, request.TimeZone)
	if err != nil {
		return api.Quote{}, err
	}
	birthday, err := s.findBirthday(ctx, userID, request.LovedOneID)
	if err != nil {
		return api.Quote{}, err
	}
	var memory db.Memory
	if request.MemoryID != nil {
		if memory, err = s.getOwnedMemory(ctx, userID, *request.MemoryID); err != nil {
			return api.Quote{}, err
		}
	}
	now := s.deps.Clock.Now()
	dateRange, err := slot.GetRange(now)
	if err != nil {
		return api.Quote{}, err
	}
	quote := api.Quote{
		DeliverAt:     slot.DeliverAt,
		LocalDateTime: slot.Local.Format(schedule.LocalDateTimeLayout),
		Range:         api.CreditKind(dateRange),
		Age:           birthday.GetAge(slot.Local),
	}
	return s.quoteCredit(ctx, userID, memory, quote, now)
}

// quoteCredit completes quote with its credit fields. memory is zero when none is being moved.
func (s *Service) quoteCredit(ctx context.Context, userID uuid.UUID, memory db.Memory, quote api.Quote, now time.Time) (api.Quote, error) {
	dateRange := db.CreditKind(quote.Range)
	if memory.Status == db.MemoryStatusScheduled {
		heldKind := api.CreditKind(*memory.CreditKind)
		if credit.CoversRange(*memory.CreditKind, dateRange) {
			quote.KeepsCredit, quote.CreditKind = true, &heldKind
			return quote, nil
		}
		isRefundable, err := credit.IsRefundable(ctx, s.deps.Queries, memory.ID, now)
		if err != nil {
			return api.Quote{}, err
		}
		if isRefundable {
			quote.RefundedKind = &heldKind
		}
	}
	grant, err := credit.FindGrant(ctx, s.deps.Queries, userID, dateRange, now)
	if grant != nil {
		quote.CreditKind = new(api.CreditKind(grant.Kind))
	}
	return quote, err
}

// findBirthday returns nil if lovedOneID is nil or the loved one has no birthday.
func (s *Service) findBirthday(ctx context.Context, userID uuid.UUID, lovedOneID *uuid.UUID) (*schedule.Birthday, error) {
	if lovedOneID == nil {
		return nil, nil
	}
	lovedOne, err := getLovedOne(ctx, s.deps.Queries, userID, *lovedOneID)
	return schedule.NewBirthday(lovedOne.BirthdayMonth, lovedOne.BirthdayDay, lovedOne.BirthdayYear), err
}
