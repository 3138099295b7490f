package testkit

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/link"
)

// insertSeedRows uses each id in $1 for a sender, for their loved one and for their memory.
const insertSeedRows = `
WITH seed AS (SELECT * FROM unnest($1::uuid[], $2::text[]) AS seed (id, email)),
new_users AS (
    INSERT INTO users (id, email, display_name, time_zone, created_at)
    SELECT id, 'sender-' || id || '@example.com', 'Maria Keller', 'UTC', $3 FROM seed
), new_loved_ones AS (
    INSERT INTO loved_ones (id, user_id, name, email, no_direct_contact, details_confirmed_at, created_at)
    SELECT id, id, 'Lise', email, false, $3, $3 FROM seed
)
INSERT INTO memories (
    id, user_id, loved_one_id, title, status, local_date_time, time_zone, deliver_at, credit_kind, written_at, created_at, updated_at
)
SELECT id, id, id, 'For your birthday', 'scheduled', $3 AT TIME ZONE 'UTC', 'UTC', $3, 'short', $3, $3, $3 FROM seed`

// SeedMemories inserts count scheduled memories without bodies, each from its own sender to its own
// address, and returns the addresses. It is for tests that need more than the API creates quickly.
func SeedMemories(t testing.TB, pool *pgxpool.Pool, count int, deliverAt time.Time) []string {
	t.Helper()
	keyring, err := encryption.NewKeyring(Secret)
	require.NoError(t, err)
	ids, addresses, links := make([]uuid.UUID, count), make([]string, count), make([]db.CopyLinksParams, count)
	for index := range count {
		ids[index], addresses[index] = uuid.New(), fmt.Sprintf("recipient-%d@example.com", index)
		links[index] = db.CopyLinksParams(link.NewRecipientLink(keyring, ids[index], deliverAt))
	}

	tx, err := pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(t.Context()) }()
	_, err = tx.Exec(t.Context(), insertSeedRows, ids, addresses, deliverAt)
	require.NoError(t, err)
	_, err = db.New(tx).CopyLinks(t.Context(), links)
	require.NoError(t, err)
	require.NoError(t, tx.Commit(t.Context()))
	return addresses
}

// CountMemories returns the number of memories with status, over all accounts.
func CountMemories(t testing.TB, pool *pgxpool.Pool, status db.MemoryStatus) int {
	t.Helper()
	var count int
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT count(*) FROM memories WHERE status = $1", status).Scan(&count))
	return count
}
