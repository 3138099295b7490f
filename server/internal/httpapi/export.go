package httpapi

import (
	"context"
	"time"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/link"
)

func (h *handlers) CreateExportLink(ctx context.Context, _ api.CreateExportLinkRequestObject) (api.CreateExportLinkResponseObject, error) {
	url := link.BuildExportURL(h.deps.PublicURL, h.deps.Signer, getUserID(ctx), time.Now())
	return api.CreateExportLink200JSONResponse{URL: url}, nil
}
