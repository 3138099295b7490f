package maintenance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/maintenance"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
)

func TestRotationRacingAnEditKeepsTheEditedText(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t, func(deps *platform.Dependencies) { deps.Keyring = newKeyring(t, testkit.Secret, newSecret) })
	user, memory := scheduleMemory(server)
	edit := func(document string) {
		content := api.MemoryContent{
			LovedOneID: memory.LovedOneID, Title: memory.Title, Body: testkit.EncryptBody(t, document), MediaIds: []uuid.UUID{},
		}
		user.Patch(testkit.GetMemoryPath(memory.ID), api.UpdateMemoryJSONRequestBody{Content: &content}).RequireStatus(http.StatusOK)
	}
	for range 10 {
		edit(testkit.NewDocument("stored under the old secret"))
		expected := testkit.NewDocument(uuid.NewString())

		testkit.RunConcurrently(func() { edit(expected) }, func() {
			_, err := newService(t, server, newSecret, testkit.Secret).RotateKey(t.Context())
			require.NoError(t, err)
		})

		require.JSONEq(t, expected, string(user.GetMemory(memory.ID).Body))
	}
}

func TestQueuedNoticeIsSentUnderTheNewSecretAloneAfterRotation(t *testing.T) {
	t.Parallel()
	databaseURL := testkit.NewDatabaseURL(t)
	oldServer := testkit.NewServerOn(t, databaseURL)
	user := oldServer.NewUser()
	// Without workers, the notice stays queued.
	require.NoError(t, oldServer.Deps.Jobs.Stop(t.Context()))
	user.Put("/me/password", api.SetPasswordJSONRequestBody{Password: "a long password"}).RequireStatus(http.StatusOK)

	rotation, err := newService(t, oldServer, newSecret, testkit.Secret).RotateKey(t.Context())

	require.NoError(t, err)
	require.Equal(t, maintenance.Rotation{RewrappedCount: 1}, rotation)
	newServer := testkit.NewServerOn(t, databaseURL, func(deps *platform.Dependencies) { deps.Keyring = newKeyring(t, newSecret) })
	newServer.WaitUntilIdle()
	require.Len(t, newServer.Outbox.MessagesTo(user.Email), 1)
}
