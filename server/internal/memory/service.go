// Package memory holds what a sender does with a memory: create, confirm, read, edit and cancel.
package memory

import (
	"context"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/events"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

// Service answers the memory and schedule operations of the API.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service {
	return &Service{deps: deps}
}

// change is one transaction that holds the locks of a user and of one of their memories.
type change struct {
	queries *db.Queries
	user    db.User
	memory  db.Memory
	// now is read after the locks are granted, so waiting for them cannot outlast a deadline.
	now time.Time
}

// changeMemory runs apply in a transaction. The user's lock serializes credit changes, and the
// memory's lock excludes the scheduler.
func (s *Service) changeMemory(ctx context.Context, userID, memoryID uuid.UUID, apply func(change) error) error {
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		user, err := tx.LockUser(ctx, userID)
		if err != nil {
			return problem.MapNoRows(err, "user")
		}
		memory, err := tx.LockOwnedMemory(ctx, db.LockOwnedMemoryParams{ID: memoryID, UserID: userID})
		if err != nil {
			return problem.MapNoRows(err, "memory")
		}
		return apply(change{queries: tx.Queries, user: user, memory: memory, now: s.deps.Clock.Now()})
	})
}

// publish tells the sender's other devices about the change once it commits.
func (c change) publish(ctx context.Context) error {
	return events.Publish(ctx, c.queries, c.user.ID, api.LiveEvent{Type: api.LiveEventTypeMemoryChanged, MemoryID: c.memory.ID})
}

// checkParties refuses a memory that would have no sender name or no recipient.
func (c change) checkParties(ctx context.Context, lovedOneID uuid.UUID) error {
	if c.user.DisplayName == "" {
		return problem.New(api.ProblemCodeDisplayNameRequired, "the account has no displayName")
	}
	return checkRecipient(ctx, c.queries, c.user.ID, lovedOneID)
}

func checkRecipient(ctx context.Context, queries *db.Queries, userID, lovedOneID uuid.UUID) error {
	lovedOne, err := getLovedOne(ctx, queries, userID, lovedOneID)
	if err == nil && lovedOne.DeletedAt != nil {
		return problem.New(api.ProblemCodeLovedOneDeleted, "loved one %s is deleted", lovedOneID)
	}
	return err
}

func getLovedOne(ctx context.Context, queries *db.Queries, userID, lovedOneID uuid.UUID) (db.LovedOne, error) {
	lovedOne, err := queries.GetMemoryRecipient(ctx, db.GetMemoryRecipientParams{ID: lovedOneID, UserID: userID})
	return lovedOne, problem.MapNoRows(err, "loved one")
}

func (s *Service) getOwnedMemory(ctx context.Context, userID, memoryID uuid.UUID) (db.Memory, error) {
	memory, err := s.deps.Queries.GetOwnedMemory(ctx, db.GetOwnedMemoryParams{ID: memoryID, UserID: userID})
	return memory, problem.MapNoRows(err, "memory")
}

// isKept reports whether memory is cancelled and still has its content.
func isKept(memory db.Memory) bool {
	return memory.Status == db.MemoryStatusCancelled && memory.DeliverAt != nil
}

// newStatusError refuses an operation that the memory's status does not allow.
func newStatusError(memory db.Memory) error {
	switch memory.Status {
	case db.MemoryStatusDraft:
		return problem.NotFound("confirmed memory")
	case db.MemoryStatusCancelled:
		return problem.New(api.ProblemCodeMemoryCancelled, "the memory is cancelled")
	default:
		return problem.New(api.ProblemCodeMemoryAlreadySent, "the memory's status is %s", memory.Status)
	}
}
