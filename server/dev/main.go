// Command dev runs the server for development: on loopback, with a settable clock, captured
// messages, fake receipts, demo data and the /dev console.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"yearpost.app/server/dev/console"
	"yearpost.app/server/dev/fake"
	"yearpost.app/server/dev/localdb"
	"yearpost.app/server/internal/app"
	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/database"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/httpserver"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/signing"
)

const (
	devSecret = "a-secret-for-development-only-0123456789"
	poolSize  = 10
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) (err error) {
	listener, err := net.Listen("tcp", net.JoinHostPort("127.0.0.1", cmp.Or(os.Getenv("PORT"), "8080")))
	if err != nil {
		return fmt.Errorf("set PORT to a free port: %w", err)
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	publicURL := fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	clock, outbox := fake.NewRunningClock(), fake.NewOutbox()
	deps, err := buildDependencies(pool, publicURL, clock, outbox)
	if err != nil {
		return err
	}
	application, err := app.New(deps)
	if err != nil {
		return err
	}
	if err := application.Start(ctx); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Stop(context.WithoutCancel(ctx))) }()

	devConsole := &console.Console{App: application, Deps: deps, Clock: clock, Outbox: outbox}
	if err := devConsole.LoadDemoDataOnce(ctx); err != nil {
		return fmt.Errorf("load demo data: %w", err)
	}
	if err := application.StartSchedule(ctx); err != nil {
		return err
	}

	routes := http.NewServeMux()
	routes.Handle("/", allowLoopbackOrigins(application.Handler))
	devConsole.Register(routes)
	fmt.Printf("Server ready at %s (test logins, messages and clock: %s/dev)\n", publicURL, publicURL)
	return httpserver.Serve(ctx, listener, routes, httpserver.Options{
		StallTimeout: time.Minute, ShutdownTimeout: time.Second, Logger: deps.Logger,
	})
}

func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	databaseURL := localdb.GetURL()
	if err := localdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, databaseURL, poolSize)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func buildDependencies(pool *pgxpool.Pool, publicURL string, clock *fake.Clock, outbox *fake.Outbox) (*platform.Dependencies, error) {
	// The default is outside the clone, because the database outlives a clone too.
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	defaultBlobDirectory := filepath.Join(cacheDirectory, "yearpost", pool.Config().ConnConfig.Database)
	blobs, err := blob.NewFileStore(cmp.Or(os.Getenv("BLOB_DIRECTORY"), defaultBlobDirectory))
	if err != nil {
		return nil, err
	}
	keyring, err := encryption.NewKeyring(devSecret)
	if err != nil {
		return nil, err
	}
	return &platform.Dependencies{
		Pool:            pool,
		Clock:           clock,
		Blobs:           blobs,
		Keyring:         keyring,
		Signer:          signing.NewSigner([]byte(devSecret)),
		Mail:            outbox.Mail(),
		SMS:             outbox.SMS(),
		Receipts:        fake.Receipts{},
		Logger:          slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})),
		PublicURL:       publicURL,
		BcryptCost:      bcrypt.MinCost,
		SendConcurrency: 4,
	}, nil
}
