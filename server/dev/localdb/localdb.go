// Package localdb locates the PostgreSQL server that development and tests use.
package localdb

import (
	"cmp"
	"context"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"
)

const defaultURL = "postgres://postgres:postgres@127.0.0.1:5432/yearpost_dev"

// GetURL returns DATABASE_URL, or the local default.
func GetURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL) }

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, name, err := connectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	return err
}

// connectToServer connects to the maintenance database and returns the name in databaseURL.
func connectToServer(ctx context.Context, databaseURL string) (*pgx.Conn, string, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, "", fmt.Errorf("start PostgreSQL, or set DATABASE_URL to a server that answers: %w", err)
	}
	return connection, name, nil
}
