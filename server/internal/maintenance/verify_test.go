package maintenance_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/maintenance"
	"yearpost.app/server/testkit"
)

func listDamagedMemories(t *testing.T, server *testkit.Server) []uuid.UUID {
	var ids []uuid.UUID
	_, err := maintenance.New(server.Deps).VerifyStorage(t.Context(), func(damage maintenance.Damage) {
		ids = append(ids, damage.MemoryID)
	})
	require.NoError(t, err)
	return ids
}

func TestUnfinishedUploadsAndCancelledMemoriesAreNotDamage(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user, edited := scheduleMemory(server)
	user.StageFiles(edited.ID, testkit.NewFile(t, api.MediaTypePhoto, []byte("never uploaded"))).RequireStatus(http.StatusOK)
	owner, cancelled := scheduleMemory(server)
	owner.Delete(testkit.GetMemoryPath(cancelled.ID)).RequireStatus(http.StatusNoContent)

	require.Empty(t, listDamagedMemories(t, server))
}

func TestOnlyTheDamagedMemoryIsNamed(t *testing.T) {
	t.Parallel()
	execute := func(statement string) func(*testkit.Server) error {
		return func(server *testkit.Server) error {
			_, err := server.Deps.Pool.Exec(t.Context(), statement)
			return err
		}
	}
	for name, damage := range map[string]func(*testkit.Server) error{
		"missing blob": func(server *testkit.Server) error {
			return server.Blobs.Delete(t.Context(), server.Blobs.ListKeys()[0])
		},
		"changed bytes in the last package": func(server *testkit.Server) error {
			return server.Blobs.WriteChunk(t.Context(), server.Blobs.ListKeys()[0], 69_000, bytes.NewReader(make([]byte, 16)))
		},
		"media key":    execute("UPDATE media_items SET enc_key_wrapped = 'damaged'"),
		"body":         execute("UPDATE memory_bodies SET body_cipher = set_bit(body_cipher, 200, 1 - get_bit(body_cipher, 200))"),
		"missing body": execute("DELETE FROM memory_bodies"),
		"link token":   execute("UPDATE links SET token_wrapped = 'damaged'"),
		"link hash":    execute("UPDATE links SET token_hash = 'damaged'"),
	} {
		t.Run(name, func(t *testing.T) {
			server := testkit.NewServer(t)
			_, damaged := scheduleMemory(server)
			require.NoError(t, damage(server))
			scheduleMemory(server)

			require.Equal(t, []uuid.UUID{damaged.ID}, listDamagedMemories(t, server))
		})
	}
}
