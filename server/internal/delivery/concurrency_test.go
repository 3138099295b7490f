package delivery_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

const raceCount = 8

func TestAddressChangeRacingThePassSendsToExactlyOneAddress(t *testing.T) {
	f := newFixture(t)
	for range raceCount {
		f.Clock.Set(testkit.StartTime)
		f.sender = f.NewUser()
		memory := f.scheduleMemory(f.createChildOfOma())
		f.Clock.Set(memory.DeliverAt)

		testkit.RunConcurrently(func() { f.setOwnEmail(memory.LovedOneID, miaEmail) }, f.RunPass)

		expected := [][]string{{"email oma@example.com sent"}, {"email mia@example.com sent"}}
		require.Contains(t, expected, describeLog(f.reloadMemory(memory)))
	}
}

func TestAccountDeletionRacingThePassSendsAKeptMemoryOnce(t *testing.T) {
	f := newFixture(t)
	for index := range raceCount {
		f.Clock.Set(testkit.StartTime)
		f.sender = f.NewUser()
		email := fmt.Sprintf("recipient-%d@example.com", index)
		f.Clock.Set(f.scheduleMemory(f.sender.CreateLovedOne(email)).DeliverAt)
		f.sender.Post("/me/deletion/code", nil).RequireStatus(http.StatusOK)
		request := api.DeleteAccountJSONRequestBody{Code: f.GetLastCode(f.sender.Email), KeepScheduled: true}

		testkit.RunConcurrently(func() { f.sender.Post("/me/deletion", request).RequireStatus(http.StatusNoContent) }, f.RunPass)
		f.RunPass()

		require.Len(t, f.Outbox.MessagesTo(email), 1)
	}
}
