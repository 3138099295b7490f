package app

import (
	"context"
	"errors"

	"yearpost.app/server/internal/account"
	"yearpost.app/server/internal/deletion"
	"yearpost.app/server/internal/lovedone"
	"yearpost.app/server/internal/memory"
	"yearpost.app/server/internal/upload"
)

// RunMaintenance runs the periodic tasks other than delivery, at the clock's time.
// A task that fails does not stop the others.
func (a *App) RunMaintenance(ctx context.Context) error {
	return errors.Join(
		lovedone.New(a.deps).SendDetailsReminders(ctx),
		account.New(a.deps).DeleteExpired(ctx),
		deletion.New(a.deps).PurgeDue(ctx),
		memory.New(a.deps).PurgeIdle(ctx),
		// Last, because the purges queue blobs.
		upload.New(a.deps).DeleteQueuedBlobs(ctx),
	)
}
