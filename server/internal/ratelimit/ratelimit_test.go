package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/ratelimit"
	"yearpost.app/server/testkit"
)

// useUpLimit consumes a limit of 2 an hour for the subject "first", and returns a function that consumes more.
func useUpLimit(t *testing.T) func(subject string, elapsed time.Duration) error {
	queries := db.New(testkit.OpenPool(t, testkit.NewDatabaseURL(t)))
	consume := func(subject string, elapsed time.Duration) error {
		limit := ratelimit.Limit{Name: "test", Max: 2, Window: time.Hour}
		return ratelimit.Consume(t.Context(), queries, limit, subject, testkit.StartTime.Add(elapsed))
	}
	require.NoError(t, consume("first", 0))
	require.NoError(t, consume("first", time.Minute))
	return consume
}

func TestRequestPastTheLimitSaysWhenToRetry(t *testing.T) {
	t.Parallel()
	consume := useUpLimit(t)

	var limited *problem.Error
	require.ErrorAs(t, consume("first", 59*time.Minute), &limited)

	require.Equal(t, 60, *limited.RetryAfterSec)
}

func TestRefusedRequestDoesNotExtendTheWindow(t *testing.T) {
	t.Parallel()
	consume := useUpLimit(t)
	require.Error(t, consume("first", 59*time.Minute))

	require.NoError(t, consume("first", time.Hour))
}

func TestSubjectsAreCountedApart(t *testing.T) {
	t.Parallel()
	consume := useUpLimit(t)

	require.NoError(t, consume("second", time.Minute))
}
