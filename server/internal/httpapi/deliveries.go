package httpapi

import (
	"context"

	"yearpost.app/server/api"
)

func (h *handlers) ForwardHeldMemories(ctx context.Context, request api.ForwardHeldMemoriesRequestObject) (api.ForwardHeldMemoriesResponseObject, error) {
	if err := h.deliveries.ForwardHeld(ctx, getUserID(ctx), request.LovedOneID); err != nil {
		return nil, err
	}
	response, err := h.getLovedOneResponse(ctx, request.LovedOneID)
	return api.ForwardHeldMemories200JSONResponse{LovedOneJSONResponse: response}, err
}

func (h *handlers) ResendMemory(ctx context.Context, request api.ResendMemoryRequestObject) (api.ResendMemoryResponseObject, error) {
	if err := h.deliveries.Resend(ctx, getUserID(ctx), request.MemoryID); err != nil {
		return nil, err
	}
	result, err := h.memories.Get(ctx, getUserID(ctx), request.MemoryID)
	return api.ResendMemory200JSONResponse{MemoryJSONResponse: api.MemoryJSONResponse(result)}, err
}

func (h *handlers) ForwardMemory(ctx context.Context, request api.ForwardMemoryRequestObject) (api.ForwardMemoryResponseObject, error) {
	if err := h.deliveries.ForwardAsSender(ctx, getUserID(ctx), request.MemoryID, request.Body.ID, request.Body.To); err != nil {
		return nil, err
	}
	result, err := h.memories.Get(ctx, getUserID(ctx), request.MemoryID)
	return api.ForwardMemory200JSONResponse{MemoryJSONResponse: api.MemoryJSONResponse(result)}, err
}
