package main

import (
	"context"
	"fmt"
	"log/slog"

	"yearpost.app/server/internal/app"
	"yearpost.app/server/internal/bounce"
	"yearpost.app/server/internal/config"
	"yearpost.app/server/internal/logging"
	"yearpost.app/server/internal/signing"
)

func ingestBounce(ctx context.Context, process process) error {
	settings, err := config.Load[config.Bounce](process.environment)
	if err != nil {
		return err
	}
	deps, err := openDependencies(ctx, settings.Keys, logging.New(process.stderr, slog.LevelInfo))
	if err != nil {
		return err
	}
	defer deps.Pool.Close()
	deps.Signer, deps.PublicURL = signing.NewSigner([]byte(settings.SigningSecret)), settings.GetOrigin()
	// The app is never started: this process only enqueues the sender's notice, and a server sends it.
	deps.SendConcurrency = 1
	if _, err := app.New(deps); err != nil {
		return err
	}

	var envelopeRecipient string
	if len(process.arguments) > 0 {
		envelopeRecipient = process.arguments[0]
	}
	result, err := bounce.Ingest(ctx, deps, process.stdin, envelopeRecipient)
	if err != nil {
		return err
	}
	fmt.Fprintln(process.stdout, result)
	return nil
}
