package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/internal/account"
	"yearpost.app/server/internal/credit"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
)

// step changes the rows of one user. Deleting a media row queues the deletion of its blob.
type step func(ctx context.Context, userID uuid.UUID) error

// eraseAccount leaves only the kept memories, their addresses and the display name.
// The caller has locked user.
func eraseAccount(ctx context.Context, queries *db.Queries, user db.User, keepScheduled bool, now time.Time) error {
	if err := account.DeleteSignInState(ctx, queries, user); err != nil {
		return err
	}
	if err := credit.DeleteAll(ctx, queries, user.ID); err != nil {
		return fmt.Errorf("delete the credits: %w", err)
	}
	deleteMemories := func(ctx context.Context, userID uuid.UUID) error {
		return queries.DeleteMemoriesOfUser(ctx, db.DeleteMemoriesOfUserParams{UserID: userID, KeepScheduled: keepScheduled})
	}
	markDeleted := func(ctx context.Context, userID uuid.UUID) error {
		return queries.MarkUserDeleted(ctx, db.MarkUserDeletedParams{ID: userID, DeletedAt: now})
	}
	return runSteps(ctx, user.ID,
		queries.LockMemoriesOfUser,
		deleteMemories,
		queries.SchedulePurgeOfMemories,
		queries.DeleteStagedMediaOfUser,
		queries.DeleteRepliesOfUser,
		queries.DeleteLovedOnesWithoutMemories,
		queries.ClearLovedOneDetails,
		queries.DetachSenderContacts,
		markDeleted,
		queries.DeleteUserWithoutMemories,
	)
}

// PurgeDue deletes the memories of deleted accounts whose year has passed. A loved one goes with
// their last memory, and so does the user row. Several processes may run it at once.
func (s *Service) PurgeDue(ctx context.Context) error {
	now := s.deps.Clock.Now()
	for {
		err := s.deps.RunTransaction(ctx, func(tx platform.Transaction) error { return purgeNextUser(ctx, tx.Queries, now) })
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("purge the memories of a deleted account: %w", err)
		}
	}
}

// purgeNextUser returns pgx.ErrNoRows when nothing is due.
func purgeNextUser(ctx context.Context, queries *db.Queries, now time.Time) error {
	userID, err := queries.LockNextUserToPurge(ctx, now)
	if err != nil {
		return err
	}
	if err := queries.PurgeMemoriesOfUser(ctx, db.PurgeMemoriesOfUserParams{UserID: userID, Now: now}); err != nil {
		return err
	}
	return runSteps(ctx, userID, queries.DeleteLovedOnesWithoutMemories, queries.DeleteUserWithoutMemories)
}

func runSteps(ctx context.Context, userID uuid.UUID, steps ...step) error {
	for index, run := range steps {
		if err := run(ctx, userID); err != nil {
			return fmt.Errorf("deletion step %d of %d: %w", index+1, len(steps), err)
		}
	}
	return nil
}
