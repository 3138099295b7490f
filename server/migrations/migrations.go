// Package migrations embeds the SQL migrations, which sqlc also reads as the schema.
package migrations

import "embed"

//go:generate go run github.com/sqlc-dev/sqlc/cmd/sqlc@v1.31.1 generate -f ../sqlc.yaml

// Files holds the goose migrations.
//
//go:embed *.sql
var Files embed.FS
