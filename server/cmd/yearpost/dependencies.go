package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"yearpost.app/server/internal/clock"
	"yearpost.app/server/internal/config"
	"yearpost.app/server/internal/database"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/maintenance"
	"yearpost.app/server/internal/platform"
)

// openDependencies connects to the database and checks that this binary and its secrets fit the
// stored data. The caller adds what else it needs, and closes the pool.
func openDependencies(ctx context.Context, settings config.Keys, logger *slog.Logger) (*platform.Dependencies, error) {
	keyring, err := encryption.NewKeyring(settings.KeySecret, settings.ExtraKeySecrets...)
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseConnections)
	if err != nil {
		return nil, err
	}
	deps := &platform.Dependencies{Pool: pool, Queries: db.New(pool), Clock: clock.System{}, Keyring: keyring, Logger: logger}
	if err := checkDatabase(ctx, deps); err != nil {
		pool.Close()
		return nil, err
	}
	return deps, nil
}

func checkDatabase(ctx context.Context, deps *platform.Dependencies) error {
	hasPending, err := database.HasPendingMigrations(ctx, deps.Pool)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database has pending migrations; run `yearpost migrate`")
	}
	err = maintenance.New(deps).CheckSecrets(ctx)
	if errors.Is(err, encryption.ErrUnknownKeyID) {
		return fmt.Errorf("%w; set KEY_SECRET or EXTRA_KEY_SECRETS to the secret that wrapped them", err)
	}
	return err
}
