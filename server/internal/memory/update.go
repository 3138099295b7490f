package memory

import (
	"context"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/schedule"
	"yearpost.app/server/internal/upload"
)

// StageMedia declares the new files of an edit. They stay invisible until Update names them.
func (s *Service) StageMedia(ctx context.Context, userID, memoryID uuid.UUID, declarations []api.MediaDeclaration) (api.UploadState, error) {
	var state api.UploadState
	err := s.changeMemory(ctx, userID, memoryID, func(c change) (err error) {
		if err := c.checkEditable(); err != nil {
			return err
		}
		state.Status = api.MemoryStatus(c.memory.Status)
		state.Uploads, err = upload.New(s.deps).Stage(ctx, c.queries, memoryID, declarations, c.now)
		return err
	})
	return state, err
}

// Update reschedules a memory, replaces its content, or both. After an error nothing has changed.
func (s *Service) Update(ctx context.Context, userID, memoryID uuid.UUID, request api.UpdateMemoryJSONRequestBody) (api.Memory, error) {
	if request.LocalDateTime == nil && request.TimeZone != nil {
		return api.Memory{}, problem.ForField("localDateTime", problem.ErrRequired)
	}
	err := s.changeMemory(ctx, userID, memoryID, func(c change) error {
		if err := c.checkEditable(); err != nil {
			return err
		}
		if err := c.checkRevision(ctx, request.Revision, request.Content); err != nil {
			return err
		}
		if request.LocalDateTime != nil {
			if err := c.reschedule(ctx, *request.LocalDateTime, request.TimeZone); err != nil {
				return err
			}
		}
		if request.Content != nil {
			if err := s.replaceContent(ctx, c, *request.Content); err != nil {
				return err
			}
		}
		return c.publish(ctx)
	})
	if err != nil {
		return api.Memory{}, err
	}
	return s.Get(ctx, userID, memoryID)
}

func (c change) checkEditable() error {
	switch {
	case isKept(c.memory):
		return nil
	case c.memory.Status != db.MemoryStatusScheduled:
		return newStatusError(c.memory)
	case !c.now.Before(schedule.GetLockTime(*c.memory.DeliverAt)):
		return problem.New(api.ProblemCodeMemoryLocked, "the memory is about to be delivered")
	}
	return nil
}

// reschedule keeps the memory's credit if it covers the new date, and swaps it otherwise. A nil
// timeZone means the memory's own.
func (c change) reschedule(ctx context.Context, localDateTime string, timeZone *string) error {
	if c.memory.Status != db.MemoryStatusScheduled {
		return newStatusError(c.memory)
	}
	if timeZone == nil {
		timeZone = c.memory.TimeZone
	}
	slot, err := schedule.ParseSlot(localDateTime, *timeZone)
	if err != nil {
		return err
	}
	if isUnchanged := slot.DeliverAt.Equal(*c.memory.DeliverAt) && slot.Zone.String() == *c.memory.TimeZone; isUnchanged {
		return nil
	}
	dateRange, err := slot.GetRange(c.now)
	if err != nil {
		return err
	}
	creditKind := *c.memory.CreditKind
	if !credit.CoversRange(creditKind, dateRange) {
		if err := credit.Refund(ctx, c.queries, c.memory.ID, c.now); err != nil {
			return err
		}
		if creditKind, err = credit.Consume(ctx, c.queries, c.memory, dateRange, c.now); err != nil {
			return err
		}
	}
	return c.saveSchedule(ctx, slot, creditKind, *c.memory.WrittenAt)
}

func (s *Service) replaceContent(ctx context.Context, c change, content api.MemoryContent) error {
	text, err := parseText("content.", content.Title, content.Body)
	if err != nil {
		return err
	}
	if err := c.checkParties(ctx, content.LovedOneID); err != nil {
		return err
	}
	if err := upload.Commit(ctx, c.queries, c.memory.ID, content.MediaIds); err != nil {
		return err
	}
	if err := s.saveText(ctx, c.queries, c.memory.ID, content.LovedOneID, text, c.now); err != nil {
		return err
	}
	if content.LovedOneID == c.memory.LovedOneID || isKept(c.memory) {
		return nil
	}
	// The previous recipient may already hold the link, and must not open another person's memory.
	if err := c.queries.DeleteLinksOfMemory(ctx, c.memory.ID); err != nil {
		return err
	}
	return link.Insert(ctx, c.queries, link.NewRecipientLink(s.deps.Keyring, c.memory.ID, c.now))
}
