package httpserver

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"strconv"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	stallTimeout    = time.Minute
	shutdownTimeout = 30 * time.Second
)

// pipeListener accepts in-memory connections, so that the tests run on synctest's virtual time.
type pipeListener struct {
	connections chan net.Conn
	closeOnce   sync.Once
}

func (l *pipeListener) Accept() (net.Conn, error) {
	connection, isOpen := <-l.connections
	if !isOpen {
		return nil, net.ErrClosed
	}
	return connection, nil
}

func (l *pipeListener) Close() error {
	l.closeOnce.Do(func() { close(l.connections) })
	return nil
}

func (l *pipeListener) Addr() net.Addr { return &net.UnixAddr{Name: "pipe"} }

// startServer returns a client of handler, and a function that shuts the server down and waits.
func startServer(t *testing.T, handler http.HandlerFunc) (*http.Client, func() error) {
	t.Helper()
	listener := &pipeListener{connections: make(chan net.Conn)}
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	options := Options{StallTimeout: stallTimeout, ShutdownTimeout: shutdownTimeout, Logger: slog.New(slog.DiscardHandler)}
	go func() { result <- Serve(ctx, listener, handler, options) }()
	shutDown := sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	t.Cleanup(func() { require.NoError(t, shutDown()) })
	dial := func(context.Context, string, string) (net.Conn, error) {
		clientEnd, serverEnd := net.Pipe()
		listener.connections <- serverEnd
		return clientEnd, nil
	}
	return &http.Client{Transport: &http.Transport{DialContext: dial}}, shutDown
}

func writeBlocks(writer io.Writer, blockCount int, interval time.Duration) error {
	for range blockCount {
		time.Sleep(interval)
		if _, err := writer.Write(make([]byte, 64<<10)); err != nil {
			return err
		}
	}
	return nil
}

func TestDownloadThatLastsHoursFinishes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, _ := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
			_ = writeBlocks(writer, 300, stallTimeout/2)
		})

		response, err := client.Get("http://pipe/")
		require.NoError(t, err)
		defer response.Body.Close()
		byteCount, err := io.Copy(io.Discard, response.Body)

		require.NoError(t, err)
		require.EqualValues(t, 300*64<<10, byteCount)
	})
}

func TestSlowUploadFinishes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, _ := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
			byteCount, _ := io.Copy(io.Discard, request.Body)
			writer.Header().Set("Byte-Count", strconv.FormatInt(byteCount, 10))
		})
		body, bodyWriter := io.Pipe()
		go func() { bodyWriter.CloseWithError(writeBlocks(bodyWriter, 20, stallTimeout/2)) }()

		response, err := client.Post("http://pipe/", "application/octet-stream", body)

		require.NoError(t, err)
		defer response.Body.Close()
		require.Equal(t, strconv.Itoa(20*64<<10), response.Header.Get("Byte-Count"))
	})
}

func TestStalledUploadTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		readError := make(chan error, 1)
		client, _ := startServer(t, func(_ http.ResponseWriter, request *http.Request) {
			_, err := io.Copy(io.Discard, request.Body)
			readError <- err
		})
		body, bodyWriter := io.Pipe()
		defer bodyWriter.Close()

		go func() {
			if response, err := client.Post("http://pipe/", "application/octet-stream", body); err == nil {
				response.Body.Close()
			}
		}()

		require.ErrorIs(t, <-readError, os.ErrDeadlineExceeded)
	})
}

func TestStalledDownloadTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		writeError := make(chan error, 1)
		client, _ := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
			writeError <- writeBlocks(writer, 100, 0)
		})

		response, err := client.Get("http://pipe/")

		require.NoError(t, err)
		defer response.Body.Close()
		require.ErrorIs(t, <-writeError, os.ErrDeadlineExceeded)
	})
}

// getDuringShutdown starts a shutdown while a request that takes handlerDuration is running.
func getDuringShutdown(t *testing.T, handlerDuration time.Duration) error {
	t.Helper()
	client, shutDown := startServer(t, func(_ http.ResponseWriter, request *http.Request) {
		select {
		case <-time.After(handlerDuration):
		case <-request.Context().Done():
		}
	})
	time.AfterFunc(time.Second, func() { _ = shutDown() })
	response, err := client.Get("http://pipe/")
	// Lets the shutdown return first: synctest's time stands still while a goroutine waits on a mutex.
	time.Sleep(2 * shutdownTimeout)
	if err != nil {
		return err
	}
	return response.Body.Close()
}

func TestShutdownLetsRunningRequestFinish(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.NoError(t, getDuringShutdown(t, shutdownTimeout/2))
	})
}

func TestShutdownDisconnectsRequestPastTheTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Error(t, getDuringShutdown(t, time.Hour))
	})
}
