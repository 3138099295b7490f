package delivery

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
)

// unpreparedConnection makes PostgreSQL plan each statement for its actual arguments. A prepared
// statement keeps the plan that suited a quiet day's batches of one row, which can be quadratic
// in a burst's batches of hundreds.
type unpreparedConnection struct{ db.DBTX }

func (c unpreparedConnection) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return c.DBTX.Query(ctx, sql, append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)...)
}

func (c unpreparedConnection) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	return c.DBTX.Exec(ctx, sql, append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)...)
}

func newBatchQueries(connection db.DBTX) *db.Queries {
	return db.New(unpreparedConnection{connection})
}

// runBatchTransaction is RunTransaction for statements that take a batch of any size.
func (s *Service) runBatchTransaction(ctx context.Context, run func(tx platform.Transaction) error) error {
	return s.deps.RunTransaction(ctx, func(tx platform.Transaction) error {
		return run(platform.Transaction{Queries: newBatchQueries(tx.Tx), Tx: tx.Tx})
	})
}
