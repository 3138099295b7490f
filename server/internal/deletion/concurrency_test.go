package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

const raceCount = 10

// prepareErasure requests the code, and returns the call that erases the account.
func prepareErasure(server *testkit.Server, user *testkit.User) func() *testkit.Response {
	user.Post("/me/deletion/code", nil).RequireStatus(http.StatusOK)
	request := api.DeleteAccountJSONRequestBody{Code: server.GetLastCode(user.Email)}
	return func() *testkit.Response { return user.Post("/me/deletion", request) }
}

// requireNoServerError sends every request at the same moment.
func requireNoServerError(t *testing.T, requests ...func() *testkit.Response) {
	t.Helper()
	statusCounts := testkit.CountConcurrentStatuses(len(requests), func(index int) *testkit.Response { return requests[index]() })
	require.NotContains(t, statusCounts, http.StatusInternalServerError)
}

func TestDeletionRacingASignInDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	for range raceCount {
		user := server.NewUser()
		code := server.RequestSignInCode(user.Email)

		requireNoServerError(t, prepareErasure(server, user), func() *testkit.Response { return server.VerifySignInCode(user.Email, code) })
	}
}

func TestDeletionRacingOtherWritesLeavesNoRowOrBlob(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	for range raceCount {
		user, photo := server.NewUser(), testkit.NewFile(t, api.MediaTypePhoto, testkit.GenerateBytes(100))
		input := testkit.MemoryInput{LovedOneID: user.CreateLovedOne(recipientEmail).ID}
		scheduled, draftID := user.ScheduleMemory(input), user.CreateDraft(input)
		user.StageFiles(scheduled.ID, photo).RequireStatus(http.StatusOK)

		requireNoServerError(t,
			prepareErasure(server, user),
			func() *testkit.Response { return user.UploadChunk(scheduled.ID, photo.ID, 0, photo.Ciphertext) },
			func() *testkit.Response { return user.ConfirmMemory(draftID, testkit.ShortRangeDate) },
			func() *testkit.Response { return user.Post("/memories", testkit.NewCreateRequest(t, input)) },
			func() *testkit.Response { return user.Delete(testkit.GetMemoryPath(scheduled.ID)) },
			func() *testkit.Response { return user.SendReceipt(testkit.NewReceipt(receipt.ProductSingle)) },
		)
	}

	require.NoError(t, server.App.RunMaintenance(t.Context()))
	remaining := server.TakeSnapshot().ExcludeBookkeeping()
	delete(remaining, "store_transactions")
	require.Empty(t, remaining)
	require.Empty(t, server.Blobs.ListKeys())
}
