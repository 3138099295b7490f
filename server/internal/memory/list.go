package memory

import (
	"bytes"
	"cmp"
	"context"
	"encoding/base64"
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/schedule"
)

// memoryKey is a memory's position in a list. A cursor is the encoded key of a page's last item.
type memoryKey = db.ListMemoryKeysRow

var statusesByView = map[api.MemoryView][]string{
	api.MemoryViewScheduled: {string(db.MemoryStatusScheduled), string(db.MemoryStatusDelivering)},
	api.MemoryViewDelivered: {string(db.MemoryStatusDelivered)},
	api.MemoryViewFailed:    {string(db.MemoryStatusFailed)},
	api.MemoryViewKept:      {string(db.MemoryStatusCancelled)},
}

// maxDeliverAt is later than every delivery. A descending list starts from it.
var maxDeliverAt = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// List returns up to limit memories of one view.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params api.ListMemoriesParams, limit int) (api.MemoryPage, error) {
	keys, err := s.listKeys(ctx, userID, params, limit+1)
	if err != nil {
		return api.MemoryPage{}, err
	}
	var page api.MemoryPage
	if len(keys) > limit {
		keys = keys[:limit]
		encoded, err := json.Marshal(keys[limit-1])
		if err != nil {
			return api.MemoryPage{}, err
		}
		page.NextCursor = new(base64.RawURLEncoding.EncodeToString(encoded))
	}

	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	rows, err := s.deps.Queries.ListMemorySummaries(ctx, db.ListMemorySummariesParams{Ids: ids, UserID: userID})
	if err != nil {
		return api.MemoryPage{}, err
	}
	now := s.deps.Clock.Now()
	page.Items = make([]api.MemorySummary, len(rows))
	for index, row := range rows {
		page.Items[index] = newSummary(row, now)
	}
	return page, nil
}

// GetCounts returns the number of memories in each view.
func (s *Service) GetCounts(ctx context.Context, userID uuid.UUID) (api.MemoryCounts, error) {
	counts, err := s.deps.Queries.GetMemoryCounts(ctx, userID)
	return api.MemoryCounts(counts), err
}

// listKeys returns the keys after the cursor in list order: at least rowLimit, if as many exist.
func (s *Service) listKeys(ctx context.Context, userID uuid.UUID, params api.ListMemoriesParams, rowLimit int) ([]memoryKey, error) {
	if params.LovedOneID != nil {
		if _, err := getLovedOne(ctx, s.deps.Queries, userID, *params.LovedOneID); err != nil {
			return nil, err
		}
	}
	isDescending := params.View != api.MemoryViewScheduled
	cursor, err := parseCursor(params.Cursor, isDescending)
	if err != nil {
		return nil, problem.ForField("cursor", err)
	}
	keys, err := s.deps.Queries.ListMemoryKeys(ctx, db.ListMemoryKeysParams{
		UserID:          userID,
		LovedOneID:      params.LovedOneID,
		Statuses:        statusesByView[params.View],
		IsDescending:    isDescending,
		CursorDeliverAt: cursor.DeliverAt,
		CursorID:        cursor.ID,
		RowLimit:        rowLimit,
	})
	slices.SortFunc(keys, func(first, second memoryKey) int {
		return cmp.Or(first.DeliverAt.Compare(second.DeliverAt), bytes.Compare(first.ID[:], second.ID[:]))
	})
	if isDescending {
		slices.Reverse(keys)
	}
	return keys, err
}

func parseCursor(cursor *string, isDescending bool) (key memoryKey, err error) {
	if cursor == nil {
		if isDescending {
			key.DeliverAt = maxDeliverAt
		}
		return key, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err == nil {
		err = json.Unmarshal(encoded, &key)
	}
	return key, err
}

func newSummary(row db.ListMemorySummariesRow, now time.Time) api.MemorySummary {
	memory, local := row.Memory, *row.Memory.LocalDateTime
	zone := schedule.LoadStoredZone(*memory.TimeZone)
	return api.MemorySummary{
		ID:                memory.ID,
		Title:             memory.Title,
		Status:            api.MemoryStatus(memory.Status),
		LovedOneID:        memory.LovedOneID,
		LovedOneName:      row.LovedOneName,
		Age:               schedule.NewBirthday(row.BirthdayMonth, row.BirthdayDay, row.BirthdayYear).GetAge(local),
		DeliverAt:         *memory.DeliverAt,
		LocalDateTime:     local.Format(schedule.LocalDateTimeLayout),
		TimeZone:          *memory.TimeZone,
		DaysUntilDelivery: schedule.CountDays(schedule.ToLocal(now, zone), local),
		CreditKind:        api.CreditKind(*memory.CreditKind),
		PhotoCount:        row.PhotoCount,
		VideoCount:        row.VideoCount,
		VoiceDurationSec:  row.VoiceDurationSec,
		ReplyCount:        row.ReplyCount,
	}
}
