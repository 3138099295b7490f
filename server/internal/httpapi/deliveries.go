package httpapi

import (
	"context"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/delivery"
)

func (h *handlers) ForwardHeldMemories(ctx context.Context, request api.ForwardHeldMemoriesRequestObject) (api.ForwardHeldMemoriesResponseObject, error) {
	if err := delivery.New(h.deps).ForwardHeld(ctx, getUserID(ctx), request.LovedOneID); err != nil {
		return nil, err
	}
	response, err := h.getLovedOneResponse(ctx, request.LovedOneID)
	return api.ForwardHeldMemories200JSONResponse{LovedOneJSONResponse: response}, err
}
