package main

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/testkit"
	"yearpost.app/server/testkit/release"
	"yearpost.app/server/testkit/smtprelay"
)

func TestSIGTERMLetsARunningRequestFinishAndExitsWithZero(t *testing.T) {
	t.Parallel()
	received, released := make(chan struct{}), make(chan struct{})
	relay := smtprelay.New(t, smtprelay.Options{OnMessage: func(smtprelay.Message) {
		close(received)
		<-released
	}})
	server := release.Installation{
		BinaryPath: release.Build(t), DatabaseURL: testkit.NewDatabaseURL(t), BlobDirectory: t.TempDir(), SMTPPort: relay.Port,
	}.StartServer(t, "DATABASE_CONNECTIONS=4")
	client := &testkit.Client{T: t, BaseURL: server.URL}

	var response *testkit.Response
	testkit.RunConcurrently(func() { response = client.Post("/auth/code/request", codeRequest) }, func() {
		defer close(released)
		<-received
		require.NoError(t, server.Process.Signal(syscall.SIGTERM))
		testkit.WaitUntil(t, "the shutdown begins", func() bool { return server.HasLogged("stopping") })
	})

	response.RequireStatus(http.StatusOK)
	require.NoError(t, server.Wait())
}
