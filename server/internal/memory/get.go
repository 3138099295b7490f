package memory

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/content"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/qrcode"
	"yearpost.app/server/internal/reply"
	"yearpost.app/server/internal/schedule"
	"yearpost.app/server/internal/upload"
)

// Get returns a memory with its content. A draft, or a cancelled memory whose content is
// discarded, is not found.
func (s *Service) Get(ctx context.Context, userID, memoryID uuid.UUID) (api.Memory, error) {
	rows, err := s.deps.Queries.ListMemorySummaries(ctx, db.ListMemorySummariesParams{Ids: []uuid.UUID{memoryID}, UserID: userID})
	if err != nil {
		return api.Memory{}, err
	}
	if len(rows) == 0 {
		return api.Memory{}, problem.NotFound("memory")
	}
	memory, now := rows[0].Memory, s.deps.Clock.Now()
	detail := newDetail(newSummary(rows[0], now))
	detail.WrittenAt = *memory.WrittenAt
	if err := s.loadContent(ctx, &detail); err != nil {
		return api.Memory{}, err
	}
	switch memory.Status {
	case db.MemoryStatusScheduled:
		detail.EditableForSec = max(0, int64(schedule.GetLockTime(*memory.DeliverAt).Sub(now)/time.Second))
		detail.IsRefundable, err = credit.IsRefundable(ctx, s.deps.Queries, memoryID, now)
	case db.MemoryStatusCancelled:
	default:
		err = s.loadOutcome(ctx, memory, &detail)
	}
	return detail, err
}

// GetRecipientLink returns the link that the sender may share, from the confirm until a cancel.
func (s *Service) GetRecipientLink(ctx context.Context, userID, memoryID uuid.UUID) (api.RecipientLink, error) {
	memory, err := s.getOwnedMemory(ctx, userID, memoryID)
	if err != nil {
		return api.RecipientLink{}, err
	}
	token, err := link.GetRecipientToken(ctx, s.deps.Queries, s.deps.Keyring, memoryID)
	if errors.Is(err, pgx.ErrNoRows) && memory.Status == db.MemoryStatusCancelled {
		return api.RecipientLink{}, newStatusError(memory)
	}
	if err != nil {
		return api.RecipientLink{}, problem.MapNoRows(err, "link")
	}
	pageURL := link.BuildPageURL(s.deps.PublicURL, token)
	code, err := qrcode.Encode(pageURL)
	result := api.RecipientLink{URL: pageURL, CardURL: link.BuildCardURL(pageURL)}
	result.QrCode.Size, result.QrCode.Path = code.Size, code.Path
	return result, err
}

func (s *Service) loadContent(ctx context.Context, detail *api.Memory) error {
	body, err := s.deps.Queries.GetMemoryBody(ctx, detail.ID)
	if err != nil {
		return problem.MapNoRows(err, "memory")
	}
	if detail.Body, err = content.DecryptBody(s.deps.Keyring, body); err != nil {
		return err
	}
	detail.Revision = new(computeRevision(body.BodyCipher))
	items, err := s.deps.Queries.ListMediaItems(ctx, detail.ID)
	detail.PreviewURL = link.BuildPreviewURL(s.deps.PublicURL, s.deps.Signer, detail.ID, time.Now())
	detail.ArchiveURL = link.BuildArchiveURL(detail.PreviewURL)
	detail.Media = newMediaItems(slices.DeleteFunc(items, func(item db.MediaItem) bool { return item.IsStaged }), detail.PreviewURL)
	return err
}

// loadOutcome adds the delivery log and the replies of a memory whose delivery has started.
func (s *Service) loadOutcome(ctx context.Context, memory db.Memory, detail *api.Memory) error {
	log, err := delivery.GetLog(ctx, s.deps.Queries, memory)
	if err != nil {
		return err
	}
	detail.Deliveries, detail.CanResend, detail.CanForward = log.Deliveries, log.CanResend, log.CanForward
	detail.Replies, err = reply.List(ctx, s.deps.Queries, memory.ID)
	return err
}

func newMediaItems(items []db.MediaItem, previewURL string) []api.MediaItem {
	thumbnails := upload.IndexThumbnails(items)
	media := []api.MediaItem{}
	for _, item := range items {
		if item.Type == db.MediaTypeThumbnail {
			continue
		}
		result := api.MediaItem{
			ID:          item.ID,
			Type:        api.MediaType(item.Type),
			ContentType: item.ContentType,
			Bytes:       item.Bytes,
			URL:         link.BuildMediaURL(previewURL, item.ID),
			DurationSec: item.DurationSec,
			Width:       item.Width,
			Height:      item.Height,
		}
		if thumbnail, hasThumbnail := thumbnails[item.ID]; hasThumbnail {
			result.ThumbnailURL = new(link.BuildMediaURL(previewURL, thumbnail.ID))
		}
		if item.Waveform != nil {
			result.Waveform = &item.Waveform
		}
		media = append(media, result)
	}
	return media
}

func newDetail(summary api.MemorySummary) api.Memory {
	return api.Memory{
		ID:                summary.ID,
		Title:             summary.Title,
		Status:            summary.Status,
		LovedOneID:        summary.LovedOneID,
		LovedOneName:      summary.LovedOneName,
		Age:               summary.Age,
		DeliverAt:         summary.DeliverAt,
		LocalDateTime:     summary.LocalDateTime,
		TimeZone:          summary.TimeZone,
		DaysUntilDelivery: summary.DaysUntilDelivery,
		CreditKind:        summary.CreditKind,
		PhotoCount:        summary.PhotoCount,
		VideoCount:        summary.VideoCount,
		VoiceDurationSec:  summary.VoiceDurationSec,
		ReplyCount:        summary.ReplyCount,
		Deliveries:        []api.Delivery{},
		Replies:           []api.Reply{},
	}
}
