package httpserver

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"time"
)

// withStallTimeout disconnects a client that makes no progress for timeout. http.Server's
// ReadTimeout and WriteTimeout bound the whole transfer, which would cut off a large download or
// a slow upload.
//
// Setting a deadline fails only on a closed connection, which the next read or write reports.
func withStallTimeout(next http.Handler, timeout time.Duration) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		deadlines := deadlineExtender{controller: http.NewResponseController(writer), timeout: timeout}
		if request.Body != http.NoBody {
			// Covers the server's own read of a body that the handler ignores.
			deadlines.extendRead()
			// The server inspects the type of the original request's body, so wrap a copy's.
			request = request.WithContext(request.Context())
			request.Body = &stallReader{ReadCloser: request.Body, deadlines: deadlines}
		}
		next.ServeHTTP(&stallWriter{ResponseWriter: writer, deadlines: deadlines}, request)
		// Covers the server's final flush.
		deadlines.extendWrite()
	})
}

type deadlineExtender struct {
	controller *http.ResponseController
	timeout    time.Duration
}

func (d deadlineExtender) extendRead()  { _ = d.controller.SetReadDeadline(time.Now().Add(d.timeout)) }
func (d deadlineExtender) extendWrite() { _ = d.controller.SetWriteDeadline(time.Now().Add(d.timeout)) }

type stallReader struct {
	io.ReadCloser
	deadlines  deadlineExtender
	isFinished bool
}

func (r *stallReader) Read(buffer []byte) (int, error) {
	// After the body ends, the server reads the connection to detect a disconnect. A deadline on
	// that read would cancel the request's context.
	if !r.isFinished {
		r.deadlines.extendRead()
	}
	count, err := r.ReadCloser.Read(buffer)
	r.isFinished = err != nil
	return count, err
}

type stallWriter struct {
	http.ResponseWriter
	deadlines deadlineExtender
}

func (w *stallWriter) Write(data []byte) (int, error) {
	w.deadlines.extendWrite()
	return w.ResponseWriter.Write(data)
}

// Flush implements http.Flusher.
func (w *stallWriter) Flush() {
	w.deadlines.extendWrite()
	_ = w.deadlines.controller.Flush()
}

// Hijack implements http.Hijacker, which the WebSocket upgrade requires.
func (w *stallWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.deadlines.controller.Hijack()
}

// Unwrap exposes the original writer to http.ResponseController.
func (w *stallWriter) Unwrap() http.ResponseWriter { return w.ResponseWriter }
