package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/metrics"
	"yearpost.app/server/testkit"
)

const recipientEmail = "lise@example.com"

// newServerAt returns a server whose clock is offset from the deliverAt of its one scheduled memory.
func newServerAt(t *testing.T, offset time.Duration) *testkit.Server {
	server := testkit.NewServer(t)
	user := server.NewUser()
	memory := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: user.CreateLovedOne(recipientEmail).ID})
	server.Clock.Set(memory.DeliverAt.Add(offset))
	return server
}

func requireOverdueAges(t *testing.T, server *testkit.Server, expectedScheduled, expectedDelivering string) {
	t.Helper()
	recorder := httptest.NewRecorder()
	metrics.NewRegistry(server.Deps).NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	require.Contains(t, recorder.Body.String(), `yearpost_oldest_overdue_memory_age_seconds{status="scheduled"} `+expectedScheduled+"\n")
	require.Contains(t, recorder.Body.String(), `yearpost_oldest_overdue_memory_age_seconds{status="delivering"} `+expectedDelivering+"\n")
}

func TestFutureMemoryIsNotOverdue(t *testing.T) {
	t.Parallel()

	requireOverdueAges(t, newServerAt(t, -time.Hour), "0", "0")
}

func TestUnclaimedMemoryIsOverdue(t *testing.T) {
	t.Parallel()

	requireOverdueAges(t, newServerAt(t, 5*time.Minute), "300", "0")
}

func TestMemoryThatTheRelayHasNotAcceptedIsOverdue(t *testing.T) {
	t.Parallel()
	server := newServerAt(t, 5*time.Minute)
	server.Outbox.FailAddress(recipientEmail)

	server.RunPass()

	requireOverdueAges(t, server, "0", "300")
}

func TestDeliveredMemoryIsNotOverdue(t *testing.T) {
	t.Parallel()
	server := newServerAt(t, 5*time.Minute)

	server.RunPass()

	requireOverdueAges(t, server, "0", "0")
}
