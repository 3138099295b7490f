package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"yearpost.app/server/dev/fake"
)

// Server is what Load needs of a dev server.
type Server struct {
	Handler http.Handler
	Outbox  *fake.Outbox
	// SetClock moves the clock and finishes the work that is due by then.
	SetClock func(ctx context.Context, now time.Time) error
}

// client calls the API in process. After the first error every call does nothing, and err keeps it.
type client struct {
	ctx         context.Context
	server      Server
	accessToken string
	err         error
}

// call sends body as JSON and decodes the response into result, unless result is nil.
func (c *client) call(method, path string, body, result any) {
	encoded, err := json.Marshal(body)
	c.recordError(err)
	if body == nil {
		encoded = nil
	}
	response := c.send(method, path, "application/json", encoded)
	if c.err == nil && result != nil {
		c.recordError(json.Unmarshal(response, result))
	}
}

func (c *client) send(method, path, contentType string, body []byte) []byte {
	if c.err != nil {
		return nil
	}
	request := httptest.NewRequestWithContext(c.ctx, method, path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)
	if recorder.Code >= http.StatusBadRequest {
		c.err = fmt.Errorf("%s %s answered %d: %s", method, path, recorder.Code, recorder.Body)
	}
	return recorder.Body.Bytes()
}

func (c *client) setClock(now time.Time) {
	if c.err == nil {
		c.err = c.server.SetClock(c.ctx, now)
	}
}

func (c *client) recordError(err error) {
	if c.err == nil {
		c.err = err
	}
}
