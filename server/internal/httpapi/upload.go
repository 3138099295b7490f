package httpapi

import (
	"context"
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
	stored, err := h.uploads.StoreChunk(ctx, getUserID(ctx), upload.ChunkRequest{
		MemoryID: request.MemoryID,
		MediaID:  request.MediaID,
		Offset:   request.Params.Offset,
		Length:   length,
		Body:     request.Body,
	})
	return api.UploadChunk200JSONResponse(stored), err
}
