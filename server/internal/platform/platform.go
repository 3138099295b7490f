// Package platform holds the infrastructure that an entry point hands to the product's packages.
package platform

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/clock"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/internal/signing"
	"yearpost.app/server/internal/sms"
)

// Dependencies are shared by every service of one server process.
type Dependencies struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Blobs    blob.Store
	Keyring  *encryption.Keyring
	Signer   *signing.Signer
	Mail     mail.Sender
	SMS      sms.Sender
	Receipts receipt.Verifier
	Logger   *slog.Logger

	// PublicURL is the origin in links, without a trailing slash.
	PublicURL string
	// TrustedProxies are the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// AuthRequestsPerHour limits the sign-in and code requests of one client IP address; 0 is no limit.
	AuthRequestsPerHour int
	// BcryptCost is the cost of hashes of passwords and codes.
	BcryptCost int
	// SendConcurrency is the number of deliveries that this process sends at once.
	SendConcurrency int

	// Queries and Jobs are set by app.New.
	Queries *db.Queries
	Jobs    *river.Client[pgx.Tx]
}

// Transaction runs queries inside one database transaction.
type Transaction struct {
	*db.Queries
	// Tx is the same transaction, for inserting jobs.
	Tx pgx.Tx
}

// RunTransaction commits when run returns nil, and rolls back otherwise. run must not use
// d.Queries or d.Pool: waiting for a second connection can exhaust the pool.
func (d *Dependencies) RunTransaction(ctx context.Context, run func(tx Transaction) error) error {
	return pgx.BeginFunc(ctx, d.Pool, func(tx pgx.Tx) error {
		return run(Transaction{Queries: db.New(tx), Tx: tx})
	})
}
