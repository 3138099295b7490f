// Package httpserver runs an HTTP server with stall timeouts and graceful shutdown.
package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
)

// Options configures Serve.
type Options struct {
	// StallTimeout bounds each read of a request body and each write of a response.
	StallTimeout time.Duration
	// ShutdownTimeout bounds the wait for running requests once the context is cancelled.
	ShutdownTimeout time.Duration
	Logger          *slog.Logger
}

// Serve serves handler on listener until ctx is cancelled, then lets running requests finish.
// Requests that outlast the shutdown timeout are disconnected.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, options Options) error {
	server := &http.Server{
		Handler:           withStallTimeout(handler, options.StallTimeout),
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(options.Logger.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()

	select {
	case err := <-serveError:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), options.ShutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		options.Logger.Warn("shutdown timeout exceeded; closing the remaining connections")
		return server.Close()
	}
	return err
}
