package httpapi

import (
	"context"

	"yearpost.app/server/api"
)

func (h *handlers) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := h.accounts.GetUser(ctx, getUserID(ctx))
	return api.GetUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.accounts.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return api.UpdateUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	tokens, err := h.accounts.SetPassword(ctx, getIdentity(ctx), request.Body.Password)
	return api.SetPassword200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) RequestEmailChange(ctx context.Context, request api.RequestEmailChangeRequestObject) (api.RequestEmailChangeResponseObject, error) {
	sent, err := h.accounts.RequestEmailChange(ctx, getUserID(ctx), request.Body.Email)
	return api.RequestEmailChange200JSONResponse{CodeSentJSONResponse: api.CodeSentJSONResponse(sent)}, err
}

func (h *handlers) VerifyEmailChange(ctx context.Context, request api.VerifyEmailChangeRequestObject) (api.VerifyEmailChangeResponseObject, error) {
	user, err := h.accounts.VerifyEmailChange(ctx, getUserID(ctx), *request.Body)
	return api.VerifyEmailChange200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}
