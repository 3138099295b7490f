package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/internal/upload"
)

const (
	uploadRoute = "/memories/:memoryId/media/:mediaId"

	maxJSONBytes = 128 << 10
	// maxMemoryJSONBytes fits the largest encrypted body as base64, with its media declarations.
	maxMemoryJSONBytes = 3 << 20
)

// limitBody refuses an oversized body without reading it, and reads any other to its end. A client
// that is still sending would otherwise see a reset connection instead of the problem document, and
// so would never refresh an access token that expires during an upload.
func limitBody(c *gin.Context) {
	limit := getBodyLimit(c.FullPath())
	if c.Request.ContentLength > limit {
		writeProblem(c, &http.MaxBytesError{Limit: limit})
		return
	}
	if c.Request.Body == http.NoBody {
		return
	}
	body := http.MaxBytesReader(c.Writer, c.Request.Body, limit)
	c.Request.Body = body
	c.Next()
	_, _ = io.Copy(io.Discard, body)
}

func getBodyLimit(route string) int64 {
	switch route {
	case uploadRoute:
		return upload.MaxChunkBytes
	case "/memories", "/memories/:memoryId":
		return maxMemoryJSONBytes
	default:
		return maxJSONBytes
	}
}
