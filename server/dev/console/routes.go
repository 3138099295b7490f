package console

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"yearpost.app/server/dev/fake"
)

var errBadRequest = errors.New("bad request")

// Register adds the /dev routes to routes. A page of another site cannot call them.
func (c *Console) Register(routes *http.ServeMux) {
	protection := http.NewCrossOriginProtection()
	for pattern, handle := range map[string]func(http.ResponseWriter, *http.Request) error{
		"GET /dev":                  c.handlePage,
		"GET /dev/messages":         c.handleMessages,
		"GET /dev/messages/{index}": c.handleMessageHTML,
		"PUT /dev/clock":            c.handleClock,
		"POST /dev/reset":           c.handleReset,
	} {
		routes.Handle(pattern, protection.Handler(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if err := handle(writer, request); errors.Is(err, errBadRequest) {
				http.Error(writer, err.Error(), http.StatusBadRequest)
			} else if err != nil {
				http.Error(writer, err.Error(), http.StatusInternalServerError)
			}
		})))
	}
}

func (c *Console) handleMessages(writer http.ResponseWriter, request *http.Request) error {
	if err := c.App.WaitUntilIdle(request.Context()); err != nil {
		return err
	}
	return writeJSON(writer, append([]fake.Message{}, c.Outbox.Messages()...))
}

func (c *Console) handleMessageHTML(writer http.ResponseWriter, request *http.Request) error {
	messages := c.Outbox.Messages()
	index, err := strconv.Atoi(request.PathValue("index"))
	if err != nil || index < 0 || index >= len(messages) {
		return fmt.Errorf("%w: index must be below %d", errBadRequest, len(messages))
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	_, err = io.WriteString(writer, messages[index].HTML)
	return err
}

type clockState struct {
	Now time.Time `json:"now"`
}

func (c *Console) handleClock(writer http.ResponseWriter, request *http.Request) error {
	var body clockState
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil || body.Now.IsZero() {
		return fmt.Errorf("%w: now must be an RFC 3339 time", errBadRequest)
	}
	if err := c.setClock(request.Context(), body.Now); err != nil {
		return err
	}
	return writeJSON(writer, clockState{Now: c.Clock.Now()})
}

func (c *Console) handleReset(writer http.ResponseWriter, request *http.Request) error {
	body := struct {
		Now          time.Time `json:"now"`
		WithDemoData bool      `json:"withDemoData"`
	}{Now: time.Now(), WithDemoData: true}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return fmt.Errorf("%w: %w", errBadRequest, err)
	}
	if err := c.reset(request.Context(), body.Now, body.WithDemoData); err != nil {
		return err
	}
	return writeJSON(writer, clockState{Now: c.Clock.Now()})
}

func writeJSON(writer http.ResponseWriter, value any) error {
	writer.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(writer).Encode(value)
}
