package memory

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/upload"
)

const maxDraftCount = 5

// Create creates or replaces a draft and returns each file's stored offset. A memory that is past
// draft is not changed.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, request api.CreateMemoryJSONRequestBody) (api.UploadState, error) {
	text, err := parseText("", request.Title, request.Body)
	if err != nil {
		return api.UploadState{}, err
	}
	state := api.UploadState{Status: api.MemoryStatusDraft, Uploads: []api.Upload{}}
	err = s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return problem.MapNoRows(err, "user")
		}
		memory, err := tx.LockOwnedMemory(ctx, db.LockOwnedMemoryParams{ID: request.ID, UserID: userID})
		isNew := errors.Is(err, pgx.ErrNoRows)
		if !isNew && (err != nil || memory.Status != db.MemoryStatusDraft) {
			state.Status = api.MemoryStatus(memory.Status)
			return err
		}
		if err := checkRecipient(ctx, tx.Queries, userID, request.LovedOneID); err != nil {
			return err
		}
		now := s.deps.Clock.Now()
		if isNew {
			draft := db.InsertDraftMemoryParams{ID: request.ID, UserID: userID, LovedOneID: request.LovedOneID, Title: text.title, Now: now}
			if err := insertDraft(ctx, tx.Queries, draft); err != nil {
				return err
			}
		}
		if err := s.saveText(ctx, tx.Queries, request.ID, request.LovedOneID, text, now); err != nil {
			return err
		}
		state.Revision = new(computeRevision(text.body.Cipher))
		state.Uploads, err = upload.New(s.deps).Stage(ctx, tx.Queries, request.ID, request.Media, now)
		return err
	})
	return state, err
}

func insertDraft(ctx context.Context, queries *db.Queries, draft db.InsertDraftMemoryParams) error {
	insertedCount, err := queries.InsertDraftMemory(ctx, draft)
	if err != nil {
		return err
	}
	if belongsToAnotherAccount := insertedCount == 0; belongsToAnotherAccount {
		return problem.NotFound("memory")
	}
	draftCount, err := queries.CountDraftMemories(ctx, draft.UserID)
	if err == nil && draftCount > maxDraftCount {
		return problem.New(api.ProblemCodeTooManyUnconfirmed, "an account holds at most %d unconfirmed memories", maxDraftCount)
	}
	return err
}
