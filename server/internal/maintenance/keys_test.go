package maintenance_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/maintenance"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
)

const newSecret = "a-new-secret-that-only-tests-use-012345"

// scheduleMemory stores 3 wrapped values: the body's key, a photo's key and a link token.
func scheduleMemory(server *testkit.Server) (*testkit.User, api.Memory) {
	user := server.NewUser()
	return user, user.ScheduleMemory(testkit.MemoryInput{
		LovedOneID: user.CreateLovedOne("lise@example.com").ID,
		Files:      []testkit.File{testkit.NewFile(server.T, api.MediaTypePhoto, testkit.GenerateBytes(70_000))},
	})
}

func newKeyring(t *testing.T, current string, extra ...string) *encryption.Keyring {
	keyring, err := encryption.NewKeyring(current, extra...)
	require.NoError(t, err)
	return keyring
}

// newService returns a Service on the data of server, with other secrets.
func newService(t *testing.T, server *testkit.Server, current string, extra ...string) *maintenance.Service {
	deps := *server.Deps
	deps.Keyring = newKeyring(t, current, extra...)
	return maintenance.New(&deps)
}

func TestEveryTableWithAKeyIDIsRotated(t *testing.T) {
	t.Parallel()
	pool := testkit.OpenPool(t, testkit.NewDatabaseURL(t))
	rows, err := pool.Query(t.Context(), "SELECT table_name FROM information_schema.columns WHERE column_name = 'key_id'")
	require.NoError(t, err)
	expected, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	var actual []string
	for _, column := range maintenance.WrappedColumns {
		actual = append(actual, column.Table)
	}

	require.ElementsMatch(t, expected, actual)
}

func TestServerWithBothSecretsKeepsServingThroughARotation(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t, func(deps *platform.Dependencies) { deps.Keyring = newKeyring(t, testkit.Secret, newSecret) })
	user, memory := scheduleMemory(server)
	expectedURL := user.GetRecipientURL(memory.ID)

	rotation, err := newService(t, server, newSecret, testkit.Secret).RotateKey(t.Context())

	require.NoError(t, err)
	require.Equal(t, maintenance.Rotation{RewrappedCount: 3}, rotation)
	require.Equal(t, expectedURL, user.GetRecipientURL(memory.ID))
	require.Equal(t, memory.Body, user.GetMemory(memory.ID).Body)
}

// rotateWhileLinksAreLocked leaves the link token under the old secret.
func rotateWhileLinksAreLocked(t *testing.T, server *testkit.Server) {
	tx, err := server.Deps.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), "SELECT FROM links FOR UPDATE")
	require.NoError(t, err)
	rotation, err := newService(t, server, newSecret, testkit.Secret).RotateKey(t.Context())
	require.NoError(t, err)
	require.Equal(t, maintenance.Rotation{RewrappedCount: 2, RemainingCount: 1}, rotation)
}

func TestUnfinishedRotationResumes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	scheduleMemory(server)
	rotateWhileLinksAreLocked(t, server)

	rotation, err := newService(t, server, newSecret, testkit.Secret).RotateKey(t.Context())

	require.NoError(t, err)
	require.Equal(t, maintenance.Rotation{RewrappedCount: 1}, rotation)
	require.NoError(t, newService(t, server, newSecret).CheckSecrets(t.Context()))
}

func TestUnfinishedRotationNeedsBothSecrets(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	scheduleMemory(server)

	rotateWhileLinksAreLocked(t, server)

	require.ErrorIs(t, newService(t, server, newSecret).CheckSecrets(t.Context()), encryption.ErrUnknownKeyID)
	require.ErrorIs(t, newService(t, server, testkit.Secret).CheckSecrets(t.Context()), encryption.ErrUnknownKeyID)
	require.NoError(t, newService(t, server, newSecret, testkit.Secret).CheckSecrets(t.Context()))
}

func TestRotationCoversMoreRowsThanOneBatch(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	scheduleMemory(server)
	_, err := server.Deps.Pool.Exec(t.Context(), `
		INSERT INTO links (id, memory_id, role, trusted_contact_id, token_hash, key_id, token_wrapped, created_at)
		SELECT gen_random_uuid(), memory_id, 'trusted', gen_random_uuid(), int4send(number), key_id, token_wrapped, created_at
		FROM links, generate_series(1, 2500) AS number`)
	require.NoError(t, err)

	rotation, err := newService(t, server, newSecret, testkit.Secret).RotateKey(t.Context())

	require.NoError(t, err)
	require.Equal(t, maintenance.Rotation{RewrappedCount: 2503}, rotation)
}
