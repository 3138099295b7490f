package httpapi

import (
	"context"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/upload"
)

func (h *handlers) UploadChunk(ctx context.Context, request api.UploadChunkRequestObject) (api.UploadChunkResponseObject, error) {
	length := ctx.Value(gin.ContextRequestKey).(*http.Request).ContentLength
	if length < 0 {
		return nil, problem.New(api.ProblemCodeInvalidRequest, "a chunk needs a Content-Length header")
	}
	if length > upload.MaxChunkBytes {
		return nil, &http.MaxBytesError{Limit: upload.MaxChunkBytes}
	}
	stored, err := upload.New(h.deps).StoreChunk(ctx, getUserID(ctx), upload.ChunkRequest{
		MemoryID: request.MemoryID,
		MediaID:  request.MediaID,
		Offset:   request.Params.Offset,
		Length:   length,
		Body:     request.Body,
	})
	if err != nil {
		// A client that is still sending would see a reset connection instead of the problem document.
		_, _ = io.Copy(io.Discard, request.Body)
	}
	return api.UploadChunk200JSONResponse(stored), err
}
