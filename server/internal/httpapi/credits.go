package httpapi

import (
	"context"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/credit"
)

const defaultPageLimit = 30

func (h *handlers) GetCredits(ctx context.Context, _ api.GetCreditsRequestObject) (api.GetCreditsResponseObject, error) {
	credits, err := credit.New(h.deps).Get(ctx, getUserID(ctx))
	return api.GetCredits200JSONResponse{CreditsJSONResponse: api.CreditsJSONResponse(credits)}, err
}

func (h *handlers) ListCreditHistory(ctx context.Context, request api.ListCreditHistoryRequestObject) (api.ListCreditHistoryResponseObject, error) {
	entries, nextCursor, err := credit.New(h.deps).ListHistory(ctx, getUserID(ctx), request.Params.Cursor, getPageLimit(request.Params.Limit))
	return api.ListCreditHistory200JSONResponse{Items: entries, NextCursor: nextCursor}, err
}

func (h *handlers) VerifyReceipt(ctx context.Context, request api.VerifyReceiptRequestObject) (api.VerifyReceiptResponseObject, error) {
	credits, err := credit.New(h.deps).RedeemReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	return api.VerifyReceipt200JSONResponse{CreditsJSONResponse: api.CreditsJSONResponse(credits)}, err
}

func getPageLimit(requested *api.Limit) int {
	if requested == nil {
		return defaultPageLimit
	}
	return *requested
}
