package httpapi

import (
	"context"

	"yearpost.app/server/api"
)

func (h *handlers) GetDeletionSummary(ctx context.Context, _ api.GetDeletionSummaryRequestObject) (api.GetDeletionSummaryResponseObject, error) {
	summary, err := h.deletions.GetSummary(ctx, getUserID(ctx))
	return api.GetDeletionSummary200JSONResponse(summary), err
}

func (h *handlers) RequestDeletionCode(ctx context.Context, _ api.RequestDeletionCodeRequestObject) (api.RequestDeletionCodeResponseObject, error) {
	sent, err := h.deletions.RequestCode(ctx, getUserID(ctx))
	return api.RequestDeletionCode200JSONResponse{CodeSentJSONResponse: api.CodeSentJSONResponse(sent)}, err
}

func (h *handlers) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.deletions.Delete(ctx, getUserID(ctx), request.Body.Code, request.Body.KeepScheduled)
}
