// Package console serves /dev: test logins, captured messages, the clock and the demo data.
package console

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"yearpost.app/server/dev/demo"
	"yearpost.app/server/dev/fake"
	"yearpost.app/server/internal/app"
	"yearpost.app/server/internal/platform"
)

// Console controls one dev server.
type Console struct {
	App    *app.App
	Deps   *platform.Dependencies
	Clock  *fake.Clock
	Outbox *fake.Outbox
}

// LoadDemoDataOnce loads the demo account into a database that has no accounts.
func (c *Console) LoadDemoDataOnce(ctx context.Context) error {
	var hasUsers bool
	err := c.Deps.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers)
	if err != nil || hasUsers {
		return err
	}
	return c.loadDemoData(ctx)
}

func (c *Console) loadDemoData(ctx context.Context) error {
	return demo.Load(ctx, demo.Server{Handler: c.App.Handler, Outbox: c.Outbox, SetClock: c.setClock}, c.Clock.Now())
}

// setClock moves the clock and finishes the work that is due by then.
func (c *Console) setClock(ctx context.Context, now time.Time) error {
	c.Clock.Set(now)
	if err := c.App.RunPass(ctx); err != nil {
		return err
	}
	if err := c.App.RunMaintenance(ctx); err != nil {
		return err
	}
	return c.App.WaitUntilIdle(ctx)
}

func (c *Console) reset(ctx context.Context, now time.Time, withDemoData bool) error {
	if err := c.App.WaitUntilIdle(ctx); err != nil {
		return err
	}
	if err := c.deleteBlobs(ctx); err != nil {
		return err
	}
	if err := c.truncateTables(ctx); err != nil {
		return err
	}
	c.Outbox.Reset()
	c.Clock.Set(now)
	if !withDemoData {
		return nil
	}
	return c.loadDemoData(ctx)
}

func (c *Console) deleteBlobs(ctx context.Context) error {
	keys, err := c.queryStrings(ctx, "SELECT storage_key FROM media_items")
	for _, key := range keys {
		err = errors.Join(err, c.Deps.Blobs.Delete(ctx, key))
	}
	return err
}

func (c *Console) truncateTables(ctx context.Context) error {
	tables, err := c.queryStrings(ctx, `
		SELECT quote_ident(tablename) FROM pg_tables
		WHERE schemaname = current_schema() AND tablename <> 'goose_db_version'
			AND (tablename NOT LIKE 'river\_%' OR tablename = 'river_job')`)
	if err != nil {
		return err
	}
	const deadlockDetected = "40P01"
	for {
		// A request that is still running can hold table locks in another order.
		_, err := c.Deps.Pool.Exec(ctx, "TRUNCATE "+strings.Join(tables, ", "))
		if postgresError, ok := errors.AsType[*pgconn.PgError](err); !ok || postgresError.Code != deadlockDetected {
			return err
		}
	}
}

func (c *Console) queryStrings(ctx context.Context, query string) ([]string, error) {
	rows, err := c.Deps.Pool.Query(ctx, query)
	if err != nil {
		return nil, fmt.Errorf("query %q: %w", query, err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[string])
}
