// Package testkit starts the real server on an isolated PostgreSQL database, with fake transports.
package testkit

import (
	"context"
	"database/sql"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/dev/localdb"
	"yearpost.app/server/internal/database"
	"yearpost.app/server/migrations"
)

// poolSize keeps 4 parallel tests in each of 2 packages within PostgreSQL's default 100 connections.
const poolSize = 6

// NewDatabaseURL creates a migrated database on the server of DATABASE_URL, and drops it after t.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	config, err := pgx.ParseConfig(localdb.GetURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      config.User,
		Password:                  config.Password,
		Database:                  "postgres",
		Options:                   "sslmode=prefer",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// OpenPool returns a pool for databaseURL that closes after t.
func OpenPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	pool, err := database.Open(ctx, config.URL(), poolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}
