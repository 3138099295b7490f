package httpapi_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/testkit"
)

func TestLogsHoldNoAddressTokenOrContent(t *testing.T) {
	t.Parallel()
	const senderEmail, recipientEmail = "maria@example.com", "lise@example.com"
	server := testkit.NewServer(t)
	user := server.SignIn(senderEmail)
	user.Patch("/me", map[string]any{"displayName": testkit.UserDisplayName}).RequireStatus(http.StatusOK)
	memory := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: user.CreateLovedOne(recipientEmail).ID})
	server.Outbox.FailAddress(recipientEmail)
	server.RunPassAt(memory.DeliverAt)
	pageURL := user.GetRecipientURL(memory.ID)

	for _, url := range []string{pageURL, pageURL + "/unknown", memory.PreviewURL} {
		server.NewClient().Send(http.MethodGet, url, nil, nil)
	}

	logs := server.GetLogs()
	require.Contains(t, logs, "/auth/code/verify")
	for _, secret := range []string{
		senderEmail, recipientEmail, user.AccessToken, user.RefreshToken, path.Base(pageURL), path.Base(memory.PreviewURL),
		testkit.UserDisplayName, testkit.DefaultTitle, testkit.DefaultText,
	} {
		require.NotContains(t, logs, secret)
	}
}
