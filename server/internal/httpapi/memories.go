package httpapi

import (
	"context"

	"yearpost.app/server/api"
)

func (h *handlers) ListScheduleOptions(ctx context.Context, request api.ListScheduleOptionsRequestObject) (api.ListScheduleOptionsResponseObject, error) {
	options, err := h.memories.ListScheduleOptions(ctx, getUserID(ctx), *request.Body)
	return api.ListScheduleOptions200JSONResponse(options), err
}

func (h *handlers) QuoteSchedule(ctx context.Context, request api.QuoteScheduleRequestObject) (api.QuoteScheduleResponseObject, error) {
	quote, err := h.memories.Quote(ctx, getUserID(ctx), *request.Body)
	return api.QuoteSchedule200JSONResponse(quote), err
}

func (h *handlers) ListMemories(ctx context.Context, request api.ListMemoriesRequestObject) (api.ListMemoriesResponseObject, error) {
	page, err := h.memories.List(ctx, getUserID(ctx), request.Params, getPageLimit(request.Params.Limit))
	return api.ListMemories200JSONResponse(page), err
}

func (h *handlers) GetMemoryCounts(ctx context.Context, _ api.GetMemoryCountsRequestObject) (api.GetMemoryCountsResponseObject, error) {
	counts, err := h.memories.GetCounts(ctx, getUserID(ctx))
	return api.GetMemoryCounts200JSONResponse(counts), err
}

func (h *handlers) CreateMemory(ctx context.Context, request api.CreateMemoryRequestObject) (api.CreateMemoryResponseObject, error) {
	state, err := h.memories.Create(ctx, getUserID(ctx), *request.Body)
	return api.CreateMemory200JSONResponse{UploadStateJSONResponse: api.UploadStateJSONResponse(state)}, err
}

func (h *handlers) ConfirmMemory(ctx context.Context, request api.ConfirmMemoryRequestObject) (api.ConfirmMemoryResponseObject, error) {
	detail, err := h.memories.Confirm(ctx, getUserID(ctx), request.MemoryID, *request.Body)
	return api.ConfirmMemory200JSONResponse{MemoryJSONResponse: api.MemoryJSONResponse(detail)}, err
}

func (h *handlers) GetMemory(ctx context.Context, request api.GetMemoryRequestObject) (api.GetMemoryResponseObject, error) {
	detail, err := h.memories.Get(ctx, getUserID(ctx), request.MemoryID)
	return api.GetMemory200JSONResponse{MemoryJSONResponse: api.MemoryJSONResponse(detail)}, err
}

func (h *handlers) StageMedia(ctx context.Context, request api.StageMediaRequestObject) (api.StageMediaResponseObject, error) {
	state, err := h.memories.StageMedia(ctx, getUserID(ctx), request.MemoryID, request.Body.Media)
	return api.StageMedia200JSONResponse{UploadStateJSONResponse: api.UploadStateJSONResponse(state)}, err
}

func (h *handlers) UpdateMemory(ctx context.Context, request api.UpdateMemoryRequestObject) (api.UpdateMemoryResponseObject, error) {
	detail, err := h.memories.Update(ctx, getUserID(ctx), request.MemoryID, *request.Body)
	return api.UpdateMemory200JSONResponse{MemoryJSONResponse: api.MemoryJSONResponse(detail)}, err
}

func (h *handlers) CancelMemory(ctx context.Context, request api.CancelMemoryRequestObject) (api.CancelMemoryResponseObject, error) {
	shouldKeepContent := request.Params.KeepContent != nil && *request.Params.KeepContent
	return api.CancelMemory204Response{}, h.memories.Cancel(ctx, getUserID(ctx), request.MemoryID, shouldKeepContent)
}

func (h *handlers) GetRecipientLink(ctx context.Context, request api.GetRecipientLinkRequestObject) (api.GetRecipientLinkResponseObject, error) {
	recipientLink, err := h.memories.GetRecipientLink(ctx, getUserID(ctx), request.MemoryID)
	return api.GetRecipientLink200JSONResponse(recipientLink), err
}
