package testkit

import (
	"maps"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// Snapshot maps the name of each table that has rows to those rows, as sorted JSON.
type Snapshot map[string][]string

// TakeSnapshot reads every table of the database, the job queue's included.
func (s *Server) TakeSnapshot() Snapshot {
	s.T.Helper()
	snapshot := Snapshot{}
	for _, table := range s.queryStrings("SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		rows := s.queryStrings("SELECT to_jsonb(stored)::text FROM " + pgx.Identifier{table}.Sanitize() + " AS stored ORDER BY 1")
		if len(rows) > 0 {
			snapshot[table] = rows
		}
	}
	return snapshot
}

// ExcludeBookkeeping drops the tables of the job queue and the migration tool.
func (s Snapshot) ExcludeBookkeeping() Snapshot {
	product := maps.Clone(s)
	maps.DeleteFunc(product, func(table string, _ []string) bool {
		return strings.HasPrefix(table, "river_") || strings.HasPrefix(table, "goose_")
	})
	return product
}

func (s *Server) queryStrings(statement string) []string {
	s.T.Helper()
	rows, err := s.Deps.Pool.Query(s.T.Context(), statement)
	require.NoError(s.T, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.T, err)
	return values
}
