package notice_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/message"
	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
)

const address = "lise@example.com"

var email = message.Email{Subject: "Your password was changed", Heading: "Changed"}

func newServer(t *testing.T) *testkit.Server {
	t.Helper()
	t.Parallel()
	return testkit.NewServer(t)
}

func enqueueEmail(server *testkit.Server) {
	require.NoError(server.T, server.Deps.RunTransaction(server.T.Context(), func(tx platform.Transaction) error {
		return notice.EnqueueEmail(server.T.Context(), server.Deps, tx.Tx, address, email)
	}))
}

func sendEmail(server *testkit.Server) {
	enqueueEmail(server)
	server.WaitUntilIdle()
}

func readJobColumn(server *testkit.Server, column string) string {
	var value string
	require.NoError(server.T, server.Deps.Pool.QueryRow(server.T.Context(), "SELECT "+column+"::text FROM river_job").Scan(&value))
	return value
}

func TestEmailIsSentAfterTheCommit(t *testing.T) {
	server := newServer(t)

	sendEmail(server)

	require.Equal(t, email.Subject, server.Outbox.MessagesTo(address)[0].Subject)
}

func TestTextIsSentAfterTheCommit(t *testing.T) {
	server := newServer(t)

	require.NoError(t, server.Deps.RunTransaction(t.Context(), func(tx platform.Transaction) error {
		return notice.EnqueueText(t.Context(), server.Deps, tx.Tx, "+491721234567", "Hello")
	}))
	server.WaitUntilIdle()

	require.Equal(t, "Hello", server.Outbox.MessagesTo("+491721234567")[0].Text)
}

func TestNothingIsSentAfterARollback(t *testing.T) {
	server := newServer(t)

	err := server.Deps.RunTransaction(t.Context(), func(tx platform.Transaction) error {
		return errors.Join(notice.EnqueueEmail(t.Context(), server.Deps, tx.Tx, address, email), errors.New("roll back"))
	})
	server.WaitUntilIdle()

	require.EqualError(t, err, "roll back")
	require.Empty(t, server.Outbox.Messages())
}

func TestJobRowShowsNoAddressAndNoContent(t *testing.T) {
	server := newServer(t)

	sendEmail(server)

	require.NotRegexp(t, "lise@|password", readJobColumn(server, "river_job"))
}

func TestRejectedAddressIsNotRetried(t *testing.T) {
	server := newServer(t)
	server.Outbox.BounceAddress(address)

	sendEmail(server)

	require.Equal(t, "cancelled", readJobColumn(server, "state"))
}

func TestFailedSendIsRetried(t *testing.T) {
	server := newServer(t)
	server.Outbox.FailAddress(address)
	enqueueEmail(server)
	testkit.WaitUntil(t, "an attempt has failed", func() bool { return readJobColumn(server, "(errors IS NOT NULL)") == "true" })

	server.Outbox.AcceptAddress(address)

	testkit.WaitUntil(t, "the email is sent", func() bool { return len(server.Outbox.Messages()) == 1 })
}
