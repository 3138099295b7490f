package testkit

import (
	"bytes"
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"yearpost.app/server/dev/fake"
	"yearpost.app/server/internal/app"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/signing"
)

// Secret is the key management secret and the signing secret of every test server.
const Secret = "a-secret-that-only-tests-use-0123456789"

// StartTime is the instant at which a test server's clock stands until the test moves it.
var StartTime = time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)

// Server is a running server with its fakes. Its workers run; its minute scheduler does not.
type Server struct {
	T      testing.TB
	URL    string
	App    *app.App
	Deps   *platform.Dependencies
	Clock  *fake.Clock
	Outbox *fake.Outbox
	Blobs  *fake.BlobStore
	logs   *logBuffer
}

// Option changes the dependencies before the server starts.
type Option func(deps *platform.Dependencies)

// NewServer starts a server on a database of its own, and stops it after t.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return NewServerOn(t, NewDatabaseURL(t), options...)
}

// NewServerOn starts a server on an existing database, as a second or restarted process would.
func NewServerOn(t testing.TB, databaseURL string, options ...Option) *Server {
	t.Helper()
	keyring, err := encryption.NewKeyring(Secret)
	require.NoError(t, err)
	httpServer := httptest.NewUnstartedServer(nil)
	server := &Server{
		T:      t,
		URL:    "http://" + httpServer.Listener.Addr().String(),
		Clock:  fake.NewStoppedClock(StartTime),
		Outbox: fake.NewOutbox(),
		Blobs:  fake.NewBlobStore(),
		logs:   &logBuffer{},
	}
	server.Deps = &platform.Dependencies{
		Pool:            OpenPool(t, databaseURL),
		Clock:           server.Clock,
		Blobs:           server.Blobs,
		Keyring:         keyring,
		Signer:          signing.NewSigner([]byte(Secret)),
		Mail:            server.Outbox.Mail(),
		SMS:             server.Outbox.SMS(),
		Receipts:        fake.Receipts{},
		Logger:          slog.New(slog.NewTextHandler(server.logs, nil)),
		PublicURL:       server.URL,
		BcryptCost:      bcrypt.MinCost,
		SendConcurrency: 4,
	}
	for _, option := range options {
		option(server.Deps)
	}

	server.App, err = app.New(server.Deps)
	require.NoError(t, err)
	require.NoError(t, server.App.Start(context.Background()))
	httpServer.Config.Handler = server.App.Handler
	httpServer.Start()
	t.Cleanup(func() {
		require.NoError(t, server.App.Stop(context.Background()))
		httpServer.Close()
		if t.Failed() {
			t.Log(server.GetLogs())
		}
	})
	return server
}

// NewClient returns a client without an access token. In a test, it fails on a response that breaks
// openapi.yaml; a benchmark skips that check, which would count toward its timings.
func (s *Server) NewClient() *Client {
	_, isTest := s.T.(*testing.T)
	return &Client{T: s.T, BaseURL: s.URL, checksContract: isTest}
}

// GetLogs returns everything that the server has logged.
func (s *Server) GetLogs() string { return s.logs.String() }

// WaitUntil fails the test unless condition becomes true.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(time.Minute)
	for !condition() {
		require.NoError(t, t.Context().Err())
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
		time.Sleep(10 * time.Millisecond)
	}
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
