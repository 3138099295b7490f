package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/config"
	"yearpost.app/server/internal/database"
	"yearpost.app/server/internal/logging"
	"yearpost.app/server/internal/maintenance"
)

func migrate(ctx context.Context, process process) error {
	settings, err := config.Load[config.Database](process.environment)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseConnections)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	fmt.Fprintln(process.stdout, "The database is up to date.")
	return nil
}

func rotateKey(ctx context.Context, process process) error {
	settings, err := config.Load[config.Keys](process.environment)
	if err != nil {
		return err
	}
	deps, err := openDependencies(ctx, settings, logging.New(process.stderr, slog.LevelInfo))
	if err != nil {
		return err
	}
	defer deps.Pool.Close()
	rotation, err := maintenance.New(deps).RotateKey(ctx)
	if err != nil {
		return fmt.Errorf("%w; run the command again to resume", err)
	}
	fmt.Fprintf(process.stdout, "Key id %s: %d rewrapped, %d remaining.\n",
		deps.Keyring.CurrentKeyID(), rotation.RewrappedCount, rotation.RemainingCount)
	if rotation.RemainingCount > 0 {
		return fmt.Errorf("%d values still need another secret; keep EXTRA_KEY_SECRETS and run the command again", rotation.RemainingCount)
	}
	return nil
}

func verifyStorage(ctx context.Context, process process) error {
	settings, err := config.Load[config.Storage](process.environment)
	if err != nil {
		return err
	}
	deps, err := openDependencies(ctx, settings.Keys, logging.New(process.stderr, slog.LevelInfo))
	if err != nil {
		return err
	}
	defer deps.Pool.Close()
	if deps.Blobs, err = blob.NewFileStore(settings.BlobDirectory); err != nil {
		return err
	}
	damagedIDs := map[uuid.UUID]bool{}
	memoryCount, err := maintenance.New(deps).VerifyStorage(ctx, func(damage maintenance.Damage) {
		damagedIDs[damage.MemoryID] = true
		fmt.Fprintf(process.stdout, "memory %s: %s: %v\n", damage.MemoryID, damage.Object, damage.Cause)
	})
	if err != nil {
		return err
	}
	fmt.Fprintf(process.stdout, "Memories: %d checked, %d damaged.\n", memoryCount, len(damagedIDs))
	if len(damagedIDs) > 0 {
		return errors.New("storage is damaged; restore the named objects from a backup")
	}
	return nil
}
