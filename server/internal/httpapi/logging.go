package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests logs the route pattern and never the path, which can hold a token.
// An error attached with gin.Context.Error is logged with the request.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		defer func() {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", c.Request.Method),
				slog.String("route", c.FullPath()),
				slog.Int("status", c.Writer.Status()),
				slog.Duration("duration", time.Since(startedAt)),
			}
			// A client that disconnects cancels the context, which is no fault of the server.
			if err := c.Errors.Last(); err != nil && c.Request.Context().Err() == nil {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
			logger.LogAttrs(c, level, "request", attributes...)
		}()
		c.Next()
	}
}

// recoverPanics replaces gin.Recovery, which logs the request line with its token and turns
// http.ErrAbortHandler into a response that looks complete.
func recoverPanics(c *gin.Context) {
	defer func() {
		recovered := recover()
		if recovered == nil {
			return
		}
		if err, ok := recovered.(error); ok && err == http.ErrAbortHandler { //nolint:errorlint // net/http compares by identity.
			panic(recovered)
		}
		err := fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		if c.Writer.Written() {
			_ = c.Error(err)
			panic(http.ErrAbortHandler)
		}
		writeProblem(c, err)
	}()
	c.Next()
}
