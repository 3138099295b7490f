package httpapi

import (
	"context"

	"yearpost.app/server/api"
)

func (h *handlers) GetCredits(ctx context.Context, _ api.GetCreditsRequestObject) (api.GetCreditsResponseObject, error) {
	credits, err := h.credits.Get(ctx, getUserID(ctx))
	return api.GetCredits200JSONResponse{CreditsJSONResponse: api.CreditsJSONResponse(credits)}, err
}

func (h *handlers) ListCreditHistory(ctx context.Context, request api.ListCreditHistoryRequestObject) (api.ListCreditHistoryResponseObject, error) {
	entries, nextCursor, err := h.credits.ListHistory(ctx, getUserID(ctx), request.Params.Cursor, getPageLimit(request.Params.Limit))
	return api.ListCreditHistory200JSONResponse{Items: entries, NextCursor: nextCursor}, err
}

func (h *handlers) VerifyReceipt(ctx context.Context, request api.VerifyReceiptRequestObject) (api.VerifyReceiptResponseObject, error) {
	credits, err := h.credits.RedeemReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	return api.VerifyReceipt200JSONResponse{CreditsJSONResponse: api.CreditsJSONResponse(credits)}, err
}
