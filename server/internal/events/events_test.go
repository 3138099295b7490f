package events_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/events"
	"yearpost.app/server/testkit"
)

func newServerWithUser(t *testing.T) (*testkit.Server, *testkit.User) {
	t.Helper()
	t.Parallel()
	server := testkit.NewServer(t)
	return server, server.NewUser()
}

// dialEvents returns a nil socket and the response's status when the handshake is refused.
func dialEvents(server *testkit.Server, accessToken string) (*websocket.Conn, int) {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", accessToken}}
	socket, response, err := dialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/events", nil)
	require.NotNil(server.T, response, "%v", err)
	defer response.Body.Close()
	return socket, response.StatusCode
}

func openSocket(server *testkit.Server, user *testkit.User) *websocket.Conn {
	socket, status := dialEvents(server, user.AccessToken)
	require.Equal(server.T, http.StatusSwitchingProtocols, status)
	require.NoError(server.T, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	server.T.Cleanup(func() { _ = socket.Close() })
	return socket
}

func publishEvent(server *testkit.Server, user *testkit.User) api.LiveEvent {
	event := api.LiveEvent{Type: api.LiveEventTypeReplyReceived, MemoryID: uuid.New()}
	require.NoError(server.T, events.Publish(server.T.Context(), server.Deps.Queries, user.ID, event))
	return event
}

func readEvent(t *testing.T, socket *websocket.Conn) api.LiveEvent {
	t.Helper()
	var event api.LiveEvent
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func requireClosed(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	require.True(t, websocket.IsUnexpectedCloseError(err), err)
}

func TestEventFromAnotherProcessReachesTheSocket(t *testing.T) {
	t.Parallel()
	databaseURL := testkit.NewDatabaseURL(t)
	first, second := testkit.NewServerOn(t, databaseURL), testkit.NewServerOn(t, databaseURL)
	user := first.NewUser()
	socket := openSocket(first, user)

	expected := publishEvent(second, user)

	require.Equal(t, expected, readEvent(t, socket))
}

func TestEventOfAnotherAccountIsNotSent(t *testing.T) {
	server, user := newServerWithUser(t)
	socket := openSocket(server, user)

	publishEvent(server, server.NewUser())
	expected := publishEvent(server, user)

	require.Equal(t, expected, readEvent(t, socket))
}

func TestDeliveryPublishesAChange(t *testing.T) {
	server, user := newServerWithUser(t)
	memory := user.ScheduleMemory(testkit.MemoryInput{LovedOneID: user.CreateLovedOne("lise@example.com").ID})
	socket := openSocket(server, user)

	server.RunPassAt(memory.DeliverAt)

	require.Equal(t, api.LiveEvent{Type: api.LiveEventTypeMemoryChanged, MemoryID: memory.ID}, readEvent(t, socket))
}

func TestHandshakeSelectsBearerAndDoesNotEchoTheToken(t *testing.T) {
	server, user := newServerWithUser(t)

	require.Equal(t, "bearer", openSocket(server, user).Subprotocol())
}

func TestInvalidTokenIsRefused(t *testing.T) {
	server, _ := newServerWithUser(t)

	_, status := dialEvents(server, "invalid")

	require.Equal(t, http.StatusUnauthorized, status)
}

func TestClientCanReconnectAfterTheListenerLosesItsConnection(t *testing.T) {
	server, user := newServerWithUser(t)
	socket := openSocket(server, user)
	_, err := server.Deps.Pool.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN live_events'")
	require.NoError(t, err)
	requireClosed(t, socket)

	socket = openSocket(server, user)

	require.Equal(t, publishEvent(server, user), readEvent(t, socket))
}

func TestStopClosesTheSockets(t *testing.T) {
	server, user := newServerWithUser(t)
	socket := openSocket(server, user)

	require.NoError(t, server.App.Stop(t.Context()))

	requireClosed(t, socket)
}
