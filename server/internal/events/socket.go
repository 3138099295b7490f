package events

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"yearpost.app/server/api"
)

const (
	bearerSubprotocol = "bearer"
	pingInterval      = 30 * time.Second
	pongTimeout       = 2*pingInterval + 10*time.Second
	writeTimeout      = 10 * time.Second
	// maxSocketAge makes a client present an access token again, so a revoked session stops receiving.
	maxSocketAge = 15 * time.Minute
	maxReadBytes = 512
)

var upgrader = websocket.Upgrader{
	Subprotocols: []string{bearerSubprotocol},
	// The credential is a token, not a cookie, so another origin has nothing to ride on.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ReadAccessToken returns the subprotocol that follows "bearer" in a handshake, or "".
func ReadAccessToken(request *http.Request) string {
	subprotocols := websocket.Subprotocols(request)
	if len(subprotocols) != 2 || subprotocols[0] != bearerSubprotocol {
		return ""
	}
	return subprotocols[1]
}

// Serve upgrades request and sends the events of userID until the socket closes. It returns an
// error only if it has written no response.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, userID uuid.UUID) error {
	subscription, err := h.subscribe(request.Context(), userID)
	if err != nil {
		return err
	}
	defer h.unsubscribe(userID, subscription)
	// Upgrade answers a bad handshake itself.
	if socket, err := upgrader.Upgrade(writer, request, nil); err == nil {
		defer socket.Close()
		writeEvents(socket, subscription)
	}
	return nil
}

func writeEvents(socket *websocket.Conn, subscription <-chan api.LiveEvent) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilClosed(socket)
	}()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	expired := time.After(maxSocketAge)

	for {
		select {
		case event, isOpen := <-subscription:
			if !isOpen || socket.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || socket.WriteJSON(event) != nil {
				return
			}
		case <-pings.C:
			if socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		case <-expired:
			return
		case <-disconnected:
			return
		}
	}
}

// readUntilClosed discards the client's messages. Reading is what processes pongs and close frames.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxReadBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}
