package openpage

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/internal/content"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/richtext"
	"yearpost.app/server/internal/schedule"
)

// memorySummary is a confirmed memory with its people, and without its body and files.
type memorySummary struct {
	db.GetPageMemoryRow
	Zone *time.Location
}

// memoryContent is everything that a memory holds.
type memoryContent struct {
	memorySummary
	Body  richtext.Node
	Media []db.MediaItem
}

func (h *handlers) loadSummary(ctx context.Context, memoryID uuid.UUID) (memorySummary, error) {
	row, err := h.deps.Queries.GetPageMemory(ctx, memoryID)
	if err != nil {
		return memorySummary{}, problem.MapNoRows(err, "memory")
	}
	return memorySummary{GetPageMemoryRow: row, Zone: schedule.LoadStoredZone(*row.Memory.TimeZone)}, nil
}

func (h *handlers) loadContent(ctx context.Context, summary memorySummary) (memoryContent, error) {
	body, err := h.loadBody(ctx, summary.Memory.ID)
	if err != nil {
		return memoryContent{}, fmt.Errorf("load the body of memory %s: %w", summary.Memory.ID, err)
	}
	media, err := h.deps.Queries.ListPageMedia(ctx, summary.Memory.ID)
	return memoryContent{memorySummary: summary, Body: body, Media: media}, err
}

func (h *handlers) loadBody(ctx context.Context, memoryID uuid.UUID) (richtext.Node, error) {
	row, err := h.deps.Queries.GetMemoryBody(ctx, memoryID)
	if err != nil {
		return richtext.Node{}, err
	}
	plaintext, err := content.DecryptBody(h.deps.Keyring, row)
	if err != nil {
		return richtext.Node{}, err
	}
	return richtext.Parse(plaintext)
}

// toLocal returns the wall clock of instant in the memory's zone.
func (s memorySummary) toLocal(instant time.Time) time.Time {
	return schedule.ToLocal(instant, s.Zone)
}

func (s memorySummary) formatDate(instant time.Time) string {
	return message.FormatDate(s.toLocal(instant))
}

// formatPurgeDate returns "" for a memory that is kept with no time limit.
func (s memorySummary) formatPurgeDate() string {
	if s.Memory.PurgeAt == nil {
		return ""
	}
	return s.formatDate(*s.Memory.PurgeAt)
}

func (s memorySummary) buildStamp() stampView {
	return stampView{Date: s.toLocal(*s.Memory.DeliverAt), CreditKind: s.Memory.CreditKind}
}
