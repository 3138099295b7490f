package testkit

import (
	"context"
	"regexp"
	"time"

	"github.com/stretchr/testify/require"
)

var pageURLPattern = regexp.MustCompile(`https?://\S+/m/\S+`)

// RunPass runs a scheduler pass and waits until its messages are sent and recorded.
func (s *Server) RunPass() {
	s.T.Helper()
	require.NoError(s.T, s.App.RunPass(s.T.Context()))
	s.WaitUntilIdle()
}

// RunPassAt sets the clock to instant and calls RunPass.
func (s *Server) RunPassAt(instant time.Time) {
	s.T.Helper()
	s.Clock.Set(instant)
	s.RunPass()
}

// WaitUntilIdle waits until every enqueued delivery and notice has been attempted.
func (s *Server) WaitUntilIdle() {
	s.T.Helper()
	ctx, cancel := context.WithTimeout(s.T.Context(), time.Minute)
	defer cancel()
	require.NoError(s.T, s.App.WaitUntilIdle(ctx))
}

// GetLastPageURL returns the first link to a memory in the latest message to address.
func (s *Server) GetLastPageURL(address string) string {
	s.T.Helper()
	messages := s.Outbox.MessagesTo(address)
	require.NotEmpty(s.T, messages, "no message to %s", address)
	pageURL := pageURLPattern.FindString(messages[len(messages)-1].Text)
	require.NotEmpty(s.T, pageURL, "the latest message to %s has no link", address)
	return pageURL
}
