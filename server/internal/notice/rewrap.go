package notice

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"yearpost.app/server/internal/platform"
)

// River has no call that changes a job's arguments, and sqlc does not know its table.
const (
	selectOutdatedJobs = `SELECT id, args FROM river_job WHERE kind = $1 AND finalized_at IS NULL AND args ->> 'keyId' <> $2`
	updateJobArgs      = `UPDATE river_job SET args = $2 WHERE id = $1`
)

type queuedJob struct {
	ID   int64
	Args sendArgs
}

// RewrapQueued wraps each unsent notice again under the keyring's current secret. remainingCount is
// the number that the keyring cannot unwrap. A rewrapped email gets a new Message-ID.
func RewrapQueued(ctx context.Context, deps *platform.Dependencies) (rewrappedCount, remainingCount int, err error) {
	rows, err := deps.Pool.Query(ctx, selectOutdatedJobs, sendArgs{}.Kind(), deps.Keyring.CurrentKeyID())
	if err != nil {
		return 0, 0, fmt.Errorf("list queued notices: %w", err)
	}
	jobs, err := pgx.CollectRows(rows, pgx.RowToStructByPos[queuedJob])
	if err != nil {
		return 0, 0, fmt.Errorf("read queued notices: %w", err)
	}
	for _, job := range jobs {
		plaintext, err := deps.Keyring.Unwrap(job.Args.KeyID, job.Args.Payload)
		if err != nil {
			deps.Logger.ErrorContext(ctx, "notice cannot be unwrapped", "jobId", job.ID, "error", err)
			continue
		}
		job.Args.KeyID, job.Args.Payload = deps.Keyring.Wrap(plaintext)
		if _, err := deps.Pool.Exec(ctx, updateJobArgs, job.ID, job.Args); err != nil {
			return 0, 0, fmt.Errorf("rewrap notice job %d: %w", job.ID, err)
		}
		rewrappedCount++
	}
	return rewrappedCount, len(jobs) - rewrappedCount, nil
}
