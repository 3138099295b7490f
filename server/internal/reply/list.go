// Package reply stores the one reply that each role may send to a delivered memory.
package reply

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
)

// List returns a memory's replies, oldest first. The caller checks who owns the memory.
func List(ctx context.Context, queries *db.Queries, memoryID uuid.UUID) ([]api.Reply, error) {
	rows, err := queries.ListReplies(ctx, memoryID)
	if err != nil {
		return nil, fmt.Errorf("list replies of memory %s: %w", memoryID, err)
	}
	replies := make([]api.Reply, len(rows))
	for index, row := range rows {
		replies[index] = api.Reply{
			ID:        row.ID,
			Reaction:  row.Reaction,
			Note:      row.Note,
			FromRole:  api.Role(row.FromRole),
			FromName:  row.FromName,
			CreatedAt: row.CreatedAt,
		}
	}
	return replies, nil
}
